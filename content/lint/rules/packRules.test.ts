import {
  compileTestExercises,
  compileTestTopic,
  listRuleMessages,
  matchOneMessage,
} from '@/test/contentFixtures';

import { bothTerms } from './bothTerms';
import { competenceCoverage } from './competenceCoverage';
import { formatShare } from './formatShare';
import { freePackFormats } from './freePackFormats';
import { pictureShare } from './pictureShare';
import { topicOrder } from './topicOrder';
import { trueFalseBalance } from './trueFalseBalance';

function createPack(topics, fields = {}) {
  return { directory: 'art/2', subject: 'art', grade: 2, tier: 'full', topics, ...fields };
}

function lintPack(rule, exerciseFields, packFields) {
  return listRuleMessages(rule, {
    packs: [createPack([compileTestExercises(exerciseFields)], packFields)],
  });
}

const NUMBER_INPUT = { format: 'numberInput', answer: 1 };
const createStatement = (answer) => ({ format: 'trueFalse', answer });

describe('topic-order', () => {
  const lintOrders = (orders) =>
    listRuleMessages(topicOrder, {
      packs: [createPack(orders.map((order) => compileTestTopic({ order })))],
    });

  test('accepts five consecutive art topics', () => {
    expect(lintOrders([1, 2, 3, 4, 5])).toEqual([]);
  });

  test.each([[[]], [[1, 2, 3, 4]], [[1, 2, 2, 4, 5]]])('reports the orders %j', (orders) => {
    expect(lintOrders(orders)).toEqual(matchOneMessage('ordered 1 to 5'));
  });
});

describe('competence-coverage', () => {
  const createGradePack = (grade, competenceArea) =>
    createPack([compileTestTopic({ competenceArea })], { grade });

  test('skips a band of which only one grade is linted', () => {
    expect(
      listRuleMessages(competenceCoverage, { packs: [createGradePack(1, 'Gestalten')] }),
    ).toEqual([]);
  });

  test('reports only the area that neither grade of a band covers', () => {
    const packs = [
      createGradePack(1, 'Gestalten'),
      createGradePack(2, 'Wahrnehmen'),
      createGradePack(3, 'Reflektieren'),
    ];

    expect(listRuleMessages(competenceCoverage, { packs })).toEqual(
      matchOneMessage('grades 1 and 2 covers "Reflektieren"'),
    );
  });
});

describe('free-pack-formats', () => {
  test('lists the formats that a free pack lacks', () => {
    expect(lintPack(freePackFormats, [{}, NUMBER_INPUT], { tier: 'free' })).toEqual(
      matchOneMessage(
        ': multipleChoice, listenAndChoose, trueFalse, clozeSelect, dragOrder, matchPairs, sorting, tapImage, sequenceRhythm.',
      ),
    );
  });
});

describe('format-share', () => {
  const exercises = [NUMBER_INPUT, NUMBER_INPUT, createStatement(true), {}];

  test('accepts 50% number input in mathematics', () => {
    expect(lintPack(formatShare, exercises, { subject: 'mathematics' })).toEqual([]);
  });

  test('reports the same share in another subject', () => {
    expect(lintPack(formatShare, exercises)).toEqual(
      matchOneMessage('2 of 4 exercises are numberInput'),
    );
  });
});

describe('true-false-balance', () => {
  test('accepts 3 true and 2 false statements', () => {
    expect(
      lintPack(trueFalseBalance, [true, true, true, false, false].map(createStatement)),
    ).toEqual([]);
  });

  test('reports 4 true statements and 1 false one', () => {
    expect(
      lintPack(trueFalseBalance, [true, true, true, true, false].map(createStatement)),
    ).toEqual(matchOneMessage('4 statements are true'));
  });
});

describe('picture-share', () => {
  const exercises = [{ figure: '(Igel) @hedgehog' }, { correct: 'Igel @hedgehog' }, {}, {}];

  test('accepts 50% in grade 3', () => {
    expect(lintPack(pictureShare, exercises, { grade: 3 })).toEqual([]);
  });

  test('reports 50% in grade 2', () => {
    expect(lintPack(pictureShare, exercises)).toEqual(
      matchOneMessage('Illustrate 1 more to reach 70%'),
    );
  });
});

describe('both-terms', () => {
  test('accepts a term beside its synonym', () => {
    expect(
      lintPack(bothTerms, [{ prompt: 'Finde das Nomen (Substantiv).' }], { subject: 'german' }),
    ).toEqual([]);
  });

  test('reports a term without its synonym', () => {
    expect(lintPack(bothTerms, [{ prompt: 'Finde das Nomen.' }], { subject: 'german' })).toEqual(
      matchOneMessage('"Substantiv" for "Nomen"'),
    );
  });
});
