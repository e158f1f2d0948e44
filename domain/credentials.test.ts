import { i18n } from '@/locales/i18n';

import { createCredentialSchemas, isDeletionConfirmed } from './credentials';

const schemas = createCredentialSchemas(i18n.getFixedT('en', 'auth'));

test.each([
  ['email', ' Anna.Lenz@Example.ORG\n', 'anna.lenz@example.org'],
  ['email', 'lenz@grundschule-köln.de', 'lenz@grundschule-köln.de'],
  ['resetCode', ' 1234 5678 ', '12345678'],
  ['resetCode', '1234-5678', '12345678'],
  ['newPassword', ' Mit Abstand ', ' Mit Abstand '],
])('parses %s %j as %j', (name, input, expected) => {
  expect(schemas[name].parse(input)).toBe(expected);
});

test.each([
  ['email', 'anna@example', 'Please enter an address like name@example.org.'],
  ['email', 'anna@example,org', 'Please enter an address like name@example.org.'],
  ['password', '', 'Please enter your password.'],
  ['newPassword', '1234567', 'The password needs at least 8 characters.'],
  ['newPassword', 'x'.repeat(129), 'The password can have at most 128 characters.'],
  ['resetCode', '1234567', 'The code has 8 digits.'],
  ['resetCode', '1234567O', 'The code has 8 digits.'],
])('rejects %s %j and names the cause', (name, input, expected) => {
  expect(schemas[name].safeParse(input).error.issues[0].message).toBe(expected);
});

test.each([
  ['DELETE', true],
  [' delete ', true],
  ['Löschen', true],
  ['lo\u0308schen', true],
  ['LÖSCH', false],
  ['', false],
])('isDeletionConfirmed(%j) is %s in German', (input, expected) => {
  expect(isDeletionConfirmed(input, 'LÖSCHEN')).toBe(expected);
});
