import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressControl, renderApp, renderParentArea, seedProfile } from '@/test/renderApp';
import { createTestServices, startStores } from '@/test/testServices';

/** A signed-in device whose server answers every request with the error `code`. */
async function createSignedInDevice(code) {
  const services = createTestServices();
  await seedProfile(services);
  const { familySession } = await startStores(services);
  await familySession.saveSession({
    token: 'token',
    account: { id: 'account-1', familyId: 'family-1' },
  });
  services.http.defaults.adapter = jest.fn((config) =>
    Promise.reject(new AxiosError('Request failed', undefined, config, null, { data: { code } })),
  );
  return services;
}

function countSyncRuns(services) {
  return services.http.defaults.adapter.mock.calls.filter(([{ method }]) => method === 'put')
    .length;
}

test('does not interrupt a child after a 401', async () => {
  await renderApp(await createSignedInDevice('unauthorized'));
  await pressControl(/Flinker Fuchs/);
  expect(screen.getByText('Dein Plan für heute')).toBeOnTheScreen();
});

test('leads the parent to the sign-in after a 401', async () => {
  await renderParentArea(await createSignedInDevice('unauthorized'));
  await pressControl('Erneut anmelden');
  expect(screen.getByLabelText('E-Mail-Adresse')).toBeOnTheScreen();
});

test('offers to remove the copy of a deleted account', async () => {
  await renderParentArea(await createSignedInDevice('account_deleted'));
  expect(screen.getByRole('button', { name: 'Kopie entfernen' })).toBeOnTheScreen();
});

test('asks before a sign-out discards the queue', async () => {
  await renderParentArea(await createSignedInDevice('internal_error'));
  await pressControl(/^Konto/);
  await pressControl('Abmelden');
  await pressControl('Jetzt abmelden');
  expect(await screen.findByRole('button', { name: 'Verwerfen und abmelden' })).toBeOnTheScreen();
});

test('retries a failed sync after 2 and then 4 seconds', async () => {
  const services = await renderApp(await createSignedInDevice('internal_error'));
  const runCounts = [];
  for (let step = 0; step < 3; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(2000));
    runCounts.push(countSyncRuns(services));
  }
  expect(runCounts).toEqual([2, 2, 3]);
});

test('syncs when the connection returns', async () => {
  const services = await createSignedInDevice('internal_error');
  services.connectivity.setState({ isOnline: false });
  await renderApp(services);
  await act(async () => services.connectivity.setState({ isOnline: true }));
  expect(countSyncRuns(services)).toBe(1);
});

test('wipes a device without an account while offline', async () => {
  const services = createTestServices();
  services.connectivity.setState({ isOnline: false });
  await seedProfile(services);
  await renderParentArea(services);
  await pressControl(/^Konto/);
  await pressControl('Konto und alle Daten löschen');
  fireEvent.changeText(screen.getByLabelText(/^Zur Bestätigung/), ' löschen ');
  await pressControl('Endgültig löschen');
  expect(
    await screen.findByRole('button', { name: 'Im Elternbereich einrichten' }),
  ).toBeOnTheScreen();
});
