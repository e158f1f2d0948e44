import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';

import { estimateTextWidth, splitWords } from '../canvas/textMetrics';

export const CELL_PADDING = 4;
const MIN_FONT_SIZE = 13;

interface TableLayout {
  fontSize: number;
  /** Their sum exceeds `availableWidth` only if the words do not fit at the minimum font size. */
  columnWidths: number[];
}

interface TableConstraints {
  availableWidth: number;
  maxFontSize: number;
  fontScale: number;
}

/** Sizes columns and text so that cells wrap between words and never inside one. */
export function layOutTable(
  rows: readonly string[][],
  { availableWidth, maxFontSize, fontScale }: TableConstraints,
): TableLayout {
  const columnCount = Math.max(...rows.map((row) => row.length));
  const getMaxWidth = (texts: string[]): number =>
    Math.max(1, ...texts.map((text) => estimateTextWidth(text, 1)));
  const columns = range(columnCount).map((index) => {
    const texts = rows.map((row) => row[index] ?? '');
    return { wordWidthEm: getMaxWidth(texts.flatMap(splitWords)), textWidthEm: getMaxWidth(texts) };
  });
  const spacingWidth = 2 * CELL_PADDING + 1;
  const contentWidth = availableWidth - columnCount * spacingWidth;
  const wordWidthEm = sum(columns.map((column) => column.wordWidthEm));
  const textWidthEm = sum(columns.map((column) => column.textWidthEm));
  const fontSize = clamp(
    Math.floor(contentWidth / (wordWidthEm * fontScale)),
    MIN_FONT_SIZE,
    maxFontSize,
  );
  const spareWidth = Math.max(0, contentWidth - wordWidthEm * fontSize * fontScale);
  return {
    fontSize,
    columnWidths: columns.map(
      (column) =>
        spacingWidth +
        column.wordWidthEm * fontSize * fontScale +
        (spareWidth * column.textWidthEm) / textWidthEm,
    ),
  };
}
