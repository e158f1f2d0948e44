import type { Item } from '@/domain/content/exercise';

import {
  type CardLayout,
  createCardLayout,
  createLowCardLayout,
  getMinTileWidth,
  hasVisual,
  type LayoutOptions,
} from './cardLayout';

export interface GridLayout extends CardLayout {
  columnCount: number;
  cardWidth: number;
}

export interface GridOptions extends LayoutOptions {
  gap: number;
}

const MAX_COLUMN_COUNT = 5;

/** Uses tiles in the first of `columnCounts` that fits, else one row per item. */
export function createGridLayout(
  items: Item[],
  columnCounts: number[],
  options: GridOptions,
): GridLayout {
  const { width, gap, fontScale, textScale = 1 } = options;
  const getCardWidth = (count: number): number => Math.floor((width - gap * (count - 1)) / count);
  const minTileWidth = getMinTileWidth(items, fontScale * textScale);
  const columnCount = columnCounts.find((count) => getCardWidth(count) >= minTileWidth) ?? 1;
  const cardWidth = getCardWidth(columnCount);
  const orientation = columnCount > 1 ? 'tile' : 'row';
  return {
    ...createCardLayout(items, orientation, { ...options, width: cardWidth }),
    columnCount,
    cardWidth,
  };
}

/** Prefers a single row for a few items to a balanced grid. */
function listDenseColumnCounts(items: Item[]): number[] {
  return [items.length, ...listBalancedColumnCounts(items), 2].filter(
    (count) => count <= MAX_COLUMN_COUNT,
  );
}

/** Lists the column counts that give `items` a balanced grid, in order of preference. */
export function listBalancedColumnCounts(items: Item[]): number[] {
  if (items.length === 3) return items.some(hasVisual) ? [3, 2] : [3];
  return items.length > 4 ? [3, 2] : [2];
}

/** Uses as little height as it can. `cellControlWidth` replaces `controlWidth` in columns. */
export function createLowGridLayout(
  items: Item[],
  options: GridOptions,
  cellControlWidth = options.controlWidth ?? 0,
): GridLayout {
  const grid = createGridLayout(items, listDenseColumnCounts(items), { ...options, textScale: 1 });
  if (grid.columnCount === 1) return grid;

  const card = createLowCardLayout(items, {
    ...options,
    width: grid.cardWidth,
    controlWidth: cellControlWidth,
  });
  // Three rows are lower than two rows of tiles that have controls above their text.
  const hasControlsAboveText =
    card.orientation === 'tile' && cellControlWidth > 0 && !items.some(hasVisual);
  const areRowsLower = hasControlsAboveText && items.length === 3 && grid.columnCount === 2;
  return areRowsLower ? createGridLayout(items, [1], options) : { ...grid, ...card };
}
