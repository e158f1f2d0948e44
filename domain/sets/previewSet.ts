import { uniq } from 'es-toolkit/array/uniq';

import type { Exercise } from '../content/exercise';
import { SET_SIZE } from '../progress/attempt';
import { EMPTY_TOPIC_PROGRESS } from '../progress/topicProgress';
import { createRandom } from '../random';
import type { Difficulty } from '../subjects';
import { createSet, type ExerciseSet } from './exerciseSet';
import { selectExercises } from './selectExercises';

export interface PreviewOptions {
  topicId: string;
  difficulty: Difficulty;
  firstExerciseId?: string;
}

/** Builds the set that a child new to the topic could get. Returns null with too few `candidates`. */
export function createPreviewSet(
  id: string,
  candidates: Exercise[],
  { topicId, difficulty, firstExerciseId }: PreviewOptions,
): ExerciseSet | null {
  if (candidates.length < SET_SIZE) return null;
  const exercises = uniq([
    ...candidates.filter((exercise) => exercise.id === firstExerciseId),
    ...selectExercises(candidates, EMPTY_TOPIC_PROGRESS, createRandom(id)),
  ]);
  return createSet({
    id,
    profileId: 'preview',
    topicId,
    difficulty,
    assignmentId: null,
    isReview: false,
    exerciseIds: exercises.slice(0, SET_SIZE).map((exercise) => exercise.id),
    attemptId: id,
  });
}
