import { compileTestExercises } from '@/test/contentFixtures';

import { checkAnswers } from './checkAnswers';

/** Unshuffled, so that letters follow the order of the source. */
function createItems(fields) {
  const { tasks, clips } = compileTestExercises([fields]);
  return tasks.map(({ exercise }, index) => ({ code: `c${index + 1}`, exercise, clips }));
}

describe('checkAnswers', () => {
  describe.each([
    [{ format: 'singleChoice', correct: 1, wrong: [2] }, 'A', 'ab'],
    [{ format: 'multipleChoice', correct: [1, 2], wrong: [3] }, 'b, a', 'a'],
    [{ format: 'trueFalse', answer: false }, 'f', '?'],
    [{ format: 'numberInput', answer: 12000.5 }, '12 000,5', '12'],
    [
      {
        format: 'clozeSelect',
        text: '_ _',
        gaps: [
          [1, 2],
          [3, 4],
        ],
      },
      'aa',
      'ab',
    ],
    [{ format: 'dragOrder', order: [1, 2, 3] }, 'abc', 'acb'],
    [
      {
        format: 'matchPairs',
        pairs: [
          [1, 2],
          [3, 4],
        ],
      },
      'ab',
      'ba',
    ],
    [
      {
        format: 'sorting',
        groups: [
          { category: 'A', items: [1, 2] },
          { category: 'B', items: [3] },
        ],
      },
      'aab',
      'abb',
    ],
    [
      { format: 'tapImage', figure: { type: 'compass', labeledPoints: [] }, answer: ['S'] },
      '3',
      '1',
    ],
    [{ format: 'sequenceRhythm', pads: [1, 2], answer: [2, 2, 1] }, 'bba', 'ba'],
  ])('for %j', (fields, correctAnswer, wrongAnswer) => {
    test(`agrees with "${correctAnswer}"`, () => {
      expect(
        checkAnswers(createItems(fields), `c1 ${correctAnswer} # comment`).disagreements,
      ).toEqual([]);
    });

    test(`disagrees with "${wrongAnswer}"`, () => {
      expect(checkAnswers(createItems(fields), `c1 ${wrongAnswer}`).disagreements).toMatchObject([
        { answer: wrongAnswer },
      ]);
    });
  });

  test('reports unanswered and unknown codes', () => {
    expect(checkAnswers(createItems({}), '# topic\nc1 a\n\nc9 b')).toEqual({
      disagreements: [],
      unansweredCodes: ['c2'],
      unknownCodes: ['c9'],
      sampleSize: 2,
    });
  });
});
