import { screen } from '@testing-library/react-native';

import {
  passAdultCheck,
  pressControl,
  renderApp,
  renderParentArea,
  seedProfile,
} from '@/test/renderApp';
import { createTestServices } from '@/test/testServices';

test('leads to the sign-in on a new device', async () => {
  await renderApp();
  await pressControl(/^Familie/);
  await pressControl('Im Elternbereich einrichten');
  await passAdultCheck();
  await pressControl('Ich habe schon ein Konto');
  expect(screen.getByLabelText('E-Mail-Adresse')).toBeOnTheScreen();
});

describe('with an existing profile', () => {
  let services;
  beforeEach(async () => {
    services = createTestServices();
    await seedProfile(services);
    await seedProfile(services, { pseudonym: 'swift-cat', avatarId: 'cat' });
    await renderParentArea(services);
    await pressControl(/^Profile/);
    await pressControl(/Flinker Fuchs/);
  });

  test('shows a saved change in the list', async () => {
    await pressControl('Klasse 3', 'radio');
    await pressControl('Speichern');
    expect(
      await screen.findByRole('button', { name: 'Flinker Fuchs, Klasse 3 · Leicht' }),
    ).toBeOnTheScreen();
  });

  test("refuses a sibling's pseudonym", async () => {
    await pressControl('Flinke Katze', 'radio');
    expect(screen.getByRole('button', { name: 'Speichern' })).toBeDisabled();
  });

  test('asks before discarding a change', async () => {
    await pressControl('Klasse 3', 'radio');
    await pressControl('Zurück');
    expect(screen.getByText('Änderungen verwerfen?')).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));
    await pressControl('Speichern');
    expect(screen.getByText(/Das Speichern hat nicht geklappt/)).toBeOnTheScreen();
  });

  test('removes a profile after the confirmation', async () => {
    await pressControl('Profil löschen');
    await pressControl('Löschen');
    expect(await screen.findAllByRole('button', { name: /Klasse 2/ })).toHaveLength(1);
  });
});
