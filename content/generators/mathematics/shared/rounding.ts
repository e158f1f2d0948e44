import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { FigureSource } from '@/content/source/exerciseSource';
import type { Random } from '@/domain/random';

import { roundDown, roundToUnit } from './numbers';
import { getDigit, getPlaceValue } from './placeValues';
import { drawNumber, drawUntil, rangeSchema } from './ranges';

export const roundingSchema = z.strictObject({
  numbers: rangeSchema,
  /** 1 rounds to tens, 2 to hundreds, and so on. */
  exponent: z.int().min(1).max(5),
});

export const ROUNDING_RULE =
  'Bei 0, 1, 2, 3 und 4 rundest du ab. Bei 5, 6, 7, 8 und 9 rundest du auf.';

/** Draws a number that is no multiple of ten to the power of `exponent`. */
export function drawUnroundedNumber(
  { numbers, exponent }: z.infer<typeof roundingSchema>,
  random: Random,
): number {
  return drawUntil(
    () => drawNumber(numbers, random),
    (number) => number % 10 ** exponent > 0,
  );
}

export function describeDecidingDigit(exponent: number): string {
  return `Beim Runden auf ${getPlaceValue(exponent).plural} entscheidet die ${getPlaceValue(exponent - 1).plural}stelle.`;
}

/** Gives "347 wird wegen der 4 abgerundet auf **300**." */
export function describeRounding(number: number, exponent: number): string {
  const rounded = roundToUnit(number, 10 ** exponent);
  const direction = rounded > number ? 'aufgerundet' : 'abgerundet';
  return `${formatNumber(number)} wird wegen der ${getDigit(number, exponent - 1)} ${direction} auf **${formatNumber(rounded)}**.`;
}

/** Marks `number` between its neighbouring multiples of `unit`. */
export function createNeighborFigure(number: number, unit: number): FigureSource {
  const min = roundDown(number, unit);
  const max = min + unit;
  return {
    type: 'numberLine',
    min,
    max,
    tickStep: unit / 10,
    labeledValues: [min, max],
    markers: [{ value: number, label: formatNumber(number) }],
  };
}
