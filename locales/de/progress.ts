export const progress = {
  title: 'Fortschritt',
  summary_zero: 'Lernstand und Übungswoche',
  summary_one: '{{count}} Thema zum Wiederholen',
  summary_other: '{{count}} Themen zum Wiederholen',
  empty: {
    title: 'Noch nichts geübt',
    action: 'Jetzt üben',
    description:
      'Nach den ersten Aufgaben sehen Sie hier, was schon sitzt und was wiederholt wird.',
  },
  week: 'Diese Woche',
  previousWeek_one: 'Letzte Woche: {{count}} Aufgabe',
  previousWeek_other: 'Letzte Woche: {{count}} Aufgaben',
  exerciseCount_one: '{{count}} Aufgabe',
  exerciseCount_other: '{{count}} Aufgaben',
  bySubject: 'Lernstand nach Fach',
  notPracticed: 'nicht geübt',
  practicedCount: '{{current}} von {{total}} Themen geübt',
  access: { locked: 'In der Vollversion', downloadNeeded: 'Erst herunterladen' },
  masteryExplanation:
    'Der Lernstand zeigt die letzten 10 Aufgaben eines Themas. Allein gelöst zählt ganz, mit Hilfe gelöst zählt halb.',
  reviews: {
    title: 'Zum Wiederholen',
    none: 'Heute ist keine Wiederholung fällig.',
    due: 'Wiederholung fällig',
    scheduled_one: 'Wiederholung morgen',
    scheduled_other: 'Wiederholung in {{count}} Tagen',
  },
  advice: {
    title: 'Wo Sie helfen können',
    none: 'Im Moment kommt Ihr Kind gut allein zurecht. Lassen Sie sich doch einmal eine Aufgabe erklären.',
    introduction:
      'Bei „{{title}}“ brauchte Ihr Kind zuletzt öfter Ullas Hilfe. Die Stufe „Leicht“ oder eine gemeinsame Runde tut oft gut.',
    mathematics: 'Legen Sie eine Aufgabe mit Nudeln, Münzen oder Bausteinen nach.',
    german: 'Lesen Sie abwechselnd laut und sprechen Sie schwierige Wörter in Silben.',
    generalStudies: 'Suchen Sie das Thema im Alltag und lassen Sie Ihr Kind erst vermuten.',
    english: 'Hören Sie die Wörter gemeinsam an und sprechen Sie sie nach.',
    music: 'Hören Sie die Beispiele zweimal an und klatschen oder summen Sie mit.',
    art: 'Probieren Sie eine Aufgabe mit Farben und Papier aus.',
    physicalEducation: 'Spielen Sie die Bewegung oder die Regel zusammen nach.',
    religionEthics: 'Lesen Sie eine Geschichte vor und lassen Sie sie nacherzählen.',
  },
};
