import { getGapFontSize } from './gapFontSize';

test.each([
  [false, 22],
  [true, 18],
])('wraps a long text with isDense %s at font size %i', (isDense, expected) => {
  const options = { width: 250, fontScale: 1, gapTexts: ['östlich'], isDense };
  expect(getGapFontSize('Die Kirche liegt _ vom Marktplatz.', options)).toBe(expected);
});
