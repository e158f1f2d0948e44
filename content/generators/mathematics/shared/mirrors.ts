import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';

/** The left half of a grid, in the characters of the `grid` figure. */
export const halfGridSchema = z.array(z.string().regex(/^[.rbygov]+$/)).min(2);

/** "r." gives "r..r". */
export function mirrorRow(leftHalf: string): string {
  return leftHalf + [...leftHalf].reverse().join('');
}

export function createMirrorFigure(rows: string[]): FigureSource {
  return { type: 'grid', label: 'Kästchenbild mit Spiegelachse', rows, axis: 'vertical' };
}
