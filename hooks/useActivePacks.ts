import { useStore } from 'zustand';

import type { ActivePacks } from '@/domain/packs/activePacks';

import { useStores } from './useStores';

export function useActivePacks(): ActivePacks {
  return useStore(useStores().activePacks);
}
