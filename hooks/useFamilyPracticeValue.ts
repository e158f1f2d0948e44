import { useSyncExternalStore } from 'react';

import type { PracticeState } from '@/stores/practice/practiceStore';

import { useProfiles } from './useProfiles';
import { useStores } from './useStores';

/** Derives a number from the practice data of all profiles. */
export function useFamilyPracticeValue(selectValue: (states: PracticeState[]) => number): number {
  const stores = useStores();
  const practiceStores = useProfiles().map(({ id }) => stores.profiles.getPracticeStore(id));

  function subscribe(onChange: () => void): () => void {
    const unsubscribers = practiceStores.map((store) => store.subscribe(onChange));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return useSyncExternalStore(subscribe, () =>
    selectValue(practiceStores.map((store) => store.getState())),
  );
}
