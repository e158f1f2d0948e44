import { act, screen } from '@testing-library/react-native';

import {
  passAdultCheck,
  pressControl,
  renderApp,
  renderParentArea,
  seedProfile,
  setDeviceTime,
} from '@/test/renderApp';
import { fillField, renderClass, renderTeacherMode } from '@/test/renderTeacherMode';
import {
  createClassResponses,
  createTeacherDevice,
  createTeacherSession,
} from '@/test/teacherDevice';

test('loads the classes by itself when the connection returns', async () => {
  const { services } = await createTeacherDevice({ responses: createClassResponses() });
  services.connectivity.setState({ isOnline: false });
  await renderApp(services);
  await screen.findByText('Keine Verbindung');

  await act(async () => services.connectivity.setState({ isOnline: true }));

  expect(await screen.findByText('Igelklasse')).toBeOnTheScreen();
});

test('offers a retry after a server error', async () => {
  const responses = { 'GET /classes': { errorCode: 'service_unavailable' } };
  const { server } = await renderTeacherMode({ responses });
  await screen.findByText(/gerade nicht erreichbar/);
  server.responses = createClassResponses();

  await pressControl('Erneut versuchen');

  expect(await screen.findByText('Igelklasse')).toBeOnTheScreen();
});

test.each([
  ['unauthorized', 'Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich neu an.'],
  ['account_deleted', 'Dieses Konto wurde gelöscht.'],
])('returns to sign-in with the reason after %s', async (errorCode, expected) => {
  await renderTeacherMode({ responses: { 'GET /classes': { errorCode } } });

  expect(await screen.findByLabelText('Passwort')).toBeOnTheScreen();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows no cached class to the next account', async () => {
  const { server } = await renderClass();
  server.responses = { 'GET /classes': { errorCode: 'unauthorized' } };
  await act(async () => server.emitChange());
  await fillField('E-Mail-Adresse', 'kollege@example.org');
  await fillField('Passwort', 'geheim');
  server.responses = { 'POST /auth/login': createTeacherSession('teacher-2') };

  await pressControl('Anmelden');

  expect(await screen.findByText('Das hat nicht geklappt')).toBeOnTheScreen();
  expect(screen.queryByText('Igelklasse')).toBeNull();
});

test('returns to the adult check after 10 minutes on a device with a child profile', async () => {
  const { services } = await createTeacherDevice({ responses: createClassResponses() });
  await seedProfile(services);
  await renderApp(services);
  await pressControl('Elternbereich');
  await passAdultCheck();
  await pressControl(/^Konto/);
  await pressControl(/Lehrkr/);
  await screen.findByText('Igelklasse');

  await setDeviceTime(services, '2027-01-11T10:10:00.000Z');

  expect(screen.getByTestId('adult-question')).toBeOnTheScreen();
  expect(screen.queryByText('Igelklasse')).toBeNull();
});

describe('a teacher who is also a parent', () => {
  async function openClassesFromParentArea() {
    const { services } = await createTeacherDevice({ responses: createClassResponses() });
    await seedProfile(services);
    await renderParentArea(services);
    await pressControl(/^Meine Klassen/);
  }

  test("reaches the classes from the parent area's home screen", async () => {
    await openClassesFromParentArea();
    expect(await screen.findByText('Igelklasse')).toBeOnTheScreen();
  });

  test('returns from the classes to the profile picker', async () => {
    await openClassesFromParentArea();
    await pressControl('Zurück');
    expect(screen.getByRole('heading', { name: 'Wer übt heute?' })).toBeOnTheScreen();
  });
});
