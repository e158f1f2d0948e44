import { clamp } from 'es-toolkit/math/clamp';
import { sum } from 'es-toolkit/math/sum';

import { estimateTextWidth } from '@/components/figures/canvas/textMetrics';
import { SIZES } from '@/theme/sizes';
import { getMaxFontScale, TYPOGRAPHY } from '@/theme/typography';

import { type GapWord, splitGapWords } from './gapWords';

interface GapFontOptions {
  width: number;
  fontScale: number;
  /** The longest text that each gap must hold. */
  gapTexts: string[];
  isDense: boolean;
}

/** A gap's border and padding on both sides. */
export const GAP_INSET = 22;

const MIN_FONT_SIZE = 11;
const FONT_SIZES = {
  regular: { max: TYPOGRAPHY.numeralLarge.fontSize, wrapped: TYPOGRAPHY.prompt.fontSize },
  dense: { max: 30, wrapped: TYPOGRAPHY.exercise.fontSize },
};

/** A short text fills one line. A longer one wraps at the prompt's size, never inside a word. */
export function getGapFontSize(
  markup: string,
  { width, fontScale, gapTexts, isDense }: GapFontOptions,
): number {
  const scale = Math.min(fontScale, getMaxFontScale('prompt'));
  const { max, wrapped } = FONT_SIZES[isDense ? 'dense' : 'regular'];
  const lines = splitGapWords(markup);

  function getLineWidth(words: GapWord[], fontSize: number): number {
    const getTextWidth = (text: string): number => estimateTextWidth(text, fontSize * scale);
    const partWidths = words
      .flat()
      .map((part) =>
        'text' in part
          ? getTextWidth(part.text)
          : Math.max(SIZES.control, getTextWidth(gapTexts[part.gapIndex] ?? '') + GAP_INSET),
      );
    return sum(partWidths) + getTextWidth(' ') * words.length;
  }

  function fitLines(unbrokenLines: GapWord[][]): number {
    let fontSize = max;
    while (
      fontSize > MIN_FONT_SIZE &&
      unbrokenLines.some((words) => getLineWidth(words, fontSize) > width)
    ) {
      fontSize -= 1;
    }
    return fontSize;
  }

  const wordFontSize = fitLines(lines.flat().map((word) => [word]));
  return clamp(fitLines(lines), Math.min(wrapped, wordFontSize), max);
}
