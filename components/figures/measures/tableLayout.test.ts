import { sum } from 'es-toolkit/math/sum';

import { layOutTable } from './tableLayout';

const LONG_WORDS = ['Abfahrt', 'Hauptbahnhof', 'Marktplatz'];

function buildLayout(row, { fontScale = 1 } = {}) {
  return layOutTable([row], { availableWidth: 280, maxFontSize: 18, fontScale });
}

test('fills the available width', () => {
  expect(sum(buildLayout(['Tier', 'Beine']).columnWidths)).toBeCloseTo(280);
});

test('keeps the maximum font size for text that can wrap', () => {
  expect(buildLayout(['Tier', 'Das frisst es am liebsten im Winter']).fontSize).toBe(18);
});

test('reduces the font size until long words fit', () => {
  expect(buildLayout(LONG_WORDS).fontSize).toBe(15);
});

test('exceeds the available width at a font scale of 2 instead of breaking words', () => {
  expect(sum(buildLayout(LONG_WORDS, { fontScale: 2 }).columnWidths)).toBeGreaterThan(280);
});
