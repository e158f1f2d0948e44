export const profiles = {
  parentArea: 'Elternbereich',
  title: 'Profile',
  profileCount: '{{current}} von {{max}} Profilen',
  add: 'Profil hinzufügen',
  limit: 'Höchstens {{max}} Profile',
  empty: {
    title: 'Noch kein Profil',
    description: 'Jedes Kind bekommt ein Tier, einen Tagesplan und eigene Sterne.',
  },
  siblings: {
    title: 'Platz für Geschwister',
    text: 'Bis zu {{max}} Kinder üben mit eigenem Tagesplan und eigenen Sternen, auch ohne Abo.',
  },
  new: 'Neues Profil',
  signIn: 'Ich habe schon ein Konto',
  edit: 'Profil bearbeiten',
  saved: 'Profil gespeichert',
  pseudonym: {
    hint: 'Tiername statt Vorname',
    next: 'Anderer Name',
    animal: 'Tier',
    taken: 'Dieser Name ist vergeben. Bitte wählen Sie einen anderen.',
  },
  grade: 'Klassenstufe',
  defaultDifficulty: 'Schwierigkeit zum Start',
  readAloud: { title: 'Vorlesen', description: 'Ulla liest Aufgaben, Tipps und Lösungen vor.' },
  calmMode: { title: 'Ruhemodus', description: 'Sanfte Farben, keine Animationen, keine Musik.' },
  delete: {
    action: 'Profil löschen',
    title: '„{{name}}“ löschen?',
    message:
      'Sterne und Lernstand dieses Profils werden endgültig gelöscht, mit Konto auch auf Ihren anderen Geräten.',
    done: 'Profil gelöscht',
  },
};
