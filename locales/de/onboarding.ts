export const onboarding = {
  welcome: {
    title: 'Willkommen!',
    description: 'In Ruhe üben mit Eule Ulla, von\u00A0Klasse\u00A01 bis 4.',
  },
  roles: {
    family: { title: 'Familie', description: 'Zu Hause üben, auch ohne Konto' },
    teacher: { title: 'Lehrkraft', description: 'Klassen anlegen und Aufgaben stellen' },
  },
  picker: { title: 'Wer übt heute?', setUp: 'Im Elternbereich einrichten' },
  recovery: {
    storage: {
      title: 'Ulla kommt gerade nicht an ihre Notizen',
      description:
        'Der Speicher des Geräts ließ sich nicht lesen. Es wurde nichts gelöscht. Oft hilft es, Speicherplatz freizugeben oder das Gerät neu zu starten.',
    },
    render: {
      title: 'Hoppla, Ulla hat sich verflogen',
      description: 'Alle Sterne sind gespeichert.\nEs geht gleich weiter.',
    },
  },
};
