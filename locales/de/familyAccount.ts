export const familyAccount = {
  title: 'Konto',
  session: {
    signedOut: 'Anmeldung, Sprache und Daten',
    active: 'Angemeldet · {{syncStatus}}',
    expired: 'Bitte erneut anmelden',
    deleted: 'Das Konto wurde gelöscht',
  },
  sync: {
    offline: 'Keine Verbindung',
    syncing: 'Wird abgeglichen',
    failed: 'Abgleich unterbrochen',
    queued: 'Abgleich steht aus',
    profileLimit: 'Ein Profil ist nicht gesichert',
    synced: 'Alles gesichert',
    start: 'Jetzt abgleichen',
    profileLimitDetail:
      'Das Konto hat schon 4 Profile. Löschen Sie eines, damit das neue gesichert wird.',
    queuedCount_zero: 'Keine offene Änderung',
    queuedCount_one: '{{count}} Änderung nicht gesichert',
    queuedCount_other: '{{count}} Änderungen nicht gesichert',
  },
  notice: {
    expired: {
      message:
        'Ihre Anmeldung ist abgelaufen. Der Lernstand bleibt auf diesem Gerät und wird nach dem Anmelden gesichert.',
      action: 'Erneut anmelden',
    },
    deleted: {
      message:
        'Ihr Konto wurde auf einem anderen Gerät gelöscht. Hier liegt noch eine Kopie der Profile.',
      action: 'Kopie entfernen',
    },
  },
  signIn: {
    title: 'Ein Konto ist freiwillig',
    description:
      'Mit einem Konto können Ihre Kinder auf mehreren Geräten üben und einer Schulklasse beitreten.',
    action: 'Anmelden oder registrieren',
    done: 'Sie sind angemeldet',
  },
  otherAccount: {
    title: 'Profile eines anderen Kontos',
    message:
      'Die Profile auf diesem Gerät gehören zu einem anderen Konto. Melden Sie sich mit diesem an, oder melden Sie es zuerst unter „Konto“ ab.',
  },
  profileLimit: {
    title: 'Höchstens 4 Profile',
    message_one:
      'Gerät und Konto haben zusammen ein Profil zu viel. Wählen Sie, welches mit seinem Lernstand gelöscht wird.',
    message_other:
      'Gerät und Konto haben zusammen {{count}} Profile zu viel. Wählen Sie, welche mit ihrem Lernstand gelöscht werden.',
    onDevice: 'nur auf diesem Gerät',
    inAccount: 'im Konto',
    confirm: 'Löschen und anmelden',
    cancel: 'Anmeldung abbrechen',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Der Lernstand wird im Konto gesichert. Danach werden die Profile von diesem Gerät entfernt, bis Sie sich wieder anmelden.',
    confirm: 'Jetzt abmelden',
  },
  discardQueue: {
    title: 'Noch nicht alles gesichert',
    message:
      'Die letzten Änderungen konnten nicht hochgeladen werden. Wenn Sie sich jetzt abmelden, gehen sie verloren.',
    confirm: 'Verwerfen und abmelden',
  },
  removeCopy: {
    action: 'Kopie entfernen',
    title: 'Kopie entfernen?',
    message:
      'Die Profile des gelöschten Kontos werden mit Sternen und Lernstand endgültig von diesem Gerät entfernt.',
    confirm: 'Endgültig entfernen',
  },
  teacherMode: { title: 'Zum Modus für Lehrkräfte', description: 'Mit eigener Anmeldung' },
  delete: {
    withAccount:
      'Ihr Konto, alle Profile, Sterne, Ergebnisse und Klassenverbindungen werden endgültig gelöscht: auf dem Server und auf diesem Gerät.',
    withoutAccount:
      'Alle Profile, Sterne und Ergebnisse werden endgültig von diesem Gerät gelöscht.',
  },
};
