import { createExercise, createItems } from '@/test/factories';

import { createKeyResponse } from './createKeyResponse';
import { evaluateResponse } from './evaluateResponse';
import { createInitialResponse, createRetryResponse } from './response';

const EXERCISES = {
  singleChoice: {},
  listenAndChoose: {},
  multipleChoice: { answer: ['11', '13'] },
  trueFalse: { answer: false },
  numberInput: { answer: 3.5 },
  clozeSelect: { gapOptions: [createItems('t', 'd'), createItems('g', 'k')], answer: ['d', 'g'] },
  dragOrder: { items: createItems('A', 'M', 'A', 'M'), answer: ['M', 'A', 'M', 'A'] },
  matchPairs: {
    leftItems: createItems('2+4', '3+3', '1+4'),
    rightItems: createItems('5', '6', '6'),
    answer: [
      ['2+4', '6'],
      ['3+3', '6'],
      ['1+4', '5'],
    ],
  },
  sorting: {
    items: createItems('1', '2', '3'),
    categories: createItems('gerade', 'ungerade'),
    answer: [
      ['2', 'gerade'],
      ['1', 'ungerade'],
      ['3', 'ungerade'],
    ],
  },
  tapImage: { figure: { type: 'money', cents: [10, 10, 20, 5] }, answer: ['3'] },
  sequenceRhythm: { pads: createItems('ta', 'ti'), answer: ['ti', 'ti', 'ta'] },
};
const FORMATS = Object.keys(EXERCISES);

function getExercise(format) {
  return createExercise({ format, ...EXERCISES[format] });
}

test.each(FORMATS)('accepts the key of %s', (format) => {
  const exercise = getExercise(format);
  expect(evaluateResponse(exercise, createKeyResponse(exercise))).toBe('correct');
});

test.each(FORMATS.filter((format) => format !== 'dragOrder'))('starts %s incomplete', (format) => {
  const exercise = getExercise(format);
  expect(evaluateResponse(exercise, createInitialResponse(exercise))).toBe('incomplete');
});

test.each(['11 12 13', '11 13 12', '12 11 13', '12 13 11', '13 11 12', '13 12 11'])(
  'accepts 12 among the options %s',
  (order) => {
    const values = order.split(' ');
    const exercise = createExercise({ options: createItems(...values) });
    expect(evaluateResponse(exercise, values.indexOf('12'))).toBe('correct');
  },
);

test.each([
  ['either M of MAMA', 'dragOrder', [3, 2, 1, 0], 'correct'],
  ['MAAM', 'dragOrder', [1, 0, 2, 3], 'incorrect'],
  [
    'either 6',
    'matchPairs',
    [
      [0, 2],
      [1, 1],
      [2, 0],
    ],
    'correct',
  ],
  [
    '2+4 matched to 5',
    'matchPairs',
    [
      [0, 0],
      [1, 1],
      [2, 2],
    ],
    'incorrect',
  ],
  ['3,5 for 3,50', 'numberInput', '3,5', 'correct'],
  ['3,50 for 3,50', 'numberInput', '3,50', 'correct'],
  ['350 for 3,50', 'numberInput', '350', 'incorrect'],
  ['a lone comma', 'numberInput', ',', 'incomplete'],
  ['options in any order', 'multipleChoice', [2, 0], 'correct'],
  ['one of two options', 'multipleChoice', [0], 'incorrect'],
  ['one open gap', 'clozeSelect', [1, null], 'incomplete'],
  ['unsorted items', 'sorting', [[0, 1]], 'incomplete'],
  ['other coins with the same total', 'tapImage', ['1', '2'], 'correct'],
  ['coins with another total', 'tapImage', ['1', '4'], 'incorrect'],
  ['pads in another order', 'sequenceRhythm', [1, 0, 1], 'incorrect'],
])('evaluates %s in %s', (_, format, response, evaluation) => {
  expect(evaluateResponse(getExercise(format), response)).toBe(evaluation);
});

test('clears a typed number after a wrong answer', () => {
  expect(createRetryResponse(getExercise('numberInput'), '350')).toBe('');
});

test('keeps an arrangement after a wrong answer', () => {
  expect(createRetryResponse(getExercise('dragOrder'), [1, 0, 2, 3])).toEqual([1, 0, 2, 3]);
});
