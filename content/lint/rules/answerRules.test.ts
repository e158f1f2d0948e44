import { lintExercise, matchOneMessage } from '@/test/contentFixtures';

import { answerKey } from './answerKey';
import { distinctOptions } from './distinctOptions';
import { earlyEnglish } from './earlyEnglish';
import { gapCount } from './gapCount';
import { itemCount } from './itemCount';
import { nonReaderAnswers } from './nonReaderAnswers';
import { regionalDistractor } from './regionalDistractor';
import { similarOptions } from './similarOptions';

describe('answer-key', () => {
  test('accepts keys with different distractors', () => {
    expect(
      lintExercise(answerKey, { format: 'multipleChoice', correct: [1, 2], wrong: [3] }),
    ).toEqual([]);
  });

  test.each([
    ['a distractor that equals the key', { wrong: ['**Igel**'] }, 'accepts the distractor "Igel"'],
    [
      'a gap distractor that equals the key',
      {
        format: 'clozeSelect',
        text: '_ _',
        gaps: [
          [1, 2],
          [3, 3],
        ],
      },
      'accepts the distractor "3"',
    ],
    [
      'a key without a pad',
      { format: 'sequenceRhythm', pads: ['A', 'B'], answer: ['A', 'C'] },
      'does not accept the key',
    ],
    [
      'a key with a rounding error',
      { format: 'numberInput', answer: 0.1 + 0.2 },
      'cannot type the key',
    ],
  ])('reports %s', (_, fields, expected) => {
    expect(lintExercise(answerKey, fields)).toEqual(matchOneMessage(expected));
  });
});

describe('distinct-options', () => {
  test('accepts equal cards in an order', () => {
    expect(lintExercise(distinctOptions, { format: 'dragOrder', order: [...'Sonne'] })).toEqual([]);
  });

  test.each([
    [['Fuchs', 'Fuchs'], 'occurs twice'],
    [['(Tier) @fox', '(Tier) @dog'], 'have the value "Tier"'],
    [['(Fuchs) @fox', '(Wolf) @fox'], 'look and sound the same'],
  ])('reports the options %j', (wrong, expected) => {
    expect(lintExercise(distinctOptions, { wrong })).toEqual(matchOneMessage(expected));
  });
});

describe('gap-count', () => {
  test('accepts one gap per list of options', () => {
    expect(
      lintExercise(gapCount, { format: 'clozeSelect', text: 'Hun_', gaps: [['d', 't']] }),
    ).toEqual([]);
  });

  test('reports a cloze text with an extra gap', () => {
    expect(
      lintExercise(gapCount, { format: 'clozeSelect', text: 'Hun__', gaps: [['d', 't']] }),
    ).toEqual(matchOneMessage('text has 2 gaps'));
  });

  test('reports an equation without a gap', () => {
    expect(
      lintExercise(gapCount, { format: 'numberInput', equation: '3 + 4 = ?', answer: 7 }),
    ).toEqual(matchOneMessage('equation has 0 gaps'));
  });
});

describe('item-count', () => {
  test('accepts six options', () => {
    expect(
      lintExercise(itemCount, { format: 'multipleChoice', correct: [1, 2, 3], wrong: [4, 5, 6] }),
    ).toEqual([]);
  });

  test('reports seven options', () => {
    expect(
      lintExercise(itemCount, {
        format: 'multipleChoice',
        correct: [1, 2, 3],
        wrong: [4, 5, 6, 7],
      }),
    ).toEqual(matchOneMessage('7 items'));
  });
});

describe('similar-options', () => {
  test('accepts a key that is one longer word', () => {
    expect(lintExercise(similarOptions, { correct: 'Stachelschwein' })).toEqual([]);
  });

  test.each([
    ['Igel @hedgehog', 'Only some options have a picture'],
    ['der Igel, der im Garten wohnt', 'stands out by its length'],
  ])('reports the conspicuous key "%s"', (correct, expected) => {
    expect(lintExercise(similarOptions, { correct })).toEqual(matchOneMessage(expected));
  });
});

describe('regional-distractor', () => {
  test('accepts a time that means the same everywhere', () => {
    expect(lintExercise(regionalDistractor, { wrong: ['Viertel nach drei'] })).toEqual([]);
  });

  test.each(['viertel drei', 'Sonnabend'])('reports "%s"', (distractor) => {
    expect(lintExercise(regionalDistractor, { wrong: [distractor] })).toEqual(
      matchOneMessage('regional form'),
    );
  });
});

describe('non-reader-answers', () => {
  test('accepts unspoken words in a reading task', () => {
    expect(lintExercise(nonReaderAnswers, { isReadingTask: true }, 'german/1/lesen')).toEqual([]);
  });

  test('reports an unspoken word in another task of grade 1', () => {
    expect(lintExercise(nonReaderAnswers, { correct: '((Igel|))' }, 'german/1/reime')).toEqual(
      matchOneMessage('neither pictured nor spoken'),
    );
  });
});

describe('early-english', () => {
  test('accepts a reading task in grade 3', () => {
    expect(lintExercise(earlyEnglish, { isReadingTask: true }, 'english/3/pets')).toEqual([]);
  });

  test('reports a reading task in grade 2', () => {
    expect(lintExercise(earlyEnglish, { isReadingTask: true }, 'english/2/pets')).toEqual(
      matchOneMessage('listening and pictures only'),
    );
  });
});
