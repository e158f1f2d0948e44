import { useBackgroundSync } from '@/hooks/useBackgroundSync';

/** Work that runs on every screen once the stores are loaded. */
export function BackgroundTasks(): null {
  useBackgroundSync();
  return null;
}
