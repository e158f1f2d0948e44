import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressControl } from '@/test/renderApp';
import { fillField, renderTeacherMode } from '@/test/renderTeacherMode';

async function fillCredentials(email, password) {
  await fillField('E-Mail-Adresse', email);
  await fillField('Passwort', password);
}

afterEach(() => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {})));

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

describe('with rejected credentials', () => {
  beforeEach(async () => {
    const responses = { 'POST /auth/login': { errorCode: 'invalid_credentials' } };
    await renderTeacherMode({ isSignedIn: false, responses });
    await fillCredentials('lenz@example.org', 'geheim');
    await pressControl('Anmelden');
  });

  test('explains the rejection', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(/passen nicht zusammen/);
  });

  test('keeps the address', async () => {
    await screen.findByRole('alert');
    expect(screen.getByLabelText('E-Mail-Adresse')).toHaveDisplayValue('lenz@example.org');
  });
});

test('hides the introduction while the keyboard is open', async () => {
  await renderTeacherMode({ isSignedIn: false });
  const title = await screen.findByText('Für Lehrkräfte');

  const endCoordinates = { screenY: 508, height: 336 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

  expect(title).not.toBeOnTheScreen();
});

test('does not register with a short password', async () => {
  const { server } = await renderTeacherMode({ isSignedIn: false });
  await fillCredentials('lenz@example.org', 'geheim');
  await pressControl('Registrieren', 'radio');

  await pressControl('Konto erstellen');

  expect(screen.getByText('Das Passwort braucht mindestens 8 Zeichen.')).toBeOnTheScreen();
  expect(server.requests['POST /auth/register']).toBeUndefined();
});
