import { getDisplayedText } from './richTextSpans';

function listUnbreakableParts(markup, fontScale = 1) {
  return getDisplayedText(markup, fontScale)
    .split(' ')
    .map((part) => part.replaceAll('\u00A0', ' '));
}

test.each([
  ['Rechne 38 + 7 = 45 aus', ['Rechne', '38 + 7 = 45', 'aus']],
  ['Also 12 : 3 = **4**', ['Also', '12 : 3 = 4']],
  ['Es kostet **2,50** €.', ['Es', 'kostet', '2,50 €.']],
  ['um 14:30 Uhr', ['um', '14:30 Uhr']],
  ['etwa 120 000 km', ['etwa', '120 000 km']],
  ['2 Z 8 E', ['2 Z', '8 E']],
])('keeps the equation or quantity in "%s" on one line', (markup, expected) => {
  expect(listUnbreakableParts(markup)).toEqual(expected);
});

test('keeps an ordinal with its noun', () => {
  expect(listUnbreakableParts('die 1. Vergangenheit')).toEqual(['die', '1. Vergangenheit']);
});

test('keeps an ordinal in parentheses with its noun', () => {
  expect(listUnbreakableParts('(1. Vergangenheit)')).toEqual(['(1. Vergangenheit)']);
});

test('does not take the first letter of a word for a unit', () => {
  expect(listUnbreakableParts('3 müde Igel')).toEqual(['3', 'müde', 'Igel']);
});

test('lets a long equation break between its quantities', () => {
  expect(listUnbreakableParts('120 000 m + 340 000 m')).toEqual(['120 000 m', '+', '340 000 m']);
});

test('lets a short equation break at a font scale of 2', () => {
  expect(listUnbreakableParts('38 + 7 = 45', 2)).toEqual(['38', '+', '7', '=', '45']);
});
