import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/api/client';
import type { DownloadFailure, PackDownload, PackDownloads } from '@/domain/packs/subjectPacks';
import type { Services } from '@/services/services';

import type { SessionStore } from '../account/sessionStore';
import type { EntitlementStore } from '../entitlementStore';
import { createPersistedStore, type ReadonlyStore } from '../persistence/persistedStore';
import type { ActivePacksStore } from './activePacksStore';
import { InstallError, installPack, type PackSource } from './installPack';
import { fetchSubjectSource, fetchTopicSource } from './packSources';

/** The download queue. A download never rejects: its failure shows in the state. */
export interface DownloadsStore extends ReadonlyStore<PackDownloads> {
  /** Marks the downloads that the previous process left unfinished as interrupted. */
  load(): Promise<void>;
  /** Downloads the current version of a subject's pack. */
  downloadPack(packId: string): Promise<void>;
  /** Downloads a single-topic pack as the account of `session`. */
  downloadTopic(topicId: string, session: SessionStore): Promise<void>;
  cancelDownload(packId: string): void;
  /** Also cancels their downloads. */
  removePacks(packIds: string[]): Promise<void>;
  removeAllPacks(): Promise<void>;
  /** Removes an active pack whose files cannot be read and marks it as damaged. */
  discardDamagedPack(packId: string): Promise<void>;
}

interface DownloadsDependencies {
  activePacks: ActivePacksStore;
  entitlement: EntitlementStore;
  familySession: SessionStore;
}

type FetchSource = (signal: AbortSignal) => Promise<PackSource>;

function getFailure(error: unknown): DownloadFailure {
  if (error instanceof InstallError) return error.failure;
  return hasErrorCode(error, 'network_error', 'timeout') ? 'connectionLost' : 'unavailable';
}

export function createDownloadsStore(
  services: Services,
  { activePacks, entitlement, familySession }: DownloadsDependencies,
): DownloadsStore {
  const { http, keyValueStorage } = services;
  const { setState, ...store } = createStore<PackDownloads>(() => ({}));
  const unfinishedIds = createPersistedStore(keyValueStorage, {
    key: 'unfinishedDownloads',
    schema: z.array(z.string()),
    initialState: [],
  });
  const jobs = new Map<string, { controller: AbortController; completion: Promise<void> }>();
  // Topics have their own queue, so that homework never waits for a large pack.
  const subjectQueue = new Mutex();
  const topicQueue = new Mutex();

  function saveUnfinishedIds(): void {
    // A failed write only loses the "interrupted" message after a restart.
    unfinishedIds.update(() => [...jobs.keys()]).catch(() => undefined);
  }

  function endJob(packId: string, failure?: DownloadFailure): void {
    jobs.delete(packId);
    saveUnfinishedIds();
    setState({ [packId]: failure && { state: 'failed', failure } });
  }

  async function runJob(
    packId: string,
    fetchSource: FetchSource,
    signal: AbortSignal,
  ): Promise<void> {
    // After a cancellation, the state of `packId` may belong to a newer job.
    function reportChange(download: PackDownload): void {
      if (!signal.aborted) setState({ [packId]: download });
    }

    try {
      const source = await fetchSource(signal);
      if (source.pack.sha256 !== activePacks.getState()[packId]?.sha256) {
        await installPack(services, activePacks, { ...source, signal, onChange: reportChange });
      }
      if (!signal.aborted) endJob(packId);
    } catch (error) {
      if (!signal.aborted) endJob(packId, getFailure(error));
    }
  }

  function enqueueJob(packId: string, queue: Mutex, fetchSource: FetchSource): Promise<void> {
    const existingJob = jobs.get(packId);
    if (existingJob) return existingJob.completion;
    const controller = new AbortController();
    const completion = queue.runExclusive(() => runJob(packId, fetchSource, controller.signal));
    jobs.set(packId, { controller, completion });
    saveUnfinishedIds();
    setState({ [packId]: { state: 'downloading', progress: null } });
    return completion;
  }

  function cancelDownload(packId: string): void {
    jobs.get(packId)?.controller.abort();
    endJob(packId);
  }

  function removePacks(packIds: string[]): Promise<void> {
    packIds.forEach(cancelDownload);
    return activePacks.removePacks(packIds);
  }

  return {
    ...store,
    cancelDownload,
    removePacks,
    async load() {
      await unfinishedIds.load();
      for (const packId of unfinishedIds.getState()) {
        setState({ [packId]: { state: 'failed', failure: 'interrupted' } });
      }
    },
    downloadPack: (packId) =>
      enqueueJob(packId, subjectQueue, (signal) => {
        const { receipt } = entitlement.getState();
        return fetchSubjectSource(packId, receipt, { http, session: familySession, signal });
      }),
    downloadTopic: (topicId, session) =>
      enqueueJob(topicId, topicQueue, (signal) =>
        fetchTopicSource(topicId, { http, session, signal }),
      ),
    removeAllPacks: () =>
      removePacks(Object.keys({ ...store.getState(), ...activePacks.getState() })),
    async discardDamagedPack(packId) {
      if (!jobs.has(packId)) setState({ [packId]: { state: 'failed', failure: 'damaged' } });
      // After a failed write, the pack is discarded when it is opened the next time.
      await activePacks.removePacks([packId]).catch(() => undefined);
    },
  };
}
