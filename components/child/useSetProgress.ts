import { useStore } from 'zustand';

import type { Difficulty } from '@/domain/subjects';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useStores } from '@/hooks/useStores';
import { listResumableSets } from '@/stores/practice/openSet';

interface SetFilter {
  topicId: string;
  assignmentId?: string;
  difficulty?: Difficulty;
}

/** Counts the finished exercises of the set that the player would resume; 0 without such a set. */
export function useSetProgress({ topicId, assignmentId, difficulty }: SetFilter): number {
  const practiceStore = useStores().profiles.getPracticeStore(useChildProfile().id);
  return useStore(practiceStore, ({ sets }) => {
    const resumableSet = listResumableSets(sets, topicId, assignmentId ?? null).find(
      (set) => difficulty === undefined || set.difficulty === difficulty,
    );
    return resumableSet?.attempts.length ?? 0;
  });
}
