import fc from 'fast-check';

import { createAttempt, createProgress, createSetAttempts, TOPIC_ID } from '@/test/factories';

import {
  applyAttempts,
  EMPTY_PROGRESS,
  findOutOfOrderTopicIds,
  getTopicProgress,
  getTotalStars,
} from './progress';
import { getMastery } from './topicProgress';

function reduceTopic(...attemptLists) {
  return getTopicProgress(createProgress(...attemptLists), TOPIC_ID);
}

test('averages the mastery of fewer than 10 attempts', () => {
  const topic = reduceTopic(createAttempt(), createAttempt({ helpStepsUsed: 1 }));
  expect(getMastery(topic)).toBe(75);
});

test('drops attempts before the last 10 from the mastery', () => {
  const topic = reduceTopic(
    createSetAttempts({ correctCount: 0 }),
    createSetAttempts(),
    createSetAttempts({ usedAltRoute: true }),
  );
  expect(getMastery(topic)).toBe(75);
});

test('stays at stage 0 after 4 attempts of a set', () => {
  expect(reduceTopic(createSetAttempts().slice(0, 4)).reviewStage).toBe(0);
});

test('enters stage 1 with the first finished set, whatever its score', () => {
  expect(reduceTopic(createSetAttempts({ correctCount: 0 })).reviewStage).toBe(1);
});

test('completes an assignment with a finished set, whatever its score', () => {
  const topic = reduceTopic(createSetAttempts({ correctCount: 0, assignmentId: 'homework' }));
  expect(topic.completedAssignmentIds).toEqual(['homework']);
});

const attemptsInAnyOrder = fc
  .array(
    fc.record({
      topicId: fc.constantFrom(TOPIC_ID, 'german-2-nomen'),
      localDate: fc.constantFrom('2027-01-04', '2027-01-05', '2027-01-09', '2027-02-01'),
      correctCount: fc.nat(5),
      helpStepsUsed: fc.nat(2),
      isReview: fc.boolean(),
    }),
    { maxLength: 8 },
  )
  .map((sets) => sets.flatMap((fields) => createSetAttempts(fields)))
  .chain((attempts) => fc.shuffledSubarray(attempts, { minLength: attempts.length }));

/** Returns the progress after each arrival. */
function applyOneByOne(attempts) {
  let progress = EMPTY_PROGRESS;
  return attempts.map((attempt, index) => {
    const staleTopicIds = findOutOfOrderTopicIds(progress, [attempt]);
    const replayed = attempts.slice(0, index).filter(({ topicId }) => staleTopicIds.has(topicId));
    progress = applyAttempts(progress, [attempt], replayed);
    return progress;
  });
}

test('derives the same progress for any order of arrival', () => {
  const property = fc.property(attemptsInAnyOrder, (attempts) => {
    expect(applyOneByOne(attempts).at(-1) ?? EMPTY_PROGRESS).toEqual(createProgress(attempts));
  });
  fc.assert(property, { seed: 1 });
});

test('never decreases the stars', () => {
  const property = fc.property(attemptsInAnyOrder, (attempts) => {
    const totals = applyOneByOne(attempts).map(getTotalStars);
    expect(totals).toEqual([...totals].sort((first, second) => first - second));
  });
  fc.assert(property, { seed: 2 });
});
