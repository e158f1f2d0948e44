import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/client';
import type { Services } from '@/services/services';

import type { SessionStore } from '../account/sessionStore';
import type { ClassLinksStore } from '../classLinksStore';
import type { ReadonlyStore } from '../persistence/persistedStore';
import type { ProfilesStore } from '../profilesStore';
import { downloadAttempts, uploadQueuedAttempts } from './syncAttempts';
import { downloadClassLinks, uploadUnlinks } from './syncClassLinks';
import { syncProfiles } from './syncProfiles';

interface SyncState {
  /** True while a run is under way or waiting. */
  isSyncing: boolean;
  /** Consecutive failed runs. */
  failureCount: number;
  /** The end of the last successful run since the app started. */
  syncedAt: string | null;
}

interface SyncedStores {
  classLinks: ClassLinksStore;
  familySession: SessionStore;
  profiles: ProfilesStore;
}

export interface SyncStore extends ReadonlyStore<SyncState> {
  /** Uploads every queue, then downloads. Rejects when a step fails or no session is active. */
  runSync(): Promise<void>;
  /** Starts a run in the background if a session is active. A failure shows in the state only. */
  requestSync(): void;
  /** Runs `operation` while no sync runs. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
}

async function syncFamily({ classLinks, familySession, profiles }: SyncedStores): Promise<void> {
  const { sendRequest } = familySession;
  const { status, account } = familySession.getState();
  const familyId = account?.familyId;
  if (status !== 'active' || !familyId) throw new ApiError('unauthorized');

  // Unlinks go first, so that a former teacher receives no further result.
  await uploadUnlinks(sendRequest, classLinks);
  await syncProfiles(sendRequest, profiles, familyId);
  const practiceStores = profiles
    .getState()
    .profiles.filter((profile) => profile.familyId === familyId)
    .map(({ id }) => ({ profileId: id, store: profiles.getPracticeStore(id) }));
  for (const { store } of practiceStores) await uploadQueuedAttempts(sendRequest, store);
  for (const { store, profileId } of practiceStores)
    await downloadAttempts(sendRequest, store, profileId);
  await downloadClassLinks(sendRequest, classLinks);
}

export function createSyncStore({ getCurrentTime }: Services, stores: SyncedStores): SyncStore {
  const { setState, ...store } = createStore<SyncState>(() => ({
    isSyncing: false,
    failureCount: 0,
    syncedAt: null,
  }));
  const mutex = new Mutex();
  let waitingRun: Promise<void> | null = null;

  /** Calls during a run share one further run, which sees their changes. */
  function runSync(): Promise<void> {
    setState({ isSyncing: true });
    waitingRun ??= mutex.runExclusive(async () => {
      waitingRun = null;
      try {
        await syncFamily(stores);
        setState({ failureCount: 0, syncedAt: getCurrentTime().toISOString() });
      } catch (error) {
        setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
        throw error;
      } finally {
        setState({ isSyncing: waitingRun !== null });
      }
    });
    return waitingRun;
  }

  return {
    ...store,
    runSync,
    requestSync() {
      if (stores.familySession.getState().status === 'active') runSync().catch(() => undefined);
    },
    runExclusive: (operation) => mutex.runExclusive(operation),
  };
}
