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

describe('during a download', () => {
  beforeEach(async () => {
    const device = await createFamilyDevice();
    device.server.publishPack(FREE_PACK_ID);
    void pauseNextDownload(device);
    await renderDownloads(device);
    await pressControl('Mathematik, Klasse 2 herunterladen');
  });

  test('shows its progress', async () => {
    expect(await findMathematicsText(/^50\s% geladen/)).toBeOnTheScreen();
  });

  test('cancels it', async () => {
    await pressControl('Download von Mathematik, Klasse 2 abbrechen');
    expect(await findMathematicsText(/^Nicht geladen/)).toBeOnTheScreen();
  });

  test('names it on the home screen', async () => {
    await pressControl('Zurück');
    expect(screen.getByRole('button', { name: /1 Download läuft$/ })).toBeOnTheScreen();
  });
});

describe('after a damaged update', () => {
  let device;
  beforeEach(async () => {
    device = await createFamilyDevice();
    await device.stores.downloads.downloadPack(FREE_PACK_ID);
    device.server.publishPack(FREE_PACK_ID, { sha256: '0'.repeat(64) });
    await renderDownloads(device);
    await pressControl('Mathematik, Klasse 2 aktualisieren');
  });

  test('reports the damage', async () => {
    expect(
      await findMathematicsText('Download beschädigt, bitte erneut versuchen'),
    ).toBeOnTheScreen();
  });

  test('retries with one tap', async () => {
    device.server.publishPack(FREE_PACK_ID);
    await pressControl('Mathematik, Klasse 2 erneut herunterladen');
    expect(await findMathematicsText(/^Offline bereit/)).toBeOnTheScreen();
  });
});

test('opens at the grade of a failed download', async () => {
  const device = await createFamilyDevice({ grade: 1 });
  device.server.publishPack(FREE_PACK_ID, { sha256: '0'.repeat(64) });
  await renderDownloads(device);
  await pressControl('Klasse 2', 'radio');
  await pressControl('Mathematik, Klasse 2 herunterladen');
  await pressControl('Zurück');
  await pressControl(/1 Download fehlgeschlagen$/);
  expect(screen.getByRole('heading', { name: 'Fächer für Klasse 2' })).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    const device = await createFamilyDevice();
    await device.stores.downloads.downloadPack(FREE_PACK_ID);
    device.services.connectivity.setState({ isOnline: false });
    await renderDownloads(device);
  });

  test('says that there is no connection', () => {
    expect(screen.getByText('Keine Verbindung')).toBeOnTheScreen();
  });

  test('disables a download', () => {
    expect(screen.getByRole('button', { name: 'Deutsch, Klasse 2 herunterladen' })).toBeDisabled();
  });

  test('removes a pack', async () => {
    await pressControl('Mathematik, Klasse 2 entfernen');
    await pressControl('Entfernen');
    expect(await findMathematicsText(/^Nicht geladen/)).toBeOnTheScreen();
  });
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

describe('homework that is opened offline before its download', () => {
  let device;
  beforeEach(async () => {
    device = await createFamilyDevice();
    await assignTopics(device.stores, [FULL_TOPIC_ID], device.profile.id);
    device.services.connectivity.setState({ isOnline: false });
    await renderApp(device.services);
    await pressControl(/Flinker Fuchs/);
    await pressControl(/Die Uhr/);
  });

  async function restoreConnection() {
    device.server.publishPack(FULL_TOPIC_ID);
    await act(async () => device.services.connectivity.setState({ isOnline: true }));
  }

  test('asks for a connection', async () => {
    expect(await screen.findByText('Diese Aufgaben muss ich erst holen')).toBeOnTheScreen();
  });

  test('is downloaded when the connection returns', async () => {
    await restoreConnection();
    expect(device.services.packStorage.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('opens on a retry with a connection', async () => {
    await restoreConnection();
    await pressControl('Noch einmal versuchen');
    expect(await screen.findByTestId(/^exercise-mathematics-2-uhr/)).toBeOnTheScreen();
  });
});
