const UNEXPECTED = 'Etwas ist schiefgegangen. Bitte versuchen Sie es noch einmal.';

/** One entry per `ApiErrorCode`. `useErrorFormatter` fails the type check when one is missing. */
export const apiErrors = {
  account_deleted: 'Dieses Konto wurde gelöscht.',
  assignment_limit_reached:
    'Mehr offene Aufgaben sind in dieser Klasse nicht möglich. Schließen Sie zuerst eine ab.',
  bad_request: UNEXPECTED,
  code_not_found: 'Code nicht gefunden',
  email_taken: 'Für diese Adresse gibt es schon ein Konto. Bitte melden Sie sich an.',
  entitlement_required: 'Dieser Inhalt gehört zum Abo.',
  forbidden: 'Mit diesem Konto ist das nicht möglich.',
  internal_error: 'Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es später noch einmal.',
  invalid_credentials: 'E-Mail-Adresse und Passwort passen nicht zusammen.',
  invalid_reset_code: 'Der Code stimmt nicht oder ist abgelaufen.',
  method_not_allowed: UNEXPECTED,
  network_error: 'Keine Verbindung. Bitte prüfen Sie Ihren Internetzugang.',
  not_found: 'Diesen Eintrag gibt es nicht mehr.',
  payload_too_large: 'Das sind zu viele Daten auf einmal.',
  profile_deleted: 'Dieses Profil wurde gelöscht.',
  profile_limit_reached: 'Höchstens 4 Profile',
  range_not_satisfiable: UNEXPECTED,
  rate_limited: 'Das waren viele Versuche. Bitte probieren Sie es später noch einmal.',
  service_unavailable:
    'Eulenpfad ist gerade nicht erreichbar. Bitte versuchen Sie es später noch einmal.',
  timeout: 'Die Antwort dauert zu lange. Bitte versuchen Sie es noch einmal.',
  unauthorized: 'Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich neu an.',
  unexpected: UNEXPECTED,
  validation_failed: 'Bitte prüfen Sie Ihre Eingaben.',
  wrong_password: 'Das aktuelle Passwort stimmt nicht.',
};
