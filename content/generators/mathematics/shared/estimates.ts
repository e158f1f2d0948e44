import { formatNumber } from '@/content/build/text';
import type { Random } from '@/domain/random';

import { type CalculationRanges, drawCalculation } from './calculationRanges';
import { type Calculation, createCalculation } from './calculations';
import { roundToUnit } from './numbers';
import { getLeadingExponent, getPlaceValue } from './placeValues';
import { drawUntil } from './ranges';
import { formatList } from './wording';

const MAX_RELATIVE_ERROR = 0.15;

function roundToLeadingDigit(number: number): number {
  return roundToUnit(number, 10 ** getLeadingExponent(number));
}

/** Creates the "Überschlag": a nearby calculation with round operands. */
export function createEstimate({ left, operator, right, result }: Calculation): Calculation {
  if (operator === ':') return createCalculation(roundToLeadingDigit(result) * right, ':', right);
  if (operator === '·')
    return createCalculation(roundToLeadingDigit(left), '·', roundToLeadingDigit(right));
  const unit = 10 ** getLeadingExponent(Math.min(left, right));
  return createCalculation(roundToUnit(left, unit), operator, roundToUnit(right, unit));
}

/** Tells the child how `createEstimate` simplifies the operands. */
export function describeEstimation({ left, operator, right }: Calculation): string {
  if (operator === ':')
    return `Suche nahe bei ${formatNumber(left)} eine Zahl, die du leicht durch ${right} teilen kannst.`;
  if (operator !== '·')
    return `Runde beide Zahlen auf ${getPlaceValue(getLeadingExponent(Math.min(left, right))).plural}.`;
  const roundings = [left, right]
    .filter((factor) => factor > 10)
    .map(
      (factor) => `${formatNumber(factor)} auf ${getPlaceValue(getLeadingExponent(factor)).plural}`,
    );
  return `Runde ${formatList(roundings)}.`;
}

/** Draws a calculation whose estimate is close to its result but not equal to it. */
export function drawEstimableCalculation(ranges: CalculationRanges, random: Random): Calculation {
  return drawUntil(
    () => drawCalculation(ranges, random),
    (calculation) => {
      const estimate = createEstimate(calculation);
      const error = Math.abs(estimate.result / calculation.result - 1);
      return estimate.left !== calculation.left && error > 0 && error <= MAX_RELATIVE_ERROR;
    },
  );
}
