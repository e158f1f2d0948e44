import { z } from 'zod';

import type { Random } from '@/domain/random';

import {
  type Calculation,
  createCalculation,
  formatTerm,
  isCrossingTen,
  operatorSchema,
} from './calculations';
import { drawDistinct, drawNumber, drawUntil, rangeSchema } from './ranges';
import { explainCalculation } from './strategies';

export const calculationRangesSchema = z.strictObject({
  operator: operatorSchema,
  left: rangeSchema,
  right: rangeSchema,
  result: rangeSchema,
  /** Requires or excludes ones that pass a multiple of ten; both occur when omitted. */
  crossesTen: z.boolean().optional(),
});
export type CalculationRanges = z.infer<typeof calculationRangesSchema>;

function isWithinRanges(calculation: Calculation, ranges: CalculationRanges): boolean {
  const { result } = calculation;
  const [min, max, step = 1] = ranges.result;
  if (result < min || result > max || (result - min) % step !== 0) return false;
  return ranges.crossesTen === undefined || ranges.crossesTen === isCrossingTen(calculation);
}

/** True for 6 − 3, where help that names the operand 3 also names the result. */
function isResultInHelp(calculation: Calculation): boolean {
  const resultPattern = new RegExp(`\\b${calculation.result}\\b`);
  const helpTexts = explainCalculation(calculation).help.map((step) =>
    typeof step === 'string' ? step : step.text,
  );
  return [formatTerm(calculation), ...helpTexts].some((text) => resultPattern.test(text));
}

/** Draws a calculation within `ranges` whose help does not contain its result. */
export function drawCalculation(ranges: CalculationRanges, random: Random): Calculation {
  const { left, operator, right } = ranges;
  return drawUntil(
    () => createCalculation(drawNumber(left, random), operator, drawNumber(right, random)),
    (calculation) => isWithinRanges(calculation, ranges) && !isResultInHelp(calculation),
  );
}

/** Draws a calculation whose operands differ. */
export function drawUnequalOperands(ranges: CalculationRanges, random: Random): Calculation {
  return drawUntil(
    () => drawCalculation(ranges, random),
    ({ left, right }) => left !== right,
  );
}

/** Draws `count` calculations with different results. */
export function drawCalculations(
  count: number,
  ranges: CalculationRanges,
  random: Random,
): [Calculation, ...Calculation[]] {
  return drawDistinct(
    count,
    () => drawCalculation(ranges, random),
    ({ result }) => result,
  );
}
