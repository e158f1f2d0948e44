import type { Difficulty } from '../subjects';
import { type ExerciseSet, isSetFinished, isSetStarted } from './exerciseSet';

export interface SetFilter {
  topicId: string;
  /** Without it, only free practice matches. */
  assignmentId?: string | null;
  /** Without it, every difficulty matches. */
  difficulty?: Difficulty;
}

/** Finds the most recent set that is started and unfinished. `sets` lists the most recent first. */
export function findResumableSet(
  sets: ExerciseSet[],
  { topicId, assignmentId = null, difficulty }: SetFilter,
): ExerciseSet | undefined {
  return sets.find(
    (set) =>
      set.topicId === topicId &&
      set.assignmentId === assignmentId &&
      (difficulty === undefined || set.difficulty === difficulty) &&
      isSetStarted(set) &&
      !isSetFinished(set),
  );
}

/** Finds the difficulty of the most recent free practice in one of `topicIds`. */
export function findRecentDifficulty(
  sets: ExerciseSet[],
  topicIds: string[],
): Difficulty | undefined {
  const recentSet = sets.find((set) => set.assignmentId === null && topicIds.includes(set.topicId));
  return recentSet?.difficulty;
}
