import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ChangeListener } from '@/api/liveUpdates';
import type { Services } from '@/services/services';

import type { ReadonlyStore } from '../persistence/persistedStore';
import { listChangedResources, type Resource, type SyncedStores, syncFamily } from './syncFamily';

type StaleResource = Resource | 'all';

interface SyncState {
  /** True while a run is under way or waiting. */
  isSyncing: boolean;
  /** Consecutive failed runs. */
  failureCount: number;
  /** The end of the last successful run since the app started. */
  syncedAt: string | null;
}

/** Every run uploads all queues. A full run also downloads everything. */
export interface SyncStore extends ReadonlyStore<SyncState> {
  /** Starts a full run. Rejects when a step fails or no session is active. */
  runSync(): Promise<void>;
  /** Starts a full run in the background if a session is active. A failure shows in the state only. */
  requestSync(): void;
  /** Like `requestSync`, but downloads nothing while the socket reports the server's changes. */
  requestUpload(): void;
  /** Like `requestSync`, but downloads only what the event names. */
  handleChange: ChangeListener;
  setSocketConnected(isConnected: boolean): void;
  /** Runs `operation` while no sync runs. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createSyncStore({ getCurrentTime }: Services, stores: SyncedStores): SyncStore {
  const { setState, ...store } = createStore<SyncState>(() => ({
    isSyncing: false,
    failureCount: 0,
    syncedAt: null,
  }));
  const mutex = new Mutex();
  let waitingRun: Promise<void> | null = null;
  let isSocketConnected = false;
  /** What the next run downloads. */
  let staleResources = new Set<StaleResource>(['all']);

  async function executeRun(): Promise<void> {
    const resources = staleResources;
    const isFullRun = resources.has('all') || !isSocketConnected;
    staleResources = new Set();
    waitingRun = null;
    try {
      await syncFamily(stores, (resource) => isFullRun || resources.has(resource));
      setState({ failureCount: 0, syncedAt: getCurrentTime().toISOString() });
    } catch (error) {
      staleResources.add('all');
      setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
      throw error;
    } finally {
      setState({ isSyncing: waitingRun !== null });
    }
  }

  /** Calls during a run share one further run, which sees their changes. */
  function queueRun(resources: StaleResource[]): Promise<void> {
    for (const resource of resources) staleResources.add(resource);
    setState({ isSyncing: true });
    waitingRun ??= mutex.runExclusive(executeRun);
    return waitingRun;
  }

  function requestRun(resources: StaleResource[]): void {
    if (stores.familySession.getState().status === 'active')
      queueRun(resources).catch(() => undefined);
  }

  return {
    ...store,
    runSync: () => queueRun(['all']),
    requestSync: () => requestRun(['all']),
    requestUpload: () => requestRun([]),
    handleChange(event) {
      const resources: StaleResource[] = event ? listChangedResources(event) : ['all'];
      if (resources.length > 0) requestRun(resources);
    },
    setSocketConnected(isConnected) {
      isSocketConnected = isConnected;
    },
    runExclusive: (operation) => mutex.runExclusive(operation),
  };
}
