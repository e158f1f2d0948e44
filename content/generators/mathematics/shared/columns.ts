import { z } from 'zod';

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import type { Random } from '@/domain/random';

import { calculationRangesSchema, drawCalculation } from './calculationRanges';
import { type Calculation, createCalculation } from './calculations';
import { createResultTask } from './explanation';
import { getDigit, listExponents } from './placeValues';
import { drawUntil } from './ranges';

/** One column of a written addition, subtraction, or multiplication by a one-digit factor. */
export interface Column {
  exponent: number;
  leftDigit: number;
  /** In a multiplication, the one-digit factor. */
  rightDigit: number;
  carryIn: number;
  carryOut: number;
  resultDigit: number;
}

export const columnParametersSchema = z.strictObject({
  /** `left` has at least as many digits as `right`, and `result` at least as many as `left`. */
  ranges: calculationRangesSchema,
  carryCount: z.int().nonnegative(),
});

/** Returns the carry that the digits below `exponent` pass on to that column. */
function computeCarry({ left, operator, right }: Calculation, exponent: number): number {
  const unit = 10 ** exponent;
  return Math.abs(Math.floor(createCalculation(left % unit, operator, right % unit).result / unit));
}

export function getColumn(calculation: Calculation, exponent: number): Column {
  const { left, operator, right, result } = calculation;
  return {
    exponent,
    leftDigit: getDigit(left, exponent),
    rightDigit: operator === '·' ? right : getDigit(right, exponent),
    carryIn: computeCarry(calculation, exponent),
    carryOut: computeCarry(calculation, exponent + 1),
    resultDigit: getDigit(result, exponent),
  };
}

/** Lists the columns in the order of calculation, the ones first. */
export function listColumns(calculation: Calculation): Column[] {
  return listExponents(calculation.left)
    .reverse()
    .map((exponent) => getColumn(calculation, exponent));
}

export function listCarryColumns(calculation: Calculation): Column[] {
  return listColumns(calculation).filter(({ carryOut }) => carryOut > 0);
}

/** 734 − 268 gives 14 − 8. */
export function createOnesCalculation(calculation: Calculation): Calculation {
  const { leftDigit, rightDigit, carryOut } = getColumn(calculation, 0);
  const { operator } = calculation;
  return createCalculation(
    operator === '−' ? leftDigit + 10 * carryOut : leftDigit,
    operator,
    rightDigit,
  );
}

/** Draws a calculation with `carryCount` carries and no 0 or 1 in the calculation of its ones. */
export function drawColumnCalculation(
  { ranges, carryCount }: z.infer<typeof columnParametersSchema>,
  random: Random,
): Calculation {
  return drawUntil(
    () => drawCalculation(ranges, random),
    (calculation) => {
      const { left, right, result } = createOnesCalculation(calculation);
      return (
        Math.min(left, right, result) > 1 && listCarryColumns(calculation).length === carryCount
      );
    },
  );
}

/** Returns the carry row as the "Ergänzen" method and written addition note it. */
export function formatCarryRow(calculation: Calculation): string {
  return listExponents(calculation.result)
    .map((exponent) => computeCarry(calculation, exponent) || ' ')
    .join('');
}

/** Writes `calculation` on squared paper. `texts` replaces operands and fills the empty rows. */
export function createColumnFigure(
  calculation: Calculation,
  texts: { left?: string; right?: string; carries?: string; result?: string } = {},
): FigureSource {
  const {
    left = String(calculation.left),
    right = String(calculation.right),
    carries = '',
    result = '',
  } = texts;
  const operandRows =
    calculation.operator === '·'
      ? [{ text: `${left}·${right}`, hasRuleBelow: true }]
      : [
          { text: left },
          { text: `${calculation.operator} ${right.padStart(left.length)}` },
          { text: carries, isCarry: true, hasRuleBelow: true },
        ];
  return { type: 'columnArithmetic', rows: [...operandRows, { text: result }] };
}

/** A subtraction shows no carries, because its two methods note them differently. */
export function createSolvedColumnFigure(calculation: Calculation): FigureSource {
  const carries = calculation.operator === '+' ? formatCarryRow(calculation) : '';
  return createColumnFigure(calculation, { carries, result: String(calculation.result) });
}

/** Creates an alternative route that asks for the ones column. */
export function createOnesTask(calculation: Calculation): TaskSource {
  const ones = createOnesCalculation(calculation);
  const regrouping =
    ones.left >= 10 ? ` Aus der ${ones.left - 10} oben wird eine ${ones.left}.` : '';
  return createResultTask(ones, `Rechne zuerst nur die Einer.${regrouping}`);
}
