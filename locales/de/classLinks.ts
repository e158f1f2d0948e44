export const classLinks = {
  title: 'Klasse',
  notLinked: 'Mit einer Schulklasse verbinden',
  linked: '{{name}} ist in „{{className}}“',
  enterCode: 'Code eingeben',
  signInFirst: 'Anmelden und Code eingeben',
  empty: {
    title: 'Noch keine Klasse verbunden',
    description:
      'Mit dem Einladungscode erscheinen die Aufgaben der Lehrkraft im Tagesplan Ihres Kindes. Das ist immer kostenlos.',
  },
  privacy: {
    title: 'Freies Üben bleibt privat',
    message: 'Die Lehrkraft sieht nur den Tiernamen und ob ihre Aufgaben erledigt sind.',
  },
  guide: {
    title: 'Aufgaben der Lehrkraft',
    plan: { title: 'Zuerst im Tagesplan', text: 'Sie erscheinen dort von selbst.' },
    dueDate: { title: 'Ohne Zeitdruck', text: 'Ihr Kind sieht keinen Abgabetermin.' },
    price: { title: 'Immer kostenlos', text: 'Auch bei Themen der Vollversion.' },
  },
  shownAs: 'Dabei als {{name}}',
  assignmentCount_zero: 'Keine offene Aufgabe',
  assignmentCount_one: '{{count}} offene Aufgabe',
  assignmentCount_other: '{{count}} offene Aufgaben',
  completed: 'Erledigt',
  join: {
    title: 'Klasse verbinden',
    child: 'Welches Kind?',
    code: 'Einladungscode',
    hint: 'Die 6 Zeichen bekommen Sie von der Lehrkraft.',
    offline: 'Zum Verbinden brauchen Sie Internet.',
    submit: 'Verbinden',
    length: 'Der Code hat genau 6 Zeichen.',
    alphabet: 'Der Code enthält nur Buchstaben und Ziffern, aber nie O, I, 0 oder 1.',
    done: '{{name}} ist jetzt in „{{className}}“',
  },
  unlink: {
    action: 'Verbindung lösen',
    title: 'Verbindung lösen?',
    message:
      '{{name}} verlässt „{{className}}“ und bekommt von dort keine Aufgaben mehr. Alle Sterne bleiben erhalten.',
    confirm: 'Klasse verlassen',
    done: 'Verbindung gelöst',
  },
};
