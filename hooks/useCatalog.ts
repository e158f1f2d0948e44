import { useStore } from 'zustand';

import type { Catalog } from '@/domain/content/pack';

import { useStores } from './useStores';

export function useCatalog(): Catalog {
  return useStore(useStores().content);
}
