import { GAP_MARKER, parseMarkup } from '@/domain/content/markup';

type WordPart = { text: string; isBold: boolean } | { gapIndex: number };

/** Parts that stay on one line, such as the letters around a gap inside a word. */
export type GapWord = WordPart[];

const DIGIT_GROUP_SPACE_PATTERN = /(\d) (?=\d{3}(?!\d))/g;
const SEPARATOR_PATTERN = new RegExp(`([ \\n${GAP_MARKER}])`);

/** Splits `markup` into lines of words. */
export function splitGapWords(markup: string): GapWord[][] {
  let word: GapWord = [];
  let line = [word];
  const lines = [line];
  let gapCount = 0;

  for (const { shownText, isBold } of parseMarkup(markup)) {
    const tokens = shownText
      .replace(DIGIT_GROUP_SPACE_PATTERN, '$1\u00A0')
      .split(SEPARATOR_PATTERN);
    for (const token of tokens) {
      if (token === '\n') {
        word = [];
        line = [word];
        lines.push(line);
      } else if (token === ' ') {
        word = [];
        line.push(word);
      } else if (token === GAP_MARKER) {
        word.push({ gapIndex: gapCount });
        gapCount += 1;
      } else if (token !== '') {
        word.push({ text: token, isBold });
      }
    }
  }
  return lines.map((words) => words.filter(({ length }) => length > 0));
}
