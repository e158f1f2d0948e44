import { webcrypto } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { unzip } from 'react-native-zip-archive';

import { expoGoPackStorage } from '@/dev/services/expoGoPackStorage';
import { TOPIC_ID } from '@/test/factories';
import { createPackDevice, FREE_PACK_ID } from '@/test/packDevice';
import { TEST_AUDIO_FILE } from '@/test/testPacks';
import { startStores } from '@/test/testServices';

import { devicePackStorage } from './devicePackStorage';

jest.mock('expo-file-system', () => jest.requireActual('@/test/nodeFileSystem'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
}));
jest.mock('react-native-zip-archive', () => ({ unzip: jest.fn() }));

digest.mockImplementation((algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes));

// Like the library, this removes the scheme and decodes nothing.
unzip.mockImplementation(async (...uris) => {
  const [source, target] = uris.map((uri) => uri.replace('file://', ''));
  for (const [name, bytes] of Object.entries(unzipSync(fs.readFileSync(source)))) {
    fs.mkdirSync(path.dirname(path.join(target, name)), { recursive: true });
    fs.writeFileSync(path.join(target, name), bytes);
  }
});

let rootDirectory;
let documentDirectory;

function setDocumentDirectory(name) {
  documentDirectory = path.join(rootDirectory, name);
  Paths.document = { uri: pathToFileURL(documentDirectory).href };
}

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'eulenpfad-packs-'));
  setDocumentDirectory('Jörgs Daten %40app');
  fs.mkdirSync(documentDirectory);
  Paths.availableDiskSpace = 1e9;
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

async function createDevice(packStorage = devicePackStorage) {
  const device = await createPackDevice([FREE_PACK_ID], { packStorage });
  File.downloadFileAsync.mockImplementation(async (url, file, { onProgress }) => {
    const bytes = await device.server.readUrl(url);
    file.write(bytes);
    onProgress({ bytesWritten: bytes.length, totalBytes: bytes.length });
  });
  return device;
}

/** Resolves to the failure, if there is one. */
async function downloadPack({ downloads }) {
  await downloads.downloadPack(FREE_PACK_ID);
  return downloads.getState()[FREE_PACK_ID]?.failure;
}

async function readAudioFile({ content }) {
  const { getAudioSource } = await content.loadTopic(TOPIC_ID);
  return fs.readFileSync(new URL(getAudioSource(TEST_AUDIO_FILE).uri), 'utf8');
}

function listPackEntries() {
  return fs.readdirSync(path.join(documentDirectory, 'packs'));
}

test.each([
  ['a build', devicePackStorage],
  ['Expo Go', expoGoPackStorage],
])('installs a pack in %s under a path with spaces and a percent sign', async (_, packStorage) => {
  const { stores } = await createDevice(packStorage);
  await downloadPack(stores);
  expect(await readAudioFile(stores)).toBe('mathematics-2-free v1');
});

test('leaves one directory after an update', async () => {
  const { server, stores } = await createDevice();
  await downloadPack(stores);
  server.publishPack(FREE_PACK_ID);
  await downloadPack(stores);
  expect(await readAudioFile(stores)).toBe('mathematics-2-free v2');
  expect(listPackEntries()).toHaveLength(1);
});

test("finds the pack after the app's container has moved", async () => {
  const { services, stores } = await createDevice();
  await downloadPack(stores);
  fs.renameSync(documentDirectory, path.join(rootDirectory, 'moved'));
  setDocumentDirectory('moved');
  expect(await readAudioFile(await startStores(services))).toBe('mathematics-2-free v1');
});

test('has no source for an audio file that the pack lacks', async () => {
  const { stores } = await createDevice();
  await downloadPack(stores);
  const { getAudioSource } = await stores.content.loadTopic(TOPIC_ID);
  expect(getAudioSource('missing.mp3')).toBeNull();
});

test('deletes the leftovers of an ended process at the next start', async () => {
  const { services, stores } = await createDevice();
  await downloadPack(stores);
  const activeEntries = listPackEntries();
  fs.writeFileSync(path.join(documentDirectory, 'packs', 'partial.zip'), 'PK');
  fs.mkdirSync(path.join(documentDirectory, 'packs', 'partial', 'audio'), { recursive: true });
  await startStores(services);
  expect(listPackEntries()).toEqual(activeEntries);
});

test('deletes a truncated download and reports it as damaged', async () => {
  const { server, stores } = await createDevice();
  File.downloadFileAsync.mockImplementationOnce(async (url, file) => {
    file.write((await server.readUrl(url)).slice(0, -1));
  });
  expect(await downloadPack(stores)).toBe('damaged');
  expect(listPackEntries()).toEqual([]);
});

test('reports a full disk', async () => {
  const { stores } = await createDevice();
  Paths.availableDiskSpace = 100;
  expect(await downloadPack(stores)).toBe('storageFull');
});

test.each([
  ['Unable to download a file: response has status: 403', 'notEntitled'],
  ['Unable to download a file: response has status 404', 'unavailable'],
  ['Unable to download a file: The network connection was lost.', 'connectionLost'],
])('maps the native error "%s" to %s', async (message, failure) => {
  const { stores } = await createDevice();
  File.downloadFileAsync.mockRejectedValueOnce(new Error(message));
  expect(await downloadPack(stores)).toBe(failure);
});
