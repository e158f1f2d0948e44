/** Plays the output of `npm run content:build` with the app's own rules. */
import { readdirSync, readFileSync } from 'node:fs';

import { createKeyResponse } from '@/domain/answers/createKeyResponse';
import { evaluateResponse } from '@/domain/answers/evaluateResponse';
import { shuffleExercise } from '@/domain/answers/shuffleExercise';
import { packSchema } from '@/domain/content/pack';
import { EMPTY_PROGRESS } from '@/domain/progress/progress';
import {
  advanceSet,
  applySetEvent,
  getCurrentExerciseId,
  getSetStars,
} from '@/domain/sets/exerciseSet';
import { getRoutedExercise } from '@/domain/sets/selectExercises';
import { DIFFICULTIES } from '@/domain/subjects';
import { openSet } from '@/stores/practice/openSet';
import { createTestId } from '@/test/factories';

import demoAssignments from '../../dev/server/demo_assignments.json';

const NOW = new Date('2027-01-11T10:00:00Z');
const packIds = readdirSync('content/dist');
const fullPacks = packIds
  .filter((packId) => packId.endsWith('-full'))
  .map((packId) =>
    packSchema.parse(JSON.parse(readFileSync(`content/dist/${packId}/pack.json`, 'utf8'))),
  );
const topicCases = fullPacks.flatMap(({ topics, exercises }) =>
  topics.map(({ id }) => [id, exercises.filter(({ topicId }) => topicId === id)]),
);

/** Gives `wrongAnswerCount` wrong answers to each exercise, then enters the key of what is shown. */
function playSet(topicId, exercises, difficulty, wrongAnswerCount) {
  let set = openSet(
    { profileId: 'profile-1', topicId, difficulty, assignmentId: null },
    { exercises, getAudioSource: (uri) => ({ uri }) },
    { sets: [], progress: EMPTY_PROGRESS },
    { createId: createTestId, getCurrentTime: () => NOW },
  );
  for (let index = 0; index < 5; index += 1) {
    const routedExercise = getRoutedExercise(exercises, getCurrentExerciseId(set));
    for (let count = 0; count < wrongAnswerCount; count += 1)
      set = applySetEvent(set, 'incorrect', routedExercise, NOW);
    const task = shuffleExercise(
      set.flow.usedAltRoute ? routedExercise.altRoute : routedExercise.exercise,
      set.attemptId,
    );
    set = applySetEvent(set, evaluateResponse(task, createKeyResponse(task)), routedExercise, NOW);
    set = advanceSet(set, createTestId());
  }
  return getSetStars(set);
}

test('builds 64 packs with 240 topics', () => {
  expect([packIds.length, topicCases.length]).toEqual([64, 240]);
});

test("holds every exercise of the demo class's results", () => {
  const exerciseIds = new Set(fullPacks.flatMap(({ exercises }) => exercises.map(({ id }) => id)));
  const demoIds = demoAssignments.flatMap((demo) =>
    demo.exercise_slugs.map((slug) => `${demo.topic_id}.${slug}`),
  );
  expect(demoIds.filter((id) => !exerciseIds.has(id))).toEqual([]);
});

describe.each(topicCases)('%s', (topicId, exercises) => {
  test('completes a set with 15 stars in each difficulty', () => {
    expect(DIFFICULTIES.map((difficulty) => playSet(topicId, exercises, difficulty, 0))).toEqual([
      15, 15, 15,
    ]);
  });

  test('completes a set by alternative routes in each difficulty', () => {
    expect(DIFFICULTIES.map((difficulty) => playSet(topicId, exercises, difficulty, 2))).toEqual([
      5, 5, 5,
    ]);
  });
});
