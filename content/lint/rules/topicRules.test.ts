import path from 'node:path';

import { range } from 'es-toolkit';

import {
  compileTestExercises,
  compileTestTopic,
  createContentDirectory,
  createExerciseSource,
  createTaskSource,
  lintExercise,
  listRuleMessages,
  matchOneMessage,
} from '@/test/contentFixtures';

import { altRouteExists } from './altRouteExists';
import { altRouteUse } from './altRouteUse';
import { competenceArea } from './competenceArea';
import { duplicateExercise } from './duplicateExercise';
import { playableWithoutSpeech } from './playableWithoutSpeech';
import { prerequisites } from './prerequisites';
import { topicFormats } from './topicFormats';
import { topicSize } from './topicSize';
import { uniqueId } from './uniqueId';

function lintExercises(rule, exerciseFields, topicPath) {
  return listRuleMessages(rule, { topics: [compileTestExercises(exerciseFields, topicPath)] });
}

function repeatPerDifficulty(count, fields = {}) {
  return [1, 2, 3].flatMap((difficulty) => range(count).map(() => ({ difficulty, ...fields })));
}

describe('unique-id', () => {
  test('accepts different ids', () => {
    expect(lintExercises(uniqueId, [{ id: 'igel' }, { id: 'fuchs' }])).toEqual([]);
  });

  test('reports an id that an inline alternative route has', () => {
    expect(lintExercises(uniqueId, [{ id: 'igel' }, { id: 'igel-alt' }])).toEqual(
      matchOneMessage('"igel-alt" occurs twice'),
    );
  });
});

describe('topic-size', () => {
  test('accepts 8 exercises per difficulty', () => {
    expect(lintExercises(topicSize, repeatPerDifficulty(8))).toEqual([]);
  });

  test('does not count alternative routes', () => {
    expect(lintExercises(topicSize, repeatPerDifficulty(8).slice(1))).toEqual([
      'Difficulty 1 has 7 of 8 exercises. Add 1.',
    ]);
  });

  test('requires 20 in mathematics', () => {
    expect(
      lintExercises(topicSize, repeatPerDifficulty(20).slice(1), 'mathematics/1/plus'),
    ).toEqual(matchOneMessage('19 of 20'));
  });
});

describe('topic-formats', () => {
  const exercises = [
    {},
    { format: 'trueFalse', answer: true },
    { format: 'numberInput', answer: 1 },
    { format: 'dragOrder', order: [1, 2, 3] },
  ];

  test('accepts four formats', () => {
    expect(lintExercises(topicFormats, exercises)).toEqual([]);
  });

  test('reports three formats', () => {
    expect(lintExercises(topicFormats, exercises.slice(1))).toEqual(
      matchOneMessage('uses 3 formats'),
    );
  });
});

describe('duplicate-exercise', () => {
  test('accepts the same question about another figure', () => {
    expect(
      lintExercises(duplicateExercise, [
        { figure: '(Igel) @hedgehog' },
        { figure: '(Fuchs) @fox' },
      ]),
    ).toEqual([]);
  });

  test('reports a copy with reordered options', () => {
    expect(
      lintExercises(duplicateExercise, [{ wrong: ['Fuchs', 'Reh'] }, { wrong: ['Reh', 'Fuchs'] }]),
    ).toEqual(matchOneMessage('repeats generalStudies-2-tiere.e1'));
  });

  test('reports the same cards under a reworded prompt', () => {
    const exercises = ['Ordne.', 'Sortiere.'].map((prompt) => ({
      format: 'dragOrder',
      order: [1, 2, 3],
      prompt,
    }));

    expect(lintExercises(duplicateExercise, exercises)).toEqual(matchOneMessage('repeats'));
  });
});

describe('alt-route-exists', () => {
  test('accepts an inline alternative route', () => {
    expect(lintExercise(altRouteExists, {})).toEqual([]);
  });

  test('reports an unknown id', () => {
    expect(lintExercise(altRouteExists, { altRoute: 'fell' })).toEqual(
      matchOneMessage('no entry "fell"'),
    );
  });
});

describe('alt-route-use', () => {
  function lintSharedRoute(userCount) {
    const topic = compileTestTopic({
      exercises: range(userCount).map((index) =>
        createExerciseSource({ id: `e${index}`, altRoute: 'fell' }),
      ),
      altRoutes: [createTaskSource({ id: 'fell', prompt: 'Wer hat kein Fell?' })],
    });
    return listRuleMessages(altRouteUse, { topics: [topic] });
  }

  test('accepts four users', () => {
    expect(lintSharedRoute(4)).toEqual([]);
  });

  test.each([
    [0, 'No exercise uses'],
    [5, '5 exercises share'],
  ])('reports %d users', (userCount, expected) => {
    expect(lintSharedRoute(userCount)).toEqual(matchOneMessage(expected));
  });

  test('reports a route that repeats its exercise', () => {
    expect(lintExercise(altRouteUse, { altRoute: createTaskSource() })).toEqual(
      matchOneMessage('repeats e1'),
    );
  });
});

describe('competence-area', () => {
  test('accepts an area of the subject', () => {
    expect(listRuleMessages(competenceArea, { topics: [compileTestTopic()] })).toEqual([]);
  });

  test('reports an area of another subject', () => {
    expect(
      listRuleMessages(competenceArea, { topics: [compileTestTopic({ competenceArea: 'Lesen' })] }),
    ).toEqual(matchOneMessage('Unknown area "Lesen"'));
  });
});

describe('playable-without-speech', () => {
  test('accepts exercises with tones', () => {
    expect(
      lintExercises(
        playableWithoutSpeech,
        repeatPerDifficulty(5, { listen: { instrument: 'drum', notes: 'x' } }),
      ),
    ).toEqual([]);
  });

  test('reports a free topic whose alternative routes need speech', () => {
    const exercises = repeatPerDifficulty(5, { altRoute: createTaskSource({ listen: 'Igel' }) });

    expect(lintExercises(playableWithoutSpeech, exercises)).toEqual(
      matchOneMessage('before any download'),
    );
  });
});

describe('prerequisites', () => {
  /** Lints art-2-mischen, which depends on `prerequisiteId`, beside one other topic. */
  function lintPrerequisite(prerequisiteId, otherPath, otherPrerequisiteIds = []) {
    const directory = createContentDirectory();
    compileTestTopic({ prerequisites: otherPrerequisiteIds }, otherPath, directory);
    const topic = compileTestTopic({ prerequisites: [prerequisiteId] }, 'art/2/mischen', directory);
    return listRuleMessages(prerequisites, {
      topics: [topic],
      topicsDirectory: path.join(directory, 'topics'),
    });
  }

  test('accepts a topic of a lower grade that is not being linted', () => {
    expect(lintPrerequisite('art-1-farben', 'art/1/farben')).toEqual([]);
  });

  test('reports an unknown topic', () => {
    expect(lintPrerequisite('art-1-muster', 'art/1/farben')).toEqual(
      matchOneMessage('no topic "art-1-muster"'),
    );
  });

  test('reports a topic of a higher grade', () => {
    expect(lintPrerequisite('art-3-farben', 'art/3/farben')).toEqual(
      matchOneMessage('higher grade'),
    );
  });

  test('reports a cycle', () => {
    expect(lintPrerequisite('art-2-farben', 'art/2/farben', ['art-2-mischen'])).toEqual(
      matchOneMessage('cycle'),
    );
  });
});
