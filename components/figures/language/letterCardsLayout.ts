import { SIZES } from '@/theme/sizes';

import { MIN_TARGET_SIZE } from '../canvas/reduceScale';

export const LETTER_GAP = 3;

/** Fits the letters in one row, or in equal rows where cards would be too narrow to tap. */
export function layOutLetterCards(
  cardCount: number,
  { width, isTappable }: { width: number; isTappable: boolean },
): { columnCount: number; cardWidth: number } {
  const maxColumnCount = Math.floor((width + LETTER_GAP) / (MIN_TARGET_SIZE + LETTER_GAP));
  const rowCount = isTappable ? Math.ceil(cardCount / Math.max(1, maxColumnCount)) : 1;
  const columnCount = Math.ceil(cardCount / rowCount);
  const fittingWidth = Math.floor((width + LETTER_GAP) / columnCount) - LETTER_GAP;
  return { columnCount, cardWidth: Math.min(SIZES.control, fittingWidth) };
}
