import { z } from 'zod';

import { type Attempt, compareAttempts } from './attempt';
import {
  applyTopicAttempt,
  EMPTY_TOPIC_PROGRESS,
  type TopicProgress,
  topicProgressSchema,
} from './topicProgress';

/** The reduction of all attempts of one profile. */
export const progressSchema = z.object({
  topics: z.record(z.string(), topicProgressSchema),
  attemptCountsByDate: z.record(z.string(), z.int()),
});
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = { topics: {}, attemptCountsByDate: {} };

export function getTopicProgress(progress: Progress, topicId: string): TopicProgress {
  return progress.topics[topicId] ?? EMPTY_TOPIC_PROGRESS;
}

export function getTotalStars(progress: Progress): number {
  return Object.values(progress.topics).reduce((sum, topic) => sum + topic.stars, 0);
}

/** Finds the topics in which one of `newAttempts` precedes an attempt that is already applied. */
export function findOutOfOrderTopicIds(progress: Progress, newAttempts: Attempt[]): Set<string> {
  const outOfOrderAttempts = newAttempts.filter((attempt) => {
    const { lastAttempt } = getTopicProgress(progress, attempt.topicId);
    return lastAttempt !== null && compareAttempts(attempt, lastAttempt) < 0;
  });
  return new Set(outOfOrderAttempts.map((attempt) => attempt.topicId));
}

/**
 * Adds `newAttempts` to `progress`.
 *
 * `replayedAttempts` must hold every applied attempt of the topics that `findOutOfOrderTopicIds`
 * reports. Those topics are recomputed, so the result does not depend on the order of arrival.
 */
export function applyAttempts(
  progress: Progress,
  newAttempts: Attempt[],
  replayedAttempts: Attempt[] = [],
): Progress {
  const topics = { ...progress.topics };
  for (const { topicId } of replayedAttempts) topics[topicId] = EMPTY_TOPIC_PROGRESS;
  for (const attempt of [...replayedAttempts, ...newAttempts].sort(compareAttempts)) {
    topics[attempt.topicId] = applyTopicAttempt(
      topics[attempt.topicId] ?? EMPTY_TOPIC_PROGRESS,
      attempt,
    );
  }

  const attemptCountsByDate = { ...progress.attemptCountsByDate };
  for (const { localDate } of newAttempts) {
    attemptCountsByDate[localDate] = (attemptCountsByDate[localDate] ?? 0) + 1;
  }
  return { topics, attemptCountsByDate };
}
