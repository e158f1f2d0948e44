import { createHash } from 'node:crypto';

import { AxiosError } from 'axios';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createHttpClient } from '@/api/client';
import { HttpStatusError } from '@/services/packs/packStorage';

import { createTestPack } from './testContent';

export const TEST_AUDIO_FILE = 'prompt.mp3';

function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** `id` is a pack id, or a topic id for a single-topic pack. */
function createPackDocument(id) {
  const [subject, grade, suffix] = id.split('-');
  if (suffix === 'free' || suffix === 'full') return createTestPack(id);
  const pack = createTestPack(`${subject}-${grade}-full`);
  return {
    ...pack,
    id,
    topics: pack.topics.filter((topic) => topic.id === id),
    exercises: pack.exercises.filter(({ topicId }) => topicId === id),
  };
}

export function createPackArchive(packJson, audioText = 'audio') {
  return zipSync({
    'pack.json': strToU8(packJson),
    [`audio/${TEST_AUDIO_FILE}`]: strToU8(audioText),
  });
}

/** `readUrl` supplies the bytes of a download. */
export function createMemoryPackStorage(readUrl = () => Promise.reject(new Error('No network'))) {
  const entries = new Map();
  return {
    entries,
    downloadFile: jest.fn(async (fileName, { url, onProgress }) => {
      entries.set(fileName, await readUrl(url));
      onProgress(entries.get(fileName).length);
    }),
    computeSha256: async (fileName) => computeSha256(entries.get(fileName)),
    unzipFile: jest.fn(async (fileName, directoryName) => {
      entries.set(directoryName, unzipSync(entries.get(fileName)));
    }),
    openPack: async (directoryName) => ({
      packJson: strFromU8(entries.get(directoryName)['pack.json']),
      getAudioSource(audioFile) {
        const bytes = entries.get(directoryName)?.[`audio/${audioFile}`];
        return bytes ? { uri: strFromU8(bytes) } : null;
      },
    }),
    listEntries: async () => [...entries.keys()],
    deleteEntries: async (names) => names.forEach((name) => entries.delete(name)),
    getFreeBytes: jest.fn(async () => 1e9),
  };
}

/** A server with only the pack routes. Pass its `services` to `createTestServices`. */
export function createPackServer() {
  const packsById = new Map();
  const archivesByUrl = new Map();
  const http = createHttpClient('http://127.0.0.1');

  http.defaults.adapter = async ({ url }) => {
    const data =
      url === '/packs' ? { packs: [...packsById.values()] } : packsById.get(url.split('/')[2]);
    if (!data) throw new AxiosError('Network Error', 'ERR_NETWORK');
    return { status: 200, data };
  };

  async function readUrl(url) {
    if (!archivesByUrl.has(url)) throw new HttpStatusError(404);
    return archivesByUrl.get(url);
  }

  /** Publishes the next version, whose audio file holds the text `<id> v<version>`. */
  function publishPack(id, { archive, ...fields } = {}) {
    const document = createPackDocument(id);
    const { subject, grade, tier } = document;
    const version = (packsById.get(id)?.version ?? 0) + 1;
    const bytes = archive ?? createPackArchive(JSON.stringify(document), `${id} v${version}`);
    const route = id.endsWith(tier) ? `packs/${id}` : `topics/${id}/pack`;
    const file = { sizeBytes: bytes.length, sha256: computeSha256(bytes), hasSpeech: true };
    packsById.set(id, { id, subject, grade, tier, version, ...file, ...fields });
    archivesByUrl.set(`http://127.0.0.1/${route}/file?version=${version}`, bytes);
    return bytes;
  }

  return {
    publishPack,
    readUrl,
    services: { http, packStorage: createMemoryPackStorage(readUrl) },
  };
}
