import { debounce } from 'es-toolkit/function/debounce';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { PublishedPack } from '@/domain/packs/activePacks';
import { parsePack } from '@/domain/packs/packJson';
import type { DownloadFailure, PackDownload } from '@/domain/packs/subjectPacks';
import { HttpStatusError, type PackStorage } from '@/services/packs/packStorage';
import type { Services } from '@/services/services';

import type { ActivePacksStore } from './activePacksStore';

/** The zip file and its content exist together, and each small clip fills whole disk blocks. */
const REQUIRED_SPACE_FACTOR = 2.5;

export interface PackSource {
  pack: PublishedPack;
  url: string;
  headers: Record<string, string>;
}

interface InstallRequest extends PackSource {
  signal: AbortSignal;
  onChange(download: PackDownload): void;
}

export class InstallError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    cause?: unknown,
  ) {
    super(`Pack installation failed with "${failure}"`, { cause });
  }
}

/** The timeout measures inactivity, so a slow but steady download completes. */
async function downloadArchive(
  storage: PackStorage,
  fileName: string,
  { pack, url, headers, signal, onChange }: InstallRequest,
): Promise<void> {
  const timeoutController = new AbortController();
  const restartTimeout = debounce(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);

  function reportProgress(receivedBytes: number): void {
    restartTimeout();
    onChange({ state: 'downloading', progress: Math.min(receivedBytes / pack.sizeBytes, 1) });
  }

  reportProgress(0);
  try {
    await storage.downloadFile(fileName, {
      url,
      headers,
      signal: AbortSignal.any([signal, timeoutController.signal]),
      onProgress: reportProgress,
    });
  } finally {
    restartTimeout.cancel();
  }
}

/** Resolves to the ids of the pack's topics. */
async function verifyArchive(
  storage: PackStorage,
  fileName: string,
  directoryName: string,
  pack: PublishedPack,
): Promise<string[]> {
  const sha256 = await storage.computeSha256(fileName);
  if (sha256 !== pack.sha256) throw new Error(`Expected SHA-256 ${pack.sha256}, found ${sha256}`);
  await storage.unzipFile(fileName, directoryName);
  const { packJson } = await storage.openPack(directoryName);
  return parsePack(packJson, pack.id).topics.map(({ id }) => id);
}

/**
 * Downloads, verifies and activates a pack. It works in a new directory, so the active version is
 * untouched until the one write that replaces it.
 */
export async function installPack(
  { packStorage: storage, createId }: Services,
  activePacks: ActivePacksStore,
  request: InstallRequest,
): Promise<void> {
  const { pack, signal, onChange } = request;
  const directoryName = `${pack.id}.${createId()}`;
  const fileName = `${directoryName}.zip`;

  /** The native modules have no error code for a full disk, so the free space decides. */
  async function runStep<Result>(step: Promise<Result>, failure: DownloadFailure): Promise<Result> {
    try {
      return await step;
    } catch (error) {
      if (error instanceof HttpStatusError) {
        const isRefused = error.status === 401 || error.status === 403;
        throw new InstallError(isRefused ? 'notEntitled' : 'unavailable', error);
      }
      const isStorageFull = (await storage.getFreeBytes()) < pack.sizeBytes;
      throw new InstallError(isStorageFull ? 'storageFull' : failure, error);
    }
  }

  if ((await storage.getFreeBytes()) < pack.sizeBytes * REQUIRED_SPACE_FACTOR) {
    throw new InstallError('storageFull');
  }
  try {
    await runStep(downloadArchive(storage, fileName, request), 'connectionLost');
    onChange({ state: 'verifying' });
    const topicIds = await runStep(
      verifyArchive(storage, fileName, directoryName, pack),
      'damaged',
    );
    if (signal.aborted) return;
    await runStep(activePacks.activatePack({ ...pack, topicIds, directoryName }), 'storageFull');
  } finally {
    const isActive = activePacks.getState()[pack.id]?.directoryName === directoryName;
    // What cannot be deleted now is deleted at the next start.
    await storage
      .deleteEntries(isActive ? [fileName] : [fileName, directoryName])
      .catch(() => undefined);
  }
}
