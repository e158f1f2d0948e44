import { useAssignedTopicDownloads } from '@/hooks/useAssignedTopicDownloads';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { usePlanRefresh } from '@/hooks/usePlanRefresh';

/** Work that runs on every screen once the stores are loaded. */
export function BackgroundTasks(): null {
  useBackgroundSync();
  usePlanRefresh();
  useAssignedTopicDownloads();
  return null;
}
