import { z } from 'zod';

import { addDays, type LocalDate } from '../dates';

const REVIEW_INTERVAL_DAYS = [1, 3, 7, 16, 35];
const MAX_REVIEW_STAGE = REVIEW_INTERVAL_DAYS.length;
const PASSING_CORRECT_COUNT = 4;

export const reviewStateSchema = z.object({
  /** 0 until the first set is finished, then 1 to 5. */
  reviewStage: z.int(),
  /** The day of the set that last set `reviewStage`. */
  reviewedDate: z.string().nullable(),
});
type ReviewState = z.infer<typeof reviewStateSchema>;

interface FinishedSet {
  isReview: boolean;
  correctCount: number;
  localDate: LocalDate;
}

export function applyFinishedSet(
  { reviewStage, reviewedDate }: ReviewState,
  set: FinishedSet,
): ReviewState {
  if (reviewStage === 0) return { reviewStage: 1, reviewedDate: set.localDate };
  if (!set.isReview || set.localDate === reviewedDate) return { reviewStage, reviewedDate };
  const nextStage =
    set.correctCount >= PASSING_CORRECT_COUNT
      ? Math.min(reviewStage + 1, MAX_REVIEW_STAGE)
      : Math.max(reviewStage - 1, 1);
  return { reviewStage: nextStage, reviewedDate: set.localDate };
}

/** The review is due from local midnight of the returned day. */
export function getNextReviewDate({ reviewStage, reviewedDate }: ReviewState): LocalDate | null {
  const intervalDays = REVIEW_INTERVAL_DAYS[reviewStage - 1];
  return reviewedDate && intervalDays ? addDays(reviewedDate, intervalDays) : null;
}

export function isReviewDue(state: ReviewState, today: LocalDate): boolean {
  const nextReviewDate = getNextReviewDate(state);
  if (nextReviewDate === null || state.reviewedDate === null) return false;
  // No time zone is more than a day ahead. A later date comes from a wrong device clock and
  // would postpone the review by as long as the clock was off.
  const isFutureDated = state.reviewedDate > today && state.reviewedDate > addDays(today, 1);
  return nextReviewDate <= today || isFutureDated;
}
