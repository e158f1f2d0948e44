import { z } from 'zod';

import { formatNumber } from '@/content/build/text';

import { roundDown, selectDistractors, splitByPlaceValue } from './numbers';
import { countTrailingZeros } from './placeValues';

export const operatorSchema = z.enum(['+', '−', '·', ':']);
export type Operator = z.infer<typeof operatorSchema>;

export interface Calculation {
  left: number;
  operator: Operator;
  right: number;
  result: number;
}

interface Operation {
  name: string;
  inverse: Operator;
  computeResult(left: number, right: number): number;
}

const OPERATIONS: Record<Operator, Operation> = {
  '+': { name: 'plus', inverse: '−', computeResult: (left, right) => left + right },
  '−': { name: 'minus', inverse: '+', computeResult: (left, right) => left - right },
  '·': { name: 'times', inverse: ':', computeResult: (left, right) => left * right },
  ':': { name: 'by', inverse: '·', computeResult: (left, right) => left / right },
};

export function createCalculation(left: number, operator: Operator, right: number): Calculation {
  return { left, operator, right, result: OPERATIONS[operator].computeResult(left, right) };
}

/** Creates the addition or subtraction that leads from `start` to `end`. */
export function createStep(start: number, end: number): Calculation {
  return createCalculation(start, end < start ? '−' : '+', Math.abs(end - start));
}

/** 3 + 4 = 7 gives 7 − 4 = 3. */
export function invertCalculation({ operator, right, result }: Calculation): Calculation {
  return createCalculation(result, OPERATIONS[operator].inverse, right);
}

/** Whether the ones of an addition or subtraction pass a multiple of ten: 38 + 7, but not 38 + 2. */
export function isCrossingTen({ left, operator, right }: Calculation): boolean {
  if (operator === '+') return (left % 10) + (right % 10) > 10;
  return left % 10 > 0 && left % 10 < right % 10;
}

/** Splits an addition or subtraction as taught: by place value, or at the next multiple of ten. */
export function splitIntoSteps(calculation: Calculation): [Calculation, ...Calculation[]] {
  const { left, operator, right, result } = calculation;
  const [highestPart = right] = splitByPlaceValue(right);
  if (highestPart < right) {
    const firstStep = createCalculation(left, operator, highestPart);
    const remainder = createStep(firstStep.result, result);
    return [firstStep, ...(remainder.right < 10 ? [remainder] : splitIntoSteps(remainder))];
  }
  if (!isCrossingTen(calculation)) return [calculation];
  const ten = roundDown(Math.max(left, result), 10);
  return [createStep(left, ten), createStep(ten, result)];
}

/** Lists deviations that keep the trailing zeros or the last digit of a large `result`. */
function listPlaceValueErrors(result: number): number[] {
  const unit = result < 30 ? 1 : 10 ** Math.max(1, countTrailingZeros(result));
  return [-unit, unit, -2 * unit, 2 * unit];
}

/** Lists two or three results of typical errors: miscounting, a lost ten, a neighbouring product. */
export function listIncorrectResults({ operator, left, right, result }: Calculation): number[] {
  const direction = operator === '+' ? 1 : -1;
  let offsets = [-direction, direction, 2, 3];
  if (Math.max(left, result) > 100) offsets = listPlaceValueErrors(result);
  else if (operator === '·') offsets = [right, -right, left + right - result];
  else if (operator !== ':' && result > 10 && right % 10 === 0) offsets = [-10, 10, -20];
  else if (result > 20) offsets = [-10 * direction, -direction, direction];
  return selectDistractors(
    result,
    offsets.map((offset) => result + offset),
    3,
  );
}

export function formatTerm({ left, operator, right }: Calculation): string {
  return `${formatNumber(left)} ${operator} ${formatNumber(right)}`;
}

export function formatEquation(calculation: Calculation): string {
  return `${formatTerm(calculation)} = ${formatNumber(calculation.result)}`;
}

/** Formats the equation with a bold result, for the last step of a solution path. */
export function formatSolvedEquation(calculation: Calculation): string {
  return `${formatTerm(calculation)} = **${formatNumber(calculation.result)}**`;
}

/** Builds an exercise id that does not depend on the order of `calculations`. */
export function formatCalculationId(...calculations: Calculation[]): string {
  return calculations
    .map(({ left, operator, right }) => `${left}-${OPERATIONS[operator].name}-${right}`)
    .sort()
    .join('-');
}
