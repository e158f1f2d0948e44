import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressControl } from '@/test/renderApp';
import { fillField, renderTeacherMode } from '@/test/renderTeacherMode';
import { createTeacherSession } from '@/test/teacherDevice';

async function renderAccount(responses = {}) {
  const { services } = await renderTeacherMode({ responses });
  await pressControl('Konto');
  return services;
}

afterEach(() => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {})));

test('stores the new token after a password change', async () => {
  const session = { ...createTeacherSession(), token: 'new-token' };
  const { tokenStorage } = await renderAccount({ 'PUT /account/password': session });
  await pressControl(/^Passwort ändern/);
  await fillField('Aktuelles Passwort', 'altes-passwort');
  await fillField('Neues Passwort', 'neues-passwort');

  await pressControl('Speichern');

  expect(await screen.findByText('Passwort geändert')).toBeOnTheScreen();
  expect(tokenStorage.values.get('token.teacher')).toBe('new-token');
});

test('shares the export as a dated JSON file', async () => {
  const { sharing } = await renderAccount({ 'GET /account/export': { classes: [] } });

  await pressControl(/^Daten exportieren/);

  expect(sharing.shareJsonFile).toHaveBeenCalledWith(
    'eulenpfad-2027-01-11.json',
    '{\n  "classes": []\n}',
  );
});

test('hides the explanation of the deletion while the keyboard is open', async () => {
  await renderAccount();
  await pressControl('Konto und alle Daten löschen');
  const explanation = screen.getByText(/^Ihr Konto als Lehrkraft/);

  const endCoordinates = { screenY: 508, height: 336 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

  expect(explanation).not.toBeOnTheScreen();
});

test('refuses the deletion while offline', async () => {
  const { connectivity } = await renderAccount();
  await pressControl('Konto und alle Daten löschen');
  await fillField(/^Zur Bestätigung/, 'löschen');

  await act(async () => connectivity.setState({ isOnline: false }));

  expect(screen.getByText('Verbindung erforderlich')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Endgültig löschen' })).toBeDisabled();
});
