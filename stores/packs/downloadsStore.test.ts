import { TOPIC_ID } from '@/test/factories';
import {
  createPackDevice,
  FREE_PACK_ID,
  FULL_PACK_ID,
  FULL_TOPIC_ID,
  pauseNextDownload,
  readAudioText,
} from '@/test/packDevice';
import { TEST_AUDIO_FILE } from '@/test/testPacks';
import { startStores } from '@/test/testServices';

import { deleteFamilyData } from '../account/familySignOut';
import { DownloadNeededError } from '../contentStore';

const GERMAN_PACK_ID = 'german-2-free';

async function createDeviceWithPack(packId) {
  const device = await createPackDevice([FREE_PACK_ID, FULL_PACK_ID, GERMAN_PACK_ID]);
  await device.stores.downloads.downloadPack(packId);
  return device;
}

async function startPausedDownload(device, packId) {
  const pausedDownload = pauseNextDownload(device);
  const completion = device.stores.downloads.downloadPack(packId);
  return { ...(await pausedDownload), completion };
}

test('downloads one pack at a time', async () => {
  const device = await createPackDevice([FREE_PACK_ID, GERMAN_PACK_ID]);
  const pausedDownload = startPausedDownload(device, FREE_PACK_ID);
  const queuedCompletion = device.stores.downloads.downloadPack(GERMAN_PACK_ID);
  const { complete } = await pausedDownload;
  expect(device.stores.downloads.getState()).toEqual({
    [FREE_PACK_ID]: { state: 'downloading', progress: 0.5 },
    [GERMAN_PACK_ID]: { state: 'downloading', progress: null },
  });
  complete();
  await queuedCompletion;
});

test('continues the queue after a failure', async () => {
  const { stores } = await createPackDevice([GERMAN_PACK_ID]);
  await Promise.all([FREE_PACK_ID, GERMAN_PACK_ID].map(stores.downloads.downloadPack));
  expect(Object.keys(stores.activePacks.getState())).toEqual([GERMAN_PACK_ID]);
});

test('downloads a topic while a subject is downloading', async () => {
  const device = await createPackDevice([FREE_PACK_ID, FULL_TOPIC_ID]);
  const { downloads, activePacks, familySession } = device.stores;
  await startPausedDownload(device, FREE_PACK_ID);
  await downloads.downloadTopic(FULL_TOPIC_ID, familySession);
  downloads.cancelDownload(FREE_PACK_ID);
  expect(Object.keys(activePacks.getState())).toEqual([FULL_TOPIC_ID]);
});

test('downloads a version only once', async () => {
  const { storage, stores } = await createPackDevice([FREE_PACK_ID]);
  await Promise.all([FREE_PACK_ID, FREE_PACK_ID].map(stores.downloads.downloadPack));
  await stores.downloads.downloadPack(FREE_PACK_ID);
  expect(storage.downloadFile).toHaveBeenCalledTimes(1);
});

test("sends the receipt and the family's token", async () => {
  const { storage, stores } = await createPackDevice([FULL_PACK_ID]);
  await stores.entitlement.purchasePlan();
  await stores.familySession.saveSession({ token: 'token-1', account: { id: 'a', familyId: 'f' } });
  await stores.downloads.downloadPack(FULL_PACK_ID);
  expect(storage.downloadFile.mock.lastCall[1].headers).toEqual({
    Authorization: 'Bearer token-1',
    'X-Receipt': 'test-receipt',
  });
});

test('reads a downloaded pack after a restart', async () => {
  const { services } = await createDeviceWithPack(FREE_PACK_ID);
  expect(await readAudioText(await startStores(services))).toBe('mathematics-2-free v1');
});

test('replaces the free pack with the full pack', async () => {
  const { storage, stores } = await createDeviceWithPack(FREE_PACK_ID);
  await stores.downloads.downloadPack(FULL_PACK_ID);
  expect(await readAudioText(stores)).toBe('mathematics-2-full v1');
  expect(storage.entries.size).toBe(1);
});

test('keeps the audio of an open set until the set is closed', async () => {
  const { stores } = await createDeviceWithPack(FREE_PACK_ID);
  const releaseFiles = stores.activePacks.retainFiles();
  const { getAudioSource } = await stores.content.loadTopic(TOPIC_ID);
  await stores.downloads.downloadPack(FULL_PACK_ID);
  expect(getAudioSource(TEST_AUDIO_FILE)).toEqual({ uri: 'mathematics-2-free v1' });
  releaseFiles();
  expect(getAudioSource(TEST_AUDIO_FILE)).toBeNull();
});

test('falls back to the bundled pack after a removal', async () => {
  const { storage, stores } = await createDeviceWithPack(FREE_PACK_ID);
  await stores.downloads.removePacks([FREE_PACK_ID]);
  expect(await readAudioText(stores)).toBeNull();
  expect(storage.entries.size).toBe(0);
});

describe('an active pack whose files are unreadable', () => {
  async function createDamagedDevice() {
    const device = await createDeviceWithPack(FULL_PACK_ID);
    device.storage.entries.clear();
    return device;
  }

  test('gives way to the bundled pack and is marked as damaged', async () => {
    const { stores } = await createDamagedDevice();
    expect(await readAudioText(stores)).toBeNull();
    expect(stores.downloads.getState()[FULL_PACK_ID]).toEqual({
      state: 'failed',
      failure: 'damaged',
    });
  });

  test('makes its full topics need a download', async () => {
    const { stores } = await createDamagedDevice();
    await expect(stores.content.loadTopic(FULL_TOPIC_ID)).rejects.toThrow(DownloadNeededError);
  });

  test('can be downloaded again', async () => {
    const { stores } = await createDamagedDevice();
    await stores.content.loadTopic(TOPIC_ID);
    await stores.downloads.downloadPack(FULL_PACK_ID);
    expect(await readAudioText(stores, FULL_TOPIC_ID)).toBe('mathematics-2-full v1');
  });
});

test('starts when the pack directory cannot be listed', async () => {
  const { services, storage } = await createDeviceWithPack(FREE_PACK_ID);
  jest.spyOn(storage, 'listEntries').mockRejectedValue(new Error('EIO'));
  expect(await readAudioText(await startStores(services))).toBe('mathematics-2-free v1');
});

test("deleting the family's data removes active packs and running downloads", async () => {
  const device = await createDeviceWithPack(FREE_PACK_ID);
  const { completion } = await startPausedDownload(device, GERMAN_PACK_ID);
  await deleteFamilyData(device.stores);
  await completion;
  expect(device.stores.activePacks.getState()).toEqual({});
  expect(device.storage.entries.size).toBe(0);
});

test('removes a pack while the disk is too full for a write', async () => {
  const { services, storage, stores } = await createDeviceWithPack(FREE_PACK_ID);
  const { setItem } = services.keyValueStorage;
  services.keyValueStorage.setItem = (key, value) =>
    storage.entries.size > 0 ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
  await stores.downloads.removePacks([FREE_PACK_ID]);
  expect((await startStores(services)).activePacks.getState()).toEqual({});
});
