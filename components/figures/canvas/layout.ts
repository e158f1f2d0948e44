import { sum, sumBy } from 'es-toolkit';

import type { Box, Size } from './geometry';

/** Figures are designed for this width, at which one unit is about one point on a phone. */
export const STANDARD_WIDTH = 300;

export interface Layout<Item> extends Size {
  cells: { item: Item; box: Box }[];
}

/** Returns the offset of item `index` in a row that has an extra `gap` after every fifth item. */
export function getFiveStructureOffset(index: number, pitch: number, gap: number): number {
  return index * pitch + Math.floor(index / 5) * gap;
}

/** Arranges `items` in reading order in cells of equal size. */
export function layOutGrid<Item>(
  items: readonly Item[],
  columnCount: number,
  cellSize: Size,
): Layout<Item> {
  return {
    width: Math.min(columnCount, items.length) * cellSize.width,
    height: Math.ceil(items.length / columnCount) * cellSize.height,
    cells: items.map((item, index) => ({
      item,
      box: {
        x: (index % columnCount) * cellSize.width,
        y: Math.floor(index / columnCount) * cellSize.height,
        ...cellSize,
      },
    })),
  };
}

/** Wraps `items` into centred rows of at most `maxWidth`. */
export function layOutRows<Item extends Size>(
  items: readonly Item[],
  maxWidth: number,
  gap: number,
): Layout<Item> {
  const getRowWidth = (row: Item[]): number => sumBy(row, (item) => item.width + gap) - gap;
  const rows: Item[][] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (lastRow && getRowWidth([...lastRow, item]) <= maxWidth) lastRow.push(item);
    else rows.push([item]);
  }

  const width = Math.max(...rows.map(getRowWidth));
  const cells: Layout<Item>['cells'] = [];
  let y = 0;
  for (const row of rows) {
    const rowHeight = Math.max(...row.map((item) => item.height));
    let x = (width - getRowWidth(row)) / 2;
    for (const item of row) {
      cells.push({
        item,
        box: { x, y: y + (rowHeight - item.height) / 2, width: item.width, height: item.height },
      });
      x += item.width + gap;
    }
    y += rowHeight + gap;
  }
  return { width, height: y - gap, cells };
}

export interface Interval {
  centerX: number;
  width: number;
}

/** Moves `intervals` apart until none overlaps another or leaves the range 0 to `totalWidth`. */
export function separateIntervals<Item extends Interval>(
  intervals: readonly Item[],
  totalWidth: number,
): Item[] {
  const separated = intervals.map((interval) => ({ ...interval }));
  let minStart = 0;
  let remainingWidth = sum(intervals.map(({ width }) => width));
  for (const interval of [...separated].sort((a, b) => a.centerX - b.centerX)) {
    const maxStart = totalWidth - remainingWidth;
    const start = Math.max(minStart, Math.min(interval.centerX - interval.width / 2, maxStart));
    interval.centerX = start + interval.width / 2;
    minStart = start + interval.width;
    remainingWidth -= interval.width;
  }
  return separated;
}

/** Assigns each interval the lowest level on which it overlaps no earlier interval. */
export function stackIntervals<Item extends Interval>(
  intervals: readonly Item[],
): (Item & { level: number })[] {
  const stacked: (Item & { level: number })[] = [];
  for (const interval of intervals) {
    const occupiedLevels = stacked
      .filter((other) => isOverlapping(interval, other))
      .map(({ level }) => level);
    let level = 0;
    while (occupiedLevels.includes(level)) level += 1;
    stacked.push({ ...interval, level });
  }
  return stacked;
}

const OVERLAP_TOLERANCE = 0.01;

function isOverlapping(a: Interval, b: Interval): boolean {
  return Math.abs(a.centerX - b.centerX) < (a.width + b.width) / 2 - OVERLAP_TOLERANCE;
}
