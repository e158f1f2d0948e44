import { splitGapWords } from './gapWords';

test('keeps a gap inside its word', () => {
  expect(splitGapWords('H_te _')).toMatchObject([
    [[{ text: 'H' }, { gapIndex: 0 }, { text: 'te' }], [{ gapIndex: 1 }]],
  ]);
});

test('keeps the digit groups of a number in one word', () => {
  expect(splitGapWords('1 200 000')).toMatchObject([[[{ text: '1\u00A0200\u00A0000' }]]]);
});

test('starts a new line at a line break', () => {
  expect(splitGapWords('Maus\n_')).toMatchObject([[[{ text: 'Maus' }]], [[{ gapIndex: 0 }]]]);
});

test('reads markup that spans several words', () => {
  expect(splitGapWords('<<**a** _>>')).toEqual([
    [[{ text: 'a', isBold: true }], [{ gapIndex: 0 }]],
  ]);
});
