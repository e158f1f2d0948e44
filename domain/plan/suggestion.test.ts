import { createAttempt, createProgress, createSetAttempts, createTopic } from '@/test/factories';

import { findSuggestion } from './suggestion';

const PLUS = createTopic({ id: 'mathematics-2-plus' });
const NOUNS = createTopic({ id: 'german-2-nomen' });
const LOCKED = createTopic({ id: 'german-2-verben', tier: 'full' });

function suggestAfter(attemptLists, defaultDifficulty = 1) {
  const input = {
    today: '2027-01-11',
    grade: 2,
    topics: [PLUS, NOUNS, LOCKED],
    playableTopicIds: new Set([PLUS.id, NOUNS.id]),
    progress: createProgress(...attemptLists),
    classLinks: [],
  };
  return findSuggestion(input, defaultDifficulty);
}

/** Finishes both playable topics, NOUNS first. */
function createFinishedSets(correctCount) {
  return [
    createSetAttempts({ topicId: NOUNS.id, localDate: '2027-01-08', correctCount }),
    createSetAttempts({ topicId: PLUS.id, localDate: '2027-01-10' }),
  ];
}

test('suggests a new topic while there is one', () => {
  expect(suggestAfter([createSetAttempts()])).toEqual({ source: 'new', topic: NOUNS });
});

test('keeps suggesting a new topic whose set was left unfinished', () => {
  expect(suggestAfter([[createAttempt()]])).toEqual({ source: 'new', topic: PLUS });
});

test('suggests the least recent topic once only locked topics are new', () => {
  expect(suggestAfter(createFinishedSets(3))).toEqual({ source: 'practice', topic: NOUNS });
});

test('raises the difficulty from a mastery of 80', () => {
  expect(suggestAfter(createFinishedSets(4))).toMatchObject({ source: 'challenge', difficulty: 2 });
});

test('does not raise the highest difficulty', () => {
  expect(suggestAfter(createFinishedSets(5), 3)).toEqual({ source: 'practice', topic: NOUNS });
});

test('suggests nothing when every topic was finished today', () => {
  const sets = [PLUS, NOUNS].map(({ id }) =>
    createSetAttempts({ topicId: id, localDate: '2027-01-11' }),
  );
  expect(suggestAfter(sets)).toBeUndefined();
});
