import { defineTaskRule } from '../rule';
import { getTextInLanguage, listTaskTexts } from '../taskTexts';

const NOTATIONS = [
  { pattern: /\d+ ?[x×*] ?\d+/, example: '3 · 4' },
  { pattern: /÷|\d+ \/ \d+/, example: '12 : 3' },
  { pattern: /[\d_]+ [-–] [\d_]+(?= [=+])/, example: '9 − 2, with the minus sign U+2212' },
  { pattern: /(?<![\d.])\d+\.(\d{3,}|\d\d?(?![\d.]))/, example: '2,50 or 120 000 or 14:30 Uhr' },
  { pattern: /\d+(€|(ct|[mck]m|kg|ml|min)\b)/, example: '2 €, with a space before the unit' },
  { pattern: /"/, example: '„Wort“' },
];

/** Elsewhere a long number may be a postcode or telephone number, and a hyphen a separator. */
const MATHEMATICS_NOTATIONS = [
  ...NOTATIONS,
  { pattern: /(?<![\d,])\d{5,}/, example: '120 000' },
  { pattern: /\d+ - \d+/, example: '9 − 2, with the minus sign U+2212' },
];

export const germanNotation = defineTaskRule('german-notation', ({ task }, { topic }) => {
  const notations = topic.subject === 'mathematics' ? MATHEMATICS_NOTATIONS : NOTATIONS;
  return listTaskTexts(task).flatMap(({ path, markup }) => {
    const text = getTextInLanguage(markup, 'de');
    const notation = notations.find(({ pattern }) => pattern.test(text));
    if (!notation) return [];
    return {
      path,
      message: `'${notation.pattern.exec(text)?.[0]}' is not German notation. Write it like ${notation.example}.`,
    };
  });
});
