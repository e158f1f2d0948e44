import { z } from 'zod';

import { type Attempt, getEarnedStars, getMasteryScore, SET_SIZE } from './attempt';
import { applyFinishedSet, reviewStateSchema } from './review';

const MASTERY_WINDOW = 10;

export const topicProgressSchema = reviewStateSchema.extend({
  stars: z.int(),
  /** Mastery scores of the last 10 attempts, oldest first. */
  recentScores: z.array(z.number()),
  lastAttempt: z.object({ at: z.string(), id: z.string() }).nullable(),
  /** The day on which a set was last finished. */
  lastFinishedDate: z.string().nullable(),
  /** Least recently practised first. */
  practicedExerciseIds: z.array(z.string()),
  /** Exercises whose latest attempt needed help or stayed unsolved. */
  helpedExerciseIds: z.array(z.string()),
  /** The `correct` flags so far of each set with fewer than 5 attempts, by set id. */
  unfinishedSets: z.record(z.string(), z.array(z.boolean())),
  completedAssignmentIds: z.array(z.string()),
});
export type TopicProgress = z.infer<typeof topicProgressSchema>;

export const EMPTY_TOPIC_PROGRESS: TopicProgress = {
  stars: 0,
  recentScores: [],
  reviewStage: 0,
  reviewedDate: null,
  lastAttempt: null,
  lastFinishedDate: null,
  practicedExerciseIds: [],
  helpedExerciseIds: [],
  unfinishedSets: {},
  completedAssignmentIds: [],
};

/** Returns 0 to 100. */
export function getMastery({ recentScores }: TopicProgress): number {
  if (recentScores.length === 0) return 0;
  const scoreSum = recentScores.reduce((sum, score) => sum + score, 0);
  return Math.round((100 * scoreSum) / recentScores.length);
}

function applyExerciseResult(progress: TopicProgress, attempt: Attempt): TopicProgress {
  const { exerciseId } = attempt;
  const score = getMasteryScore(attempt);
  const otherHelpedIds = progress.helpedExerciseIds.filter((id) => id !== exerciseId);
  return {
    ...progress,
    stars: progress.stars + getEarnedStars(attempt),
    recentScores: [...progress.recentScores, score].slice(-MASTERY_WINDOW),
    lastAttempt: { at: attempt.at, id: attempt.id },
    practicedExerciseIds: [
      ...progress.practicedExerciseIds.filter((id) => id !== exerciseId),
      exerciseId,
    ],
    helpedExerciseIds: score < 1 ? [...otherHelpedIds, exerciseId] : otherHelpedIds,
  };
}

function applySetResult(progress: TopicProgress, attempt: Attempt): TopicProgress {
  const { setId, assignmentId, isReview, localDate } = attempt;
  const { [setId]: earlierResults = [], ...otherSets } = progress.unfinishedSets;
  const results = [...earlierResults, attempt.correct];
  if (results.length < SET_SIZE) {
    return { ...progress, unfinishedSets: { ...otherSets, [setId]: results } };
  }
  const correctCount = results.filter(Boolean).length;
  return {
    ...progress,
    ...applyFinishedSet(progress, { isReview, correctCount, localDate }),
    lastFinishedDate: localDate,
    unfinishedSets: otherSets,
    completedAssignmentIds: progress.completedAssignmentIds.concat(assignmentId ?? []),
  };
}

/** `attempt` must come after `progress.lastAttempt` in `(at, id)` order. */
export function applyTopicAttempt(progress: TopicProgress, attempt: Attempt): TopicProgress {
  return applySetResult(applyExerciseResult(progress, attempt), attempt);
}
