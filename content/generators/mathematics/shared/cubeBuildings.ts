import { z } from 'zod';

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';

import { createGridFigure } from './grids';

/** Cubes per square, back row first. No tower is higher than the one behind it. */
export const buildingSchema = z.strictObject({ heights: z.array(z.array(z.int()).min(2)).min(2) });

export function formatBuildingId(heights: number[][]): string {
  return heights.map((row) => row.join('')).join('-');
}

/** Creates the "Bauplan", which gives the height of each tower. */
export function createPlanFigure(heights: number[][]): FigureSource {
  return createGridFigure(
    heights.map((row) => row.join('').replaceAll('0', '.')),
    'Bauplan',
  );
}

/** Creates an alternative route that asks for the height of the back left tower. */
export function createCornerTowerTask(heights: number[][]): TaskSource {
  const [answer = 0] = heights.flat();
  return {
    format: 'numberInput',
    prompt: 'Wie viele Würfel hoch ist der Turm hinten links?',
    figure: { type: 'cubeBuilding', heights },
    answer,
    help: ['Der Turm steht auf dem Boden. Zähle verdeckte Würfel mit.'],
    solution: [`Der Turm hinten links ist **${answer === 1 ? 'einen' : answer}** Würfel hoch.`],
  };
}
