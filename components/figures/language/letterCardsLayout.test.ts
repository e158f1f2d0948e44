import { layOutLetterCards } from './letterCardsLayout';

test('keeps six tappable letters in one row on a small phone', () => {
  expect(layOutLetterCards(6, { width: 282, isTappable: true })).toEqual({
    columnCount: 6,
    cardWidth: 44,
  });
});

test('wraps eight tappable letters into equal rows on a small phone', () => {
  expect(layOutLetterCards(8, { width: 282, isTappable: true })).toEqual({
    columnCount: 4,
    cardWidth: 56,
  });
});

test('shrinks eight letters that are only read to one row', () => {
  expect(layOutLetterCards(8, { width: 282, isTappable: false })).toEqual({
    columnCount: 8,
    cardWidth: 32,
  });
});
