import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useLiveUpdates } from './useLiveUpdates';
import { useStores } from './useStores';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;
/** Limits how long a lost server event goes unnoticed. */
const FULL_SYNC_INTERVAL_MS = 15 * 60_000;

/** Syncs on start, reconnect, foreground, server events and a timer, and retries with backoff. */
export function useBackgroundSync(): void {
  const { familySession, sync } = useStores();
  const failureCount = useStore(sync, (state) => state.failureCount);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSync = isOnline && isForeground;
  useLiveUpdates(familySession, sync.handleChange, sync.setSocketConnected);

  useEffect(() => {
    if (!canSync) return undefined;
    sync.requestSync();
    const interval = setInterval(sync.requestSync, FULL_SYNC_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [canSync, sync]);

  useEffect(() => {
    if (!canSync || failureCount === 0) return undefined;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timeout = setTimeout(sync.requestSync, delayMs);
    return () => clearTimeout(timeout);
  }, [canSync, failureCount, sync]);
}
