import { clamp } from 'es-toolkit';

import type { Item } from '@/domain/content/exercise';

import {
  type CardLayout,
  createCardLayout,
  getMinTileWidth,
  hasVisual,
  type LayoutOptions,
  ROW_PADDING,
} from '../items/cardLayout';

export interface PairColumnLayout extends CardLayout {
  cardWidth: number;
}

const MIN_COLUMN_SHARE = 0.34;

function createColumnLayout(items: Item[], options: LayoutOptions): PairColumnLayout {
  const { width, fontScale, controlWidth = 0 } = options;
  // Beside a short text, a speaker adds no height.
  const isRow =
    controlWidth > 0 &&
    !items.some(hasVisual) &&
    getMinTileWidth(items, fontScale) + controlWidth + ROW_PADDING <= width;
  return { ...createCardLayout(items, isRow ? 'row' : 'tile', options), cardWidth: width };
}

/** Splits `options.width` equally, unless one column needs more than half of it. */
export function createPairsLayout(
  leftItems: Item[],
  rightItems: Item[],
  options: LayoutOptions,
): [PairColumnLayout, PairColumnLayout] {
  const { width, fontScale } = options;
  const minLeftWidth = getMinTileWidth(leftItems, fontScale);
  const minRightWidth = getMinTileWidth(rightItems, fontScale);
  const leftShare =
    Math.max(minLeftWidth, minRightWidth) <= width / 2
      ? 0.5
      : clamp(
          minLeftWidth / (minLeftWidth + minRightWidth),
          MIN_COLUMN_SHARE,
          1 - MIN_COLUMN_SHARE,
        );
  const leftWidth = Math.floor(width * leftShare);
  return [
    createColumnLayout(leftItems, { ...options, width: leftWidth }),
    createColumnLayout(rightItems, { ...options, width: width - leftWidth }),
  ];
}
