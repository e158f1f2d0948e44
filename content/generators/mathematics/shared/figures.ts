import type { FigureSource } from '@/content/source/exerciseSource';
import type { FigureOf } from '@/domain/figures/figure';

import { type Calculation, createStep, splitIntoSteps } from './calculations';
import { sortAscending, splitTensAndOnes, sumNumbers } from './numbers';
import { isBeyondTimesTables, reduceCalculation } from './partialCalculations';
import { formatChange } from './wording';

/** Draws `counts` as runs of counters in the smallest frame that holds them. */
export function createFrameFigure(...counts: number[]): FigureOf<'tenFrame'> {
  return { type: 'tenFrame', size: sumNumbers(counts) > 10 ? 20 : 10, counts };
}

/** Counters up to 20, base-ten blocks above. */
export function createQuantityFigure(number: number): FigureSource {
  if (number <= 20) return createFrameFigure(number);
  return { type: 'baseTenBlocks', ...splitTensAndOnes(number) };
}

/** Draws additions and subtractions as jumps on an empty number line ("Rechenstrich"). */
export function createJumpFigure(
  steps: Calculation[],
  labeledValues = steps.flatMap(({ left, result }) => [left, result]),
): FigureOf<'numberLine'> {
  const values = steps.flatMap(({ left, result }) => [left, result]);
  return {
    type: 'numberLine',
    min: Math.min(...values),
    max: Math.max(...values),
    labeledValues: sortAscending([...new Set(labeledValues)]),
    jumps: steps.map(({ left, result }) => ({
      from: left,
      to: result,
      label: formatChange(result - left),
    })),
  };
}

/** Draws one jump of unknown length on an empty number line. */
export function createDistanceFigure(from: number, to: number): FigureSource {
  return { ...createJumpFigure([createStep(from, to)]), jumps: [{ from, to, label: '?' }] };
}

/** Illustrates `calculation` without printing its result. */
export function createCalculationFigure(calculation: Calculation): FigureSource {
  const { left, operator, right, result } = calculation;
  if (isBeyondTimesTables(calculation)) return reduceCalculation(calculation).figure;
  if (operator === '·') return { type: 'dotArray', rowCount: left, columnCount: right };
  if (operator === ':') return { type: 'dotArray', rowCount: result, columnCount: right };
  if (Math.max(left, result) > 20) return createJumpFigure(splitIntoSteps(calculation), [left]);
  if (operator === '+') return createFrameFigure(left, right);
  return { ...createFrameFigure(left), crossedOutCount: right };
}
