import type { Figure } from '@/domain/figures/figure';
import { listFigureRegions } from '@/domain/figures/regions';

import { defineTaskRule } from '../rule';

const REFERENCE_WIDTH = 300;
/** About 44 points when `REFERENCE_WIDTH` fills a small phone. */
const MIN_REGION_SIZE = 48;

function getColumnCounts(figure: Figure): { count: number; maxCount: number } | undefined {
  switch (figure.type) {
    case 'scene':
      return { count: Math.max(...figure.rows.map((row) => row.length)), maxCount: 4 };
    case 'grid':
      return { count: Math.max(...figure.rows.map((row) => row.length)), maxCount: 5 };
    case 'hundredChart':
      return { count: figure.columnCount, maxCount: 5 };
    case 'shapes':
    case 'swatches':
      return { count: figure.columnCount ?? listFigureRegions(figure).length, maxCount: 4 };
    case 'staff':
      return { count: listFigureRegions(figure).length, maxCount: 4 };
    case 'toneShapes':
      return { count: listFigureRegions(figure).length, maxCount: 5 };
    default:
      return undefined;
  }
}

export const tapTargetSize = defineTaskRule('tap-target-size', ({ exercise }) => {
  if (exercise.format !== 'tapImage') return [];
  const { figure } = exercise;
  if (figure.type === 'diagram' || figure.type === 'drawing') {
    const minSize = Math.round((MIN_REGION_SIZE * figure.width) / REFERENCE_WIDTH);
    const labels = (figure.regions ?? [])
      .filter(({ box }) => Math.min(box[2], box[3]) < minSize)
      .map(({ label }) => label);
    if (labels.length === 0) return [];
    return [
      `Too small for a finger: ${labels.join(', ')}. Make each box at least ${minSize} by ${minSize}, or leave it out of regions.`,
    ];
  }
  const columns = getColumnCounts(figure);
  if (!columns || columns.count <= columns.maxCount) return [];
  return [
    `${columns.count} columns of a ${figure.type} figure are too narrow for a finger. Use at most ${columns.maxCount}.`,
  ];
});
