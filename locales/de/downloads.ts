export const downloads = {
  title: 'Downloads',
  size: '{{megabytes, number(maximumFractionDigits: 1)}}\u00A0MB',
  summary_zero: 'Noch nichts geladen',
  summary_one: '1 Fach offline · {{size}}',
  summary_other: '{{count}} Fächer offline · {{size}}',
  runningCount_one: '{{count}} Download läuft',
  runningCount_other: '{{count}} Downloads laufen',
  failedCount_one: '{{count}} Download fehlgeschlagen',
  failedCount_other: '{{count}} Downloads fehlgeschlagen',
  explanation: {
    free: 'Geladene Fächer liest Ulla vor, auch ohne Internet.',
    full: 'Geladene Fächer haben alle Themen und Ulla liest sie vor, auch ohne Internet.',
  },
  offline: 'Geladene Fächer funktionieren weiter.',
  listFailed: 'Eulenpfad ist gerade nicht erreichbar. Geladene Fächer funktionieren weiter.',
  gradeHeading: 'Fächer für Klasse {{grade}}',
  packName: '{{subject}}, Klasse\u00A0{{grade}}',
  queued: 'Wartet',
  states: {
    notDownloaded: 'Nicht geladen',
    downloading: '{{percent}}\u00A0% geladen',
    verifying: 'Wird geprüft',
    active: 'Offline bereit',
    updateAvailable: 'Neue Version',
  },
  failures: {
    connectionLost: 'Verbindung abgebrochen, bitte erneut versuchen',
    damaged: 'Download beschädigt, bitte erneut versuchen',
    interrupted: 'Download unterbrochen, bitte erneut versuchen',
    notEntitled: 'Das Abo wurde nicht erkannt. Bitte prüfen Sie Abo und Anmeldung.',
    storageFull: 'Der Speicher ist voll. Bitte schaffen Sie Platz und versuchen Sie es erneut.',
    unavailable: 'Gerade nicht verfügbar, bitte später erneut versuchen',
  },
  activeVersionKept: 'Die bisherige Version bleibt nutzbar.',
  actions: {
    download: '{{name}} herunterladen',
    update: '{{name}} aktualisieren',
    retry: '{{name}} erneut herunterladen',
    cancel: 'Download von {{name}} abbrechen',
    remove: '{{name}} entfernen',
    downloadAll: 'Alle laden',
    cancelAll: 'Alle abbrechen',
  },
  remove: {
    title: '{{name}} entfernen?',
    message: 'Sterne und Lernstand bleiben erhalten. Sie können das Fach jederzeit wieder laden.',
  },
  offer: {
    title: 'Vorlesen für Klasse\u00A0{{grade}} laden?',
    message:
      'Ulla liest die Aufgaben vor, sobald die Fächer geladen sind, danach auch ohne Internet. Am besten laden Sie im WLAN.',
    accept: 'Laden',
    decline: 'Später',
    started: 'Die Fächer werden geladen. Ihr Kind kann schon üben.',
    postponed: 'Gespeichert. Zum Vorlesen laden Sie die Fächer später unter „Downloads“.',
  },
  speechMissing: {
    message:
      'Für Klasse {{grade}} fehlen Downloads. Ohne sie kann Ulla die Aufgaben nicht vorlesen.',
    action: 'Vorlesen laden',
  },
  needed: {
    title: 'Diese Aufgaben muss ich erst holen',
    message:
      'Dafür brauche ich Internet. Frag einen Erwachsenen oder such dir ein anderes Thema aus.',
  },
};
