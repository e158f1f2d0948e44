import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Box, Size } from './geometry';

/** Figures are designed for this width, at which one unit is about one point on a phone. */
export const STANDARD_WIDTH = 300;

export const STANDARD_HEIGHT = 240;

interface Layout<Item> extends Size {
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

const ROW_WIDTH_CANDIDATES = [900, 750, 600, 510, 440, 370];
const MIN_SINGLE_ROW_SCALE = 0.62;

/** Keeps `items` in one row while that is legible, and otherwise wraps them to draw largest. */
export function layOutRowsToFit<Item extends Size>(
  items: readonly Item[],
  gap: number,
): Layout<Item> {
  const getScale = ({ width, height }: Size): number =>
    Math.min(STANDARD_WIDTH / width, STANDARD_HEIGHT / height);
  const singleRow = layOutRows(items, Infinity, gap);
  if (getScale(singleRow) >= MIN_SINGLE_ROW_SCALE) return singleRow;
  return (
    maxBy(
      ROW_WIDTH_CANDIDATES.map((maxWidth) => layOutRows(items, maxWidth, gap)),
      getScale,
    ) ?? singleRow
  );
}

interface Interval {
  centerX: number;
  width: number;
}

/** Moves `intervals` apart until none overlaps another or leaves the range 0 to `totalWidth`. */
export function separateIntervals<Item extends Interval>(
  intervals: readonly Item[],
  totalWidth: number,
): Item[] {
  const sorted = sortBy(intervals, ['centerX']);
  const getWidth = ({ width }: Item): number => width;
  const getPackedCenter = (interval: Item): number =>
    sumBy(sorted.slice(0, sorted.indexOf(interval)), getWidth) + interval.width / 2;
  // Intervals are disjoint if their offsets from a row packed against 0 never decrease.
  const offsets = sorted.map((interval) => interval.centerX - getPackedCenter(interval));
  const maxOffset = Math.max(0, totalWidth - sumBy(intervals, getWidth));
  return intervals.map((interval) => {
    const index = sorted.indexOf(interval);
    const offset =
      (Math.max(...offsets.slice(0, index + 1)) + Math.min(...offsets.slice(index))) / 2;
    return { ...interval, centerX: getPackedCenter(interval) + clamp(offset, 0, maxOffset) };
  });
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
