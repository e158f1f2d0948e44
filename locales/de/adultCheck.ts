export const adultCheck = {
  title: 'Nur für Erwachsene',
  instruction: 'Bitte geben Sie das Ergebnis als Zahl ein.',
  result: 'Ergebnis',
  submit: 'Bestätigen',
  wrongAnswer: 'Das stimmt nicht. Hier ist eine neue Aufgabe.',
  locked: 'Die Eingabe ist kurz gesperrt',
  lockCountdown_one: 'In {{count}} Sekunde geht es weiter.',
  lockCountdown_other: 'In {{count}} Sekunden geht es weiter.',
};
