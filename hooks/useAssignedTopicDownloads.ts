import { useEffect } from 'react';
import { useStore } from 'zustand';

import { downloadAssignedTopics, removeUnassignedTopics } from '@/stores/packs/topicPacks';

import { useActivePacks } from './useActivePacks';
import { useIsOnline } from './useIsOnline';
import { useStores } from './useStores';

/** Keeps the assigned topics on the device. Each sync retries what has failed. */
export function useAssignedTopicDownloads(): void {
  const stores = useStores();
  const links = useStore(stores.classLinks, (state) => state.links);
  const syncedAt = useStore(stores.sync, (state) => state.syncedAt);
  const activePacks = useActivePacks();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) void downloadAssignedTopics(stores);
  }, [activePacks, isOnline, links, stores, syncedAt]);

  useEffect(() => {
    removeUnassignedTopics(stores).catch(() => undefined);
  }, [links, stores]);
}
