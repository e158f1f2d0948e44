import { z } from 'zod';

import type { FigureOf } from '@/domain/figures/figure';

/** Rows in the characters of the `grid` figure; "." is an empty square. */
export const gridRowsSchema = z.array(z.string().regex(/^[.rbygovA-Z1-9]+$/)).min(1);

export interface Square {
  column: number;
  row: number;
  character: string;
}

/** Lists the non-empty squares in reading order. */
export function listFilledSquares(rows: string[]): Square[] {
  return rows
    .flatMap((text, row) => [...text].map((character, column) => ({ column, row, character })))
    .filter(({ character }) => character !== '.');
}

export function areAdjacent(first: Square, second: Square): boolean {
  return Math.abs(first.column - second.column) + Math.abs(first.row - second.row) === 1;
}

/** Lists the number of filled squares of each row that has any. */
export function listRowCounts(rows: string[]): number[] {
  return rows.map((row) => listFilledSquares([row]).length).filter((count) => count > 0);
}

export function createGridFigure(rows: string[], label = 'Figur aus Kästchen'): FigureOf<'grid'> {
  return { type: 'grid', label, rows };
}
