import fc from 'fast-check';

import {
  createAdultQuestion,
  getAccessDeadline,
  getRemainingLockSeconds,
  hasAdultAccess,
  NO_LOCKOUT,
  recordFailure,
} from './adultCheck';
import { createRandom } from './random';

const NOW = new Date('2027-01-11T10:00:00Z');
const questions = fc.string().map((seed) => createAdultQuestion(createRandom(seed)));

function checkQuestions(assertQuestion) {
  fc.assert(fc.property(questions, assertQuestion), { seed: 1, numRuns: 300 });
}

test('states the result of its question', () => {
  checkQuestions(({ left, operator, right, result }) => {
    expect(result).toBe(operator === 'plus' ? left + right : left - right);
  });
});

test('uses two-digit numbers only', () => {
  checkQuestions(({ left, right, result }) => {
    expect(`${left} ${right} ${result}`).toMatch(/^\d\d \d\d \d\d$/);
  });
});

test('always needs regrouping', () => {
  checkQuestions(({ left, operator, right }) => {
    expect(operator === 'plus' ? (left % 10) + (right % 10) > 10 : left % 10 < right % 10).toBe(
      true,
    );
  });
});

test('does not lock after the second failure', () => {
  const lockout = recordFailure(recordFailure(NO_LOCKOUT, NOW), NOW);
  expect(getRemainingLockSeconds(lockout, NOW)).toBe(0);
});

test.each([
  ['2027-01-11T10:00:00Z', 60],
  ['2027-01-11T10:00:59.500Z', 1],
  ['2027-01-11T10:01:00Z', 0],
  ['2020-01-01T00:00:00Z', 0],
])('after a third failure at 10:00, the lock at %s lasts %i more seconds', (time, seconds) => {
  const lockout = recordFailure({ failCount: 2, lockedUntil: null }, NOW);
  expect(getRemainingLockSeconds(lockout, new Date(time))).toBe(seconds);
});

test.each([
  ['2027-01-11T10:09:59Z', true],
  ['2027-01-11T10:10:00Z', false],
  ['2027-01-11T09:00:00Z', false],
])('after passing at 10:00, access at %s is %s', (time, hasAccess) => {
  expect(hasAdultAccess(getAccessDeadline(NOW), new Date(time))).toBe(hasAccess);
});
