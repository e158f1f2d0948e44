import fc from 'fast-check';

import { createExercise, TOPIC_ID } from '@/test/factories';

import { getMasteryScore } from '../progress/attempt';
import { advanceSet, applySetEvent, createSet, getSetStars } from './exerciseSet';

const NOW = new Date('2027-01-10T23:30:00.000Z');
const routedExercise = {
  exercise: createExercise(),
  altRoute: createExercise({ isAltRoute: true, helpSteps: ['Zähle weiter.'] }),
};

function playEvents(events) {
  const set = createSet({
    id: 'set-1',
    profileId: 'profile-1',
    topicId: TOPIC_ID,
    difficulty: 1,
    assignmentId: null,
    isReview: false,
    exerciseIds: ['a', 'b', 'c', 'd', 'e'],
    attemptId: 'attempt-1',
  });
  return events.reduce((current, event) => applySetEvent(current, event, routedExercise, NOW), set);
}

describe.each([
  ['without help', ['correct'], 3, 1],
  ['after a help step', ['helpRequested', 'correct'], 2, 0.5],
  ['after one wrong answer', ['incorrect', 'correct'], 2, 0.5],
  ['by the alternative route', ['incorrect', 'incorrect', 'correct'], 1, 0.5],
  ['by the explanation', ['incorrect', 'incorrect', 'incorrect', 'incorrect'], 0, 0],
])('an exercise finished %s', (_, events, stars, score) => {
  test(`awards ${stars} stars`, () => {
    expect(getSetStars(playEvents(events))).toBe(stars);
  });

  test(`scores ${score} for the mastery`, () => {
    expect(playEvents(events).attempts.map(getMasteryScore)).toEqual([score]);
  });
});

test('reveals a help step after the first wrong answer', () => {
  expect(playEvents(['incorrect']).flow).toMatchObject({ phase: 'task', helpStepCount: 1 });
});

test('allows a second answer when all help was open before the first', () => {
  expect(playEvents(['helpRequested', 'helpRequested', 'incorrect']).flow).toMatchObject({
    phase: 'task',
    helpStepCount: 2,
  });
});

test('opens the alternative route after the second wrong answer', () => {
  expect(playEvents(['incorrect', 'incorrect']).flow).toMatchObject({
    phase: 'altRoute',
    altRouteHelpStepCount: 0,
  });
});

test("reveals the alternative route's help after a wrong answer in it", () => {
  expect(playEvents(['incorrect', 'incorrect', 'incorrect']).flow).toMatchObject({
    phase: 'altRoute',
    altRouteHelpStepCount: 1,
  });
});

test('dates an attempt by the local calendar', () => {
  expect(playEvents(['correct']).attempts[0].localDate).toBe('2027-01-11');
});

test('advances once for a repeated request', () => {
  expect(advanceSet(advanceSet(playEvents(['correct']), 'attempt-2'), 'attempt-3')).toMatchObject({
    exerciseIndex: 1,
    attemptId: 'attempt-2',
  });
});

test('records exactly one attempt for any events that include a correct answer', () => {
  const events = fc.array(fc.constantFrom('helpRequested', 'correct', 'incorrect'));
  const property = fc.property(events, events, (before, after) => {
    expect(playEvents([...before, 'correct', ...after]).attempts).toHaveLength(1);
  });
  fc.assert(property, { seed: 1 });
});
