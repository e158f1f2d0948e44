import { useStore } from 'zustand';

import type { ActivePackVersions } from '@/domain/content/topicAccess';

import { useStores } from './useStores';

export function useActivePackVersions(): ActivePackVersions {
  return useStore(useStores().activePacks);
}
