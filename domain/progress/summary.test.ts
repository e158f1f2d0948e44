import { createAttempt, createProgress, createSetAttempts, createTopic } from '@/test/factories';

import { getAverageMastery, listTopicsNeedingHelp, listWeekCounts } from './summary';

const topics = [createTopic(), createTopic({ id: 'mathematics-2-minus' })];

test('counts the week of a Sunday from the Monday before it', () => {
  const progress = createProgress(
    createSetAttempts({ localDate: '2027-01-04' }),
    createAttempt({ localDate: '2027-01-10' }),
    createAttempt({ localDate: '2027-01-03' }),
  );
  expect(listWeekCounts(progress, '2027-01-10').map(({ attemptCount }) => attemptCount)).toEqual([
    5, 0, 0, 0, 0, 0, 1,
  ]);
});

test('leaves unpractised topics out of the average mastery', () => {
  expect(getAverageMastery(createProgress(createSetAttempts({ correctCount: 4 })), topics)).toBe(
    80,
  );
});

test('has no average mastery before the first attempt', () => {
  expect(getAverageMastery(createProgress(), topics)).toBeNull();
});

test('lists a topic with a mastery of 40 as needing help', () => {
  expect(
    listTopicsNeedingHelp(createProgress(createSetAttempts({ correctCount: 2 })), topics),
  ).toEqual([topics[0]]);
});

test('does not list a topic as needing help after a single attempt', () => {
  expect(listTopicsNeedingHelp(createProgress(createAttempt({ correct: false })), topics)).toEqual(
    [],
  );
});
