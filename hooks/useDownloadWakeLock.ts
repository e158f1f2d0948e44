import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';

const WAKE_LOCK_TAG = 'downloads';

/** Keeps the screen on during downloads, because locking it suspends the app. */
export function useDownloadWakeLock(): void {
  const isDownloading = useStore(useStores().downloads, (downloads) =>
    Object.values(downloads).some((download) => download && download.state !== 'failed'),
  );

  useEffect(() => {
    if (!isDownloading) return undefined;
    // Both calls reject on Android while the app has no activity.
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
  }, [isDownloading]);
}
