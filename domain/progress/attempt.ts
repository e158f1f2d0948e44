import { z } from 'zod';

export const SET_SIZE = 5;

/** The immutable record of one finished exercise. */
export const attemptSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  exerciseId: z.string(),
  topicId: z.string(),
  setId: z.string(),
  setIndex: z.int(),
  assignmentId: z.string().nullable(),
  /** Whether the topic's review was due when the set started. */
  isReview: z.boolean(),
  correct: z.boolean(),
  helpStepsUsed: z.int(),
  usedAltRoute: z.boolean(),
  /** UTC, in the format of `Date.toISOString`, so that strings compare by time. */
  at: z.string(),
  localDate: z.string(),
});

export type Attempt = z.infer<typeof attemptSchema>;
export type AttemptResult = Pick<Attempt, 'correct' | 'helpStepsUsed' | 'usedAltRoute'>;
type AttemptKey = Pick<Attempt, 'at' | 'id'>;

export function getEarnedStars({ correct, helpStepsUsed, usedAltRoute }: AttemptResult): number {
  if (!correct) return 0;
  if (usedAltRoute) return 1;
  return helpStepsUsed > 0 ? 2 : 3;
}

export function getMasteryScore({ correct, helpStepsUsed, usedAltRoute }: AttemptResult): number {
  if (!correct) return 0;
  return usedAltRoute || helpStepsUsed > 0 ? 0.5 : 1;
}

/** Orders by `(at, id)`, by code unit, so that every device gets the same order. */
export function compareAttempts(first: AttemptKey, second: AttemptKey): number {
  if (first.at !== second.at) return first.at < second.at ? -1 : 1;
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}
