import dayjs from 'dayjs';
import { z } from 'zod';

import type { Random } from './random';

const MAX_FAIL_COUNT = 3;
const LOCK_SECONDS = 60;
const ADULT_ACCESS_MINUTES = 10;

export const adultLockoutSchema = z.object({
  failCount: z.int().nonnegative(),
  lockedUntil: z.string().nullable(),
});
export type AdultLockout = z.infer<typeof adultLockoutSchema>;

export const NO_LOCKOUT: AdultLockout = { failCount: 0, lockedUntil: null };

interface AdultQuestion {
  left: number;
  operator: 'plus' | 'minus';
  right: number;
  result: number;
}

/** Creates a sum or difference of two-digit numbers that needs regrouping. */
export function createAdultQuestion(random: Random): AdultQuestion {
  const firstOnes = random.nextInteger(3, 9);
  const first = 10 * random.nextInteger(2, 5) + firstOnes;
  const second = 10 * random.nextInteger(1, 3) + random.nextInteger(11 - firstOnes, 9);
  const sum = first + second;
  return random.pickItem<AdultQuestion>([
    { left: first, operator: 'plus', right: second, result: sum },
    { left: sum, operator: 'minus', right: second, result: first },
  ]);
}

export function recordFailure(lockout: AdultLockout, now: Date): AdultLockout {
  const failCount = lockout.failCount + 1;
  if (failCount < MAX_FAIL_COUNT) return { failCount, lockedUntil: null };
  return { failCount: 0, lockedUntil: dayjs(now).add(LOCK_SECONDS, 'second').toISOString() };
}

/** A deadline more than `maxSeconds` ahead means that the clock was set back; it counts as over. */
function getRemainingSeconds(deadline: string | null, maxSeconds: number, now: Date): number {
  if (deadline === null) return 0;
  const seconds = Math.ceil(dayjs(deadline).diff(now, 'second', true));
  return seconds > 0 && seconds <= maxSeconds ? seconds : 0;
}

export function getRemainingLockSeconds(lockout: AdultLockout, now: Date): number {
  return getRemainingSeconds(lockout.lockedUntil, LOCK_SECONDS, now);
}

export function getAccessDeadline(now: Date): string {
  return dayjs(now).add(ADULT_ACCESS_MINUTES, 'minute').toISOString();
}

export function hasAdultAccess(passedUntil: string | null, now: Date): boolean {
  return getRemainingSeconds(passedUntil, ADULT_ACCESS_MINUTES * 60, now) > 0;
}
