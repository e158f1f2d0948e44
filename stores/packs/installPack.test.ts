import { zipSync } from 'fflate';

import { HttpStatusError } from '@/services/packs/packStorage';
import {
  createPackDevice,
  FREE_PACK_ID,
  pauseNextDownload,
  readAudioText,
} from '@/test/packDevice';
import { createTestPack } from '@/test/testContent';
import { createPackArchive } from '@/test/testPacks';
import { startStores } from '@/test/testServices';

jest.useFakeTimers();

function createArchive(fields = {}) {
  return createPackArchive(JSON.stringify({ ...createTestPack(FREE_PACK_ID), ...fields }));
}

/** Version 1 is active and version 2 is published. */
async function createOutdatedDevice(secondVersion = {}) {
  const device = await createPackDevice([FREE_PACK_ID]);
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  device.server.publishPack(FREE_PACK_ID, secondVersion);
  return device;
}

async function startPausedUpdate() {
  const device = await createOutdatedDevice();
  const pausedDownload = pauseNextDownload(device);
  const completion = device.stores.downloads.downloadPack(FREE_PACK_ID);
  return { ...device, ...(await pausedDownload), completion };
}

async function readOutcome({ stores, storage }) {
  return {
    download: stores.downloads.getState()[FREE_PACK_ID],
    audioText: await readAudioText(stores),
    entryCount: storage.entries.size,
  };
}

const UPDATED = { download: undefined, audioText: 'mathematics-2-free v2', entryCount: 1 };
const UNCHANGED = { download: undefined, audioText: 'mathematics-2-free v1', entryCount: 1 };

function createFailedOutcome(failure) {
  return { ...UNCHANGED, download: { state: 'failed', failure } };
}

test('replaces the active version and deletes its files', async () => {
  const device = await createOutdatedDevice();
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome(device)).toEqual(UPDATED);
});

test('reports the queue, the progress and the verification in order', async () => {
  const { stores } = await createPackDevice([FREE_PACK_ID]);
  const states = [];
  stores.downloads.subscribe((downloads) => states.push(downloads[FREE_PACK_ID]));
  await stores.downloads.downloadPack(FREE_PACK_ID);
  expect(states).toEqual([
    { state: 'downloading', progress: null },
    { state: 'downloading', progress: 0 },
    { state: 'downloading', progress: 1 },
    { state: 'verifying' },
    undefined,
  ]);
});

test.each([
  ['a different checksum', { sha256: '0'.repeat(64) }],
  ['a truncated zip file', { archive: createArchive().slice(0, 300) }],
  ['no pack.json', { archive: zipSync({}) }],
  ['invalid JSON', { archive: createPackArchive('{"id":') }],
  ['an invalid exercise', { archive: createArchive({ exercises: [{ topicId: 'other' }] }) }],
  ['an unknown format version', { archive: createArchive({ formatVersion: 2 }) }],
  ['the id of another pack', { archive: createArchive({ id: 'german-2-free' }) }],
])('keeps the active version when the update has %s', async (_, secondVersion) => {
  const device = await createOutdatedDevice(secondVersion);
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome(device)).toEqual(createFailedOutcome('damaged'));
});

test('does not unzip a file with a different checksum', async () => {
  const { server, storage, stores } = await createPackDevice([]);
  server.publishPack(FREE_PACK_ID, { sha256: '0'.repeat(64) });
  await stores.downloads.downloadPack(FREE_PACK_ID);
  expect(storage.unzipFile).not.toHaveBeenCalled();
});

test.each([
  ['a lost connection', new Error('Connection reset'), 'connectionLost'],
  ['status 403', new HttpStatusError(403), 'notEntitled'],
  ['status 503', new HttpStatusError(503), 'unavailable'],
])('keeps the active version after %s', async (_, error, failure) => {
  const update = await startPausedUpdate();
  update.fail(error);
  await update.completion;
  expect(await readOutcome(update)).toEqual(createFailedOutcome(failure));
});

test('refuses a download that does not fit', async () => {
  const device = await createOutdatedDevice({ sizeBytes: 60e6 });
  device.storage.getFreeBytes.mockResolvedValue(100e6);
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome(device)).toEqual(createFailedOutcome('storageFull'));
});

test('keeps the active version when the disk fills while unzipping', async () => {
  const device = await createOutdatedDevice();
  device.storage.unzipFile.mockImplementationOnce(async (_, directoryName) => {
    device.storage.entries.set(directoryName, {});
    device.storage.getFreeBytes.mockResolvedValue(0);
    throw new Error('ENOSPC');
  });
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome(device)).toEqual(createFailedOutcome('storageFull'));
});

test('keeps the active version when the activation cannot be written', async () => {
  const device = await createOutdatedDevice();
  jest.spyOn(device.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await device.stores.downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome(device)).toEqual(createFailedOutcome('storageFull'));
});

test('times out after 15 s without data', async () => {
  const update = await startPausedUpdate();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await readOutcome(update)).toEqual(createFailedOutcome('connectionLost'));
});

test('completes a download that streams steadily for 40 s', async () => {
  const update = await startPausedUpdate();
  for (let chunkCount = 1; chunkCount <= 4; chunkCount += 1) {
    await jest.advanceTimersByTimeAsync(10_000);
    update.request.onProgress(chunkCount);
  }
  update.complete();
  await update.completion;
  expect(await readOutcome(update)).toEqual(UPDATED);
});

test('keeps the active version and deletes the temporary file when the process ends at 50%', async () => {
  const { services, storage } = await startPausedUpdate();
  const stores = await startStores(services);
  expect(await readOutcome({ stores, storage })).toEqual(createFailedOutcome('interrupted'));
});

test('completes the retry of an interrupted download', async () => {
  const { services, storage } = await startPausedUpdate();
  const stores = await startStores(services);
  await stores.downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome({ stores, storage })).toEqual(UPDATED);
});

test('leaves no failure or file after a cancelled download', async () => {
  const update = await startPausedUpdate();
  update.stores.downloads.cancelDownload(FREE_PACK_ID);
  await update.completion;
  expect(await readOutcome(update)).toEqual(UNCHANGED);
});

test('does not activate a pack that is cancelled during its verification', async () => {
  const device = await createOutdatedDevice();
  const { downloads } = device.stores;
  downloads.subscribe((states) => {
    if (states[FREE_PACK_ID]?.state === 'verifying') downloads.cancelDownload(FREE_PACK_ID);
  });
  await downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome(device)).toEqual(UNCHANGED);
});

test('completes a download that is restarted right after its cancellation', async () => {
  const update = await startPausedUpdate();
  update.stores.downloads.cancelDownload(FREE_PACK_ID);
  await update.stores.downloads.downloadPack(FREE_PACK_ID);
  expect(await readOutcome(update)).toEqual(UPDATED);
});
