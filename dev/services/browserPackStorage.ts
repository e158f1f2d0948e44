import { strFromU8, unzipSync } from 'fflate';

import { formatDigest, HttpStatusError, type PackStorage } from '@/services/packs/packStorage';

const CACHE_NAME = 'packs';

/** Audio files are named after their content, so each needs only one object URL. */
const audioUrls = new Map<string, string>();

async function readEntry(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`Entry "${name}" does not exist`);
  return new Uint8Array(await response.arrayBuffer());
}

async function writeEntry(name: string, body: BodyInit): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${name}`, new Response(body));
}

function getAudioUrl(audioFile: string, bytes: Uint8Array): string {
  const url =
    audioUrls.get(audioFile) ??
    URL.createObjectURL(new Blob([bytes.slice()], { type: 'audio/mpeg' }));
  audioUrls.set(audioFile, url);
  return url;
}

/** The browser has no file system. A pack's directory is its zip file in the Cache API. */
export const browserPackStorage: PackStorage = {
  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!response.ok || !response.body) throw new HttpStatusError(response.status);
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress(receivedBytes);
        controller.enqueue(chunk);
      },
    });
    await writeEntry(fileName, response.body.pipeThrough(progressStream));
  },
  computeSha256: async (fileName) =>
    formatDigest(await crypto.subtle.digest('SHA-256', await readEntry(fileName))),
  unzipFile: async (fileName, directoryName) =>
    writeEntry(directoryName, await readEntry(fileName)),
  async openPack(directoryName) {
    const files = unzipSync(await readEntry(directoryName));
    const packFile = files['pack.json'];
    if (!packFile) throw new Error(`Entry "${directoryName}" has no pack.json`);
    return {
      packJson: strFromU8(packFile),
      getAudioSource(audioFile) {
        const bytes = files[`audio/${audioFile}`];
        return bytes ? { uri: getAudioUrl(audioFile, bytes) } : null;
      },
    };
  },
  async listEntries() {
    const cache = await caches.open(CACHE_NAME);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteEntries(names) {
    const cache = await caches.open(CACHE_NAME);
    await Promise.all(names.map((name) => cache.delete(`/${name}`)));
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
