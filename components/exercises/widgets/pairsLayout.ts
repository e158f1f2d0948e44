import { maxBy } from 'es-toolkit/array/maxBy';
import { clamp } from 'es-toolkit/math/clamp';

import type { Item } from '@/domain/content/exercise';
import { stripMarkup } from '@/domain/content/markup';
import { TYPOGRAPHY } from '@/theme/typography';

import {
  type CardLayout,
  createLowCardLayout,
  getMinTileWidth,
  hasVisual,
  type LayoutOptions,
} from '../items/cardLayout';

interface PairColumnLayout extends CardLayout {
  cardWidth: number;
}

interface PairColumn {
  items: Item[];
  layout: PairColumnLayout;
}

const MIN_COLUMN_SHARE = 0.34;
const ALTERNATIVE_LEFT_SHARES = [0.5, 0.45, 0.55, 0.4, 0.6];
const LETTER_PATTERN = /^[a-zäöüß]$/i;

/** One size for both columns, because O and o differ in nothing else. */
const LETTER_FONT_SIZE = 40;

/** Keeps a tile's text clear of the connection point on its edge. */
export const CONNECTOR_CLEARANCE = 5;

function createColumn(items: Item[], options: LayoutOptions): PairColumn {
  const width = options.width - 2 * CONNECTOR_CLEARANCE;
  const layout = createLowCardLayout(items, { ...options, width });
  return { items, layout: { ...layout, cardWidth: options.width } };
}

/** Two columns of text have their speakers in the same position. */
function createColumns(
  leftItems: Item[],
  rightItems: Item[],
  leftWidth: number,
  options: LayoutOptions,
): [PairColumn, PairColumn] {
  const left = createColumn(leftItems, { ...options, width: leftWidth });
  const right = createColumn(rightItems, { ...options, width: options.width - leftWidth });
  const hasOnlyText = ![...leftItems, ...rightItems].some(hasVisual);
  return hasOnlyText && left.layout.orientation !== right.layout.orientation
    ? createColumns(leftItems, rightItems, leftWidth, { ...options, controlWidth: 0 })
    : [left, right];
}

function hasOnlyLetters(items: Item[]): boolean {
  return items.every(({ text = '' }) => LETTER_PATTERN.test(stripMarkup(text)));
}

/** Enlarges single letters. Other text is no larger than that of `otherColumn`. */
function matchFontSize({ items, layout }: PairColumn, otherColumn: PairColumn): PairColumnLayout {
  if (hasOnlyLetters(items)) return { ...layout, fontSize: LETTER_FONT_SIZE };
  const { fontSize, textVariant } = otherColumn.layout;
  const hasOtherText = otherColumn.items.some(({ text }) => text !== undefined);
  return hasOtherText && fontSize < layout.fontSize ? { ...layout, fontSize, textVariant } : layout;
}

/** Returns the smallest font size of `columns`, up to that of regular text. */
function getMinFontSize(columns: PairColumn[]): number {
  return Math.min(
    TYPOGRAPHY.exerciseBold.fontSize,
    ...columns.map(({ layout }) => layout.fontSize),
  );
}

/** Splits `options.width` equally, unless one column needs more for its text or a long word. */
export function createPairsLayout(
  leftItems: Item[],
  rightItems: Item[],
  options: LayoutOptions,
): [PairColumnLayout, PairColumnLayout] {
  const { width, fontScale } = options;
  const minLeftWidth = getMinTileWidth(leftItems, fontScale) + 2 * CONNECTOR_CLEARANCE;
  const minRightWidth = getMinTileWidth(rightItems, fontScale) + 2 * CONNECTOR_CLEARANCE;
  const preferredShare =
    Math.max(minLeftWidth, minRightWidth) <= width / 2
      ? 0.5
      : clamp(
          minLeftWidth / (minLeftWidth + minRightWidth),
          MIN_COLUMN_SHARE,
          1 - MIN_COLUMN_SHARE,
        );
  const splitWidth = (leftShare: number): [PairColumn, PairColumn] =>
    createColumns(leftItems, rightItems, Math.floor(width * leftShare), options);
  const [left, right] = maxBy(
    [splitWidth(preferredShare), ...ALTERNATIVE_LEFT_SHARES.map(splitWidth)],
    getMinFontSize,
  );
  return [matchFontSize(left, right), matchFontSize(right, left)];
}
