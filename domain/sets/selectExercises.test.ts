import { createExercise } from '@/test/factories';

import { EMPTY_TOPIC_PROGRESS } from '../progress/topicProgress';
import { createRandom } from '../random';
import { listPlayableExercises, selectExercises } from './selectExercises';

const listIds = (exercises) => exercises.map(({ id }) => id);

test('selects unseen exercises, then helped ones, then the least recent', () => {
  const candidates = [...'abcdefg'].map((id) => createExercise({ id }));
  const progress = {
    ...EMPTY_TOPIC_PROGRESS,
    practicedExerciseIds: [...'fedcba'],
    helpedExerciseIds: ['a'],
  };
  expect(listIds(selectExercises(candidates, progress, createRandom('seed')))).toEqual([
    ...'gafed',
  ]);
});

test('includes rare formats in a set', () => {
  const formats = [...Array(20).fill('numberInput'), 'sorting', 'trueFalse'];
  const candidates = formats.map((format, index) =>
    createExercise({ id: `exercise-${index}`, format }),
  );
  const selected = selectExercises(candidates, EMPTY_TOPIC_PROGRESS, createRandom('seed'));
  expect(new Set(selected.map(({ format }) => format))).toEqual(
    new Set(['numberInput', 'sorting', 'trueFalse']),
  );
});

describe('listPlayableExercises', () => {
  const exercises = [
    createExercise({ id: 'silent' }),
    createExercise({ id: 'harder', difficulty: 2 }),
    createExercise({ id: 'listening', listenAudioFile: 'word.mp3' }),
    createExercise({ id: 'routed', altRouteExerciseId: 'alt' }),
    createExercise({ id: 'alt', isAltRoute: true, listenAudioFile: 'word.mp3' }),
  ];

  test('lists the exercises of one difficulty without alternative routes', () => {
    expect(listIds(listPlayableExercises(exercises, 1, () => true))).toEqual([
      'silent',
      'listening',
      'routed',
    ]);
  });

  test('omits an exercise when it or its alternative route lacks audio', () => {
    expect(listIds(listPlayableExercises(exercises, 1, () => false))).toEqual(['silent']);
  });
});
