import { useStore } from 'zustand';

import { getActiveTier } from '@/domain/entitlement';
import type { Tier } from '@/domain/subjects';

import { useClockValue } from './useClockValue';
import { useStores } from './useStores';

export function useTier(): Tier {
  const entitlement = useStore(useStores().entitlement);
  return useClockValue((now) => getActiveTier(entitlement, now));
}
