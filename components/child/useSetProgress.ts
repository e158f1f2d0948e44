import { useStore } from 'zustand';

import { findResumableSet, type SetFilter } from '@/domain/sets/storedSets';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useStores } from '@/hooks/useStores';

/** Counts the finished exercises of the set that the player would resume; 0 without such a set. */
export function useSetProgress(filter: SetFilter): number {
  const practiceStore = useStores().profiles.getPracticeStore(useChildProfile().id);
  return useStore(
    practiceStore,
    ({ sets }) => findResumableSet(sets, filter)?.attempts.length ?? 0,
  );
}
