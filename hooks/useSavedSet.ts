import { useState } from 'react';

import { type ExerciseSet, isSetFinished } from '@/domain/sets/exerciseSet';

import { useStores } from './useStores';

type SaveState = { status: 'idle' | 'saving' } | { status: 'failed'; unsavedSet: ExerciseSet };

interface SavedSet {
  /** The last state that was saved. */
  set: ExerciseSet;
  saveStatus: SaveState['status'];
  saveSet: (set: ExerciseSet) => Promise<void>;
  retrySave: () => void;
  cancelSave: () => void;
}

export function useSavedSet(initialSet: ExerciseSet): SavedSet {
  const { profiles, sync } = useStores();
  const [set, setSet] = useState(initialSet);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });

  async function saveSet(requestedSet: ExerciseSet): Promise<void> {
    const practice = profiles.getPracticeStore(set.profileId);
    // A save can fail after it has committed its attempt. That attempt is immutable, so it wins.
    const committedSet = practice
      .getState()
      .sets.find(({ id, attempts }) => id === set.id && attempts.length > set.attempts.length);
    const nextSet = committedSet ?? requestedSet;

    setSaveState({ status: 'saving' });
    try {
      await practice.saveSet(nextSet);
    } catch {
      setSaveState({ status: 'failed', unsavedSet: nextSet });
      return;
    }
    setSet(nextSet);
    setSaveState({ status: 'idle' });
    if (isSetFinished(nextSet)) sync.requestUpload();
  }

  return {
    set,
    saveStatus: saveState.status,
    saveSet,
    retrySave() {
      if (saveState.status === 'failed') void saveSet(saveState.unsavedSet);
    },
    cancelSave: () => setSaveState({ status: 'idle' }),
  };
}
