import { useStore } from 'zustand';

import { countQueuedChanges } from '@/stores/account/familySignOut';

import { useFamilyPracticeValue } from './useFamilyPracticeValue';
import { useIsOnline } from './useIsOnline';
import { useProfiles } from './useProfiles';
import { useStores } from './useStores';

export type SyncStatus = 'offline' | 'syncing' | 'failed' | 'queued' | 'profileLimit' | 'synced';

/** Meaningful while the family session is active. */
export function useSyncStatus(): { status: SyncStatus; queuedCount: number } {
  const stores = useStores();
  const { isSyncing, failureCount } = useStore(stores.sync);
  const isOnline = useIsOnline();
  const hasLocalProfile = useProfiles().some(({ familyId }) => familyId === null);
  const queuedCount = useFamilyPracticeValue(() => countQueuedChanges(stores));

  function getStatus(): SyncStatus {
    if (!isOnline) return 'offline';
    if (isSyncing) return 'syncing';
    if (failureCount > 0) return 'failed';
    if (queuedCount > 0) return 'queued';
    return hasLocalProfile ? 'profileLimit' : 'synced';
  }

  return { status: getStatus(), queuedCount };
}
