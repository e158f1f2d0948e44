import { createSetAttempts, TOPIC_ID } from '@/test/factories';

import { INITIAL_FLOW } from './exerciseFlow';
import { findRecentDifficulty, findResumableSet } from './storedSets';

function createStoredSet({ attemptCount = 2, ...overrides } = {}) {
  return {
    topicId: TOPIC_ID,
    assignmentId: null,
    difficulty: 1,
    flow: INITIAL_FLOW,
    attempts: createSetAttempts().slice(0, attemptCount),
    ...overrides,
  };
}

describe('findResumableSet', () => {
  test('finds the most recent set of any difficulty', () => {
    const sets = [createStoredSet({ difficulty: 3 }), createStoredSet({ difficulty: 1 })];
    expect(findResumableSet(sets, { topicId: TOPIC_ID }).difficulty).toBe(3);
  });

  test.each([
    ['a set that is not started', { attemptCount: 0 }],
    ['a finished set', { attemptCount: 5 }],
    ['another topic', { topicId: 'german-2-nomen' }],
    ['another difficulty', { difficulty: 2 }],
    ['an assignment', { assignmentId: 'assignment-1' }],
  ])('skips %s', (_description, overrides) => {
    const sets = [createStoredSet(overrides)];
    expect(findResumableSet(sets, { topicId: TOPIC_ID, difficulty: 1 })).toBeUndefined();
  });
});

describe('findRecentDifficulty', () => {
  test('includes a finished set', () => {
    const sets = [createStoredSet({ attemptCount: 5, difficulty: 3 })];
    expect(findRecentDifficulty(sets, [TOPIC_ID])).toBe(3);
  });

  test('skips an assignment', () => {
    const sets = [createStoredSet({ assignmentId: 'assignment-1' })];
    expect(findRecentDifficulty(sets, [TOPIC_ID])).toBeUndefined();
  });
});
