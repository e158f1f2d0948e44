import { useStore } from 'zustand';

import type { Progress } from '@/domain/progress/progress';

import { useStores } from './useStores';

export function useProgress(profileId: string): Progress {
  return useStore(useStores().profiles.getPracticeStore(profileId), (state) => state.progress);
}
