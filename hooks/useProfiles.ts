import { useStore } from 'zustand';

import type { ChildProfile } from '@/domain/profile';

import { useStores } from './useStores';

export function useProfiles(): ChildProfile[] {
  return useStore(useStores().profiles, (state) => state.profiles);
}
