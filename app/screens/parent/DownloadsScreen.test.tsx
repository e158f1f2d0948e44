import { act, screen, within } from '@testing-library/react-native';

import { createProfileSettings } from '@/test/factories';
import {
  assignTopics,
  createPackDevice,
  FREE_PACK_ID,
  FULL_TOPIC_ID,
  pauseNextDownload,
} from '@/test/packDevice';
import { pressControl, renderApp, renderParentArea } from '@/test/renderApp';

jest.useFakeTimers();

async function createFamilyDevice(profileSettings = {}) {
  const device = await createPackDevice([]);
  device.server.publishPack(FREE_PACK_ID, { sizeBytes: 4_200_000 });
  device.server.publishPack('german-2-free', { sizeBytes: 3_000_000 });
  const profile = await device.stores.profiles.addProfile(createProfileSettings(profileSettings));
  return { ...device, profile };
}

async function renderDownloads({ services }) {
  await renderParentArea(services);
  await pressControl(/^Downloads/);
}

async function saveProfile({ services }) {
  await renderParentArea(services);
  await pressControl(/^Profile/);
  await pressControl(/Flinker Fuchs/);
  await pressControl('Speichern');
}

function findMathematicsText(text) {
  return within(screen.getByTestId('pack-mathematics')).findByText(text);
}

test("downloads all packs of the child's grade and shows their total size", async () => {
  await renderDownloads(await createFamilyDevice());
  await pressControl(/^Alle laden · 7,2\sMB/);
  expect(await screen.findByText(/^2 Fächer offline · 7,2\sMB/)).toBeOnTheScreen();
});

test('shows the progress of a download and cancels it', async () => {
  const device = await createFamilyDevice();
  device.server.publishPack(FREE_PACK_ID);
  void pauseNextDownload(device);
  await renderDownloads(device);
  await pressControl('Mathematik, Klasse 2 herunterladen');
  expect(await findMathematicsText(/^50\s% geladen/)).toBeOnTheScreen();
  await pressControl('Download von Mathematik, Klasse 2 abbrechen');
  expect(await findMathematicsText(/^Nicht geladen/)).toBeOnTheScreen();
});

test('retries a damaged update with one tap', async () => {
  const device = await createFamilyDevice();
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  device.server.publishPack(FREE_PACK_ID, { sha256: '0'.repeat(64) });
  await renderDownloads(device);
  await pressControl('Mathematik, Klasse 2 aktualisieren');
  expect(
    await findMathematicsText('Download beschädigt, bitte erneut versuchen'),
  ).toBeOnTheScreen();
  device.server.publishPack(FREE_PACK_ID);
  await pressControl('Mathematik, Klasse 2 erneut herunterladen');
  expect(await findMathematicsText(/^Offline bereit/)).toBeOnTheScreen();
});

test('removes a pack offline and then disables its download', async () => {
  const device = await createFamilyDevice();
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  device.services.connectivity.setState({ isOnline: false });
  await renderDownloads(device);
  await pressControl('Mathematik, Klasse 2 entfernen');
  await pressControl('Entfernen');
  expect(screen.getByRole('button', { name: 'Mathematik, Klasse 2 herunterladen' })).toBeDisabled();
  expect(screen.getByText('Keine Verbindung')).toBeOnTheScreen();
});

test("saving a profile with read-aloud offers its grade's downloads", async () => {
  const device = await createFamilyDevice({ readAloud: true });
  await saveProfile(device);
  await pressControl(/^Laden · 7,2\sMB/);
  await pressControl('Zurück');
  expect(
    await screen.findByRole('button', { name: /^Downloads, 2 Fächer offline/ }),
  ).toBeOnTheScreen();
});

test('saving a profile with read-aloud offline closes the editor without an offer', async () => {
  const device = await createFamilyDevice({ readAloud: true });
  device.services.connectivity.setState({ isOnline: false });
  await saveProfile(device);
  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

test('homework that is not on the device waits for a connection, then opens', async () => {
  const { profile, server, services, stores } = await createFamilyDevice();
  await assignTopics(stores, [FULL_TOPIC_ID], profile.id);
  services.connectivity.setState({ isOnline: false });
  await renderApp(services);
  await pressControl(/Flinker Fuchs/);
  await pressControl(/Die Uhr/);
  expect(await screen.findByText('Diese Aufgaben muss ich erst holen')).toBeOnTheScreen();

  server.publishPack(FULL_TOPIC_ID);
  await act(async () => services.connectivity.setState({ isOnline: true }));
  expect(services.packStorage.downloadFile).toHaveBeenCalledTimes(1);
  await pressControl('Noch einmal versuchen');
  expect(await screen.findByTestId(/^exercise-mathematics-2-uhr/)).toBeOnTheScreen();
});
