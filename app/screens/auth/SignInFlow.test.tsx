import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/renderApp';
import { fillField, renderTeacherMode } from '@/test/renderTeacherMode';

async function fillCredentials(email, password) {
  await fillField('E-Mail-Adresse', email);
  await fillField('Passwort', password);
}

test('sends the normalised address with the role', async () => {
  const { server } = await renderTeacherMode({ isSignedIn: false });
  await fillCredentials(' Lenz@Example.org ', 'geheim');

  await pressControl('Anmelden');

  expect(server.requests['POST /auth/login']).toEqual({
    email: 'lenz@example.org',
    password: 'geheim',
    role: 'teacher',
  });
});

test('explains rejected credentials and keeps the input', async () => {
  const responses = { 'POST /auth/login': { errorCode: 'invalid_credentials' } };
  await renderTeacherMode({ isSignedIn: false, responses });
  await fillCredentials('lenz@example.org', 'geheim');

  await pressControl('Anmelden');

  expect(await screen.findByText(/passen nicht zusammen/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-Mail-Adresse')).toHaveDisplayValue('lenz@example.org');
});

test('does not register with a short password', async () => {
  const { server } = await renderTeacherMode({ isSignedIn: false });
  await fillCredentials('lenz@example.org', 'geheim');
  await pressControl('Registrieren', 'radio');

  await pressControl('Konto erstellen');

  expect(screen.getByText('Das Passwort braucht mindestens 8 Zeichen.')).toBeOnTheScreen();
  expect(server.requests['POST /auth/register']).toBeUndefined();
});
