import { fitFontSize, fitTextBlock, splitWords } from './textMetrics';

test('keeps the digit groups of a number in one word', () => {
  expect(splitWords('etwa 1 000 000 Sterne')).toEqual(['etwa', '1 000 000', 'Sterne']);
});

test('reduces the font size to fit the longest text', () => {
  expect(fitFontSize(['1', '10000'], 31, 24)).toBeCloseTo(10);
});

test('wraps a text block before it reduces the font size', () => {
  expect(fitTextBlock('der Hund', { width: 60, height: 50 }, 20)).toEqual({
    lines: ['der', 'Hund'],
    fontSize: 20,
  });
});

test('shrinks a text block to one line when two do not fit', () => {
  expect(fitTextBlock('der Hund', { width: 60, height: 20 }, 20).lines).toEqual(['der Hund']);
});
