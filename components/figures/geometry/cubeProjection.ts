import { range } from 'es-toolkit/math/range';

import type { Point } from '../canvas/geometry';

interface CubePosition {
  column: number;
  row: number;
  level: number;
}

// The view is turned slightly from true isometry, in which cubes on a diagonal hide each other exactly.
const COLUMN_AXIS = { x: 33, y: 10 };
const ROW_AXIS = { x: -19, y: 17 };
const LEVEL_HEIGHT = 33;

/** Projects a corner of the lattice. Rows run from the back to the front. */
export function projectCorner(column: number, row: number, level: number): Point {
  return {
    x: column * COLUMN_AXIS.x + row * ROW_AXIS.x,
    y: column * COLUMN_AXIS.y + row * ROW_AXIS.y - level * LEVEL_HEIGHT,
  };
}

/** Back to front, left to right and bottom to top, so each cube covers only cubes behind it. */
export function listCubesInPaintOrder(heights: readonly number[][]): CubePosition[] {
  return heights.flatMap((rowHeights, row) =>
    rowHeights.flatMap((height, column) => range(height).map((level) => ({ column, row, level }))),
  );
}
