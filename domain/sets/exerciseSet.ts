import { z } from 'zod';

import { formatLocalDate } from '../dates';
import { type Attempt, attemptSchema, getEarnedStars, SET_SIZE } from '../progress/attempt';
import { difficultySchema } from '../subjects';
import {
  applyFlowEvent,
  exerciseFlowSchema,
  type FlowEvent,
  getAttemptResult,
  INITIAL_FLOW,
  isFlowFinished,
  type RoutedExercise,
} from './exerciseFlow';

/** Everything needed to resume a set at the same exercise and help step. */
export const exerciseSetSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  topicId: z.string(),
  difficulty: difficultySchema,
  assignmentId: z.string().nullable(),
  isReview: z.boolean(),
  exerciseIds: z.array(z.string()).length(SET_SIZE),
  exerciseIndex: z
    .int()
    .min(0)
    .max(SET_SIZE - 1),
  /** The id that the attempt of the current exercise gets. */
  attemptId: z.string(),
  flow: exerciseFlowSchema,
  /** One per finished exercise. */
  attempts: z.array(attemptSchema),
  /** The `at` of the topic's latest attempt when the set was created. */
  previousAttemptAt: z.string().optional(),
});
export type ExerciseSet = z.infer<typeof exerciseSetSchema>;

export function createSet(
  fields: Omit<ExerciseSet, 'exerciseIndex' | 'flow' | 'attempts'>,
): ExerciseSet {
  if (fields.exerciseIds.length !== SET_SIZE) {
    throw new RangeError(
      `Topic "${fields.topicId}" has ${fields.exerciseIds.length} playable exercises; a set needs ${SET_SIZE}`,
    );
  }
  return { ...fields, exerciseIndex: 0, flow: INITIAL_FLOW, attempts: [] };
}

export function getCurrentExerciseId(set: ExerciseSet): string {
  return set.exerciseIds[set.exerciseIndex] as string;
}

export function isSetStarted(set: ExerciseSet): boolean {
  return set.attempts.length > 0 || set.flow.helpStepCount > 0;
}

export function isSetFinished(set: ExerciseSet): boolean {
  return set.attempts.length === SET_SIZE;
}

export function getSetStars(set: ExerciseSet): number {
  return set.attempts.reduce((sum, attempt) => sum + getEarnedStars(attempt), 0);
}

/** Progress is reduced in `at` order, so `at` must ascend even after the clock is set back. */
function getAttemptTime(set: ExerciseSet, now: Date): string {
  const previousAt = set.attempts.at(-1)?.at ?? set.previousAttemptAt;
  if (previousAt === undefined) return now.toISOString();
  return new Date(Math.max(now.getTime(), Date.parse(previousAt) + 1)).toISOString();
}

/** Applies `event` to the current exercise and adds its attempt when the event finishes it. */
export function applySetEvent(
  set: ExerciseSet,
  event: FlowEvent,
  routedExercise: RoutedExercise,
  now: Date,
): ExerciseSet {
  if (isFlowFinished(set.flow)) return set;
  const flow = applyFlowEvent(set.flow, event, routedExercise);
  if (!isFlowFinished(flow)) return { ...set, flow };
  const attempt: Attempt = {
    id: set.attemptId,
    profileId: set.profileId,
    exerciseId: routedExercise.exercise.id,
    topicId: set.topicId,
    setId: set.id,
    setIndex: set.exerciseIndex,
    assignmentId: set.assignmentId,
    isReview: set.isReview,
    ...getAttemptResult(flow),
    at: getAttemptTime(set, now),
    localDate: formatLocalDate(now),
  };
  return { ...set, flow, attempts: [...set.attempts, attempt] };
}

/** Moves from a solution path to the next exercise. Any other state is returned unchanged. */
export function advanceSet(set: ExerciseSet, attemptId: string): ExerciseSet {
  if (!isFlowFinished(set.flow) || isSetFinished(set)) return set;
  return { ...set, exerciseIndex: set.exerciseIndex + 1, attemptId, flow: INITIAL_FLOW };
}

/**
 * Replaces the remaining exercises that are not in `playableIds`, which must hold at least 5 ids.
 * `attemptId` is used when the solution path of a missing exercise is skipped.
 */
export function replaceMissingExercises(
  storedSet: ExerciseSet,
  playableIds: string[],
  attemptId: string,
): ExerciseSet {
  const set = playableIds.includes(getCurrentExerciseId(storedSet))
    ? storedSet
    : { ...advanceSet(storedSet, attemptId), flow: INITIAL_FLOW };
  const unusedIds = playableIds.filter((id) => !set.exerciseIds.includes(id));
  const exerciseIds = set.exerciseIds.map((id, index) =>
    index < set.exerciseIndex || playableIds.includes(id) ? id : (unusedIds.shift() as string),
  );
  return { ...set, exerciseIds };
}
