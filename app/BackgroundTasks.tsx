import { useAssignedTopicDownloads } from '@/hooks/useAssignedTopicDownloads';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useDownloadWakeLock } from '@/hooks/useDownloadWakeLock';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';

/** Work that runs on every screen once the stores are loaded. */
export function BackgroundTasks(): null {
  useBackgroundSync();
  useEntitlementRefresh();
  useAssignedTopicDownloads();
  useDownloadWakeLock();
  return null;
}
