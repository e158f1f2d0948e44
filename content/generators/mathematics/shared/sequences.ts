import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';

import { type Calculation, createStep } from './calculations';
import { createDistanceFigure } from './figures';
import { sumNumbers } from './numbers';
import { formatChange, formatList } from './wording';

/** Six longer numbers in one row are too small to read on a phone. */
const MAX_SINGLE_ROW_NUMBER = 999;

export const sequenceSchema = z.strictObject({
  start: z.int(),
  /** The changes from one number to the next, applied in turn. */
  steps: z.tuple([z.int()], z.int()),
});
type Sequence = z.infer<typeof sequenceSchema>;

export function listSequenceSteps({ start, steps }: Sequence, stepCount: number): Calculation[] {
  const changes = Array.from({ length: stepCount }, () => steps)
    .flat()
    .slice(0, stepCount);
  return changes.map((change, index) => {
    const value = start + sumNumbers(changes.slice(0, index));
    return createStep(value, value + change);
  });
}

/** Shows `numbers` followed by `gapCount` question marks. */
export function createSequenceFigure(numbers: number[], gapCount: number): FigureSource {
  const cells = [...numbers, ...Array<string>(gapCount).fill('?')];
  const rows = Math.max(...numbers) > MAX_SINGLE_ROW_NUMBER ? chunk(cells, 3) : [cells];
  return { type: 'scene', backdrop: 'plain', rows };
}

/** Gives "immer + 3" or "abwechselnd + 5 und − 2". */
export function formatRule(steps: number[]): string {
  return `${steps.length === 1 ? 'immer' : 'abwechselnd'} ${formatList(steps.map(formatChange))}`;
}

/** Creates an alternative route that asks for the size of the first step. */
export function createFirstStepTask({ start, steps }: Sequence): TaskSource {
  const { operator, right, result } = createStep(start, start + steps[0]);
  return {
    format: 'numberInput',
    prompt: 'Wie groß ist der erste Sprung?',
    equation: `${formatNumber(start)} ${operator} _ = ${formatNumber(result)}`,
    figure: createDistanceFigure(start, result),
    answer: right,
    help: ['Ergänze von der kleineren zur größeren Zahl.'],
    solution: [
      `${formatNumber(start)} ${operator} **${formatNumber(right)}** = ${formatNumber(result)}`,
    ],
  };
}
