import { z } from 'zod';

import type { Random } from '@/domain/random';

import { swapTensAndOnes } from './numbers';

const MAX_ATTEMPT_COUNT = 20_000;

/** `[min, max]`, both inclusive, or `[min, max, step]`. */
export const rangeSchema = z.tuple([z.int(), z.int(), z.int().positive().optional()]);
export type NumberRange = z.infer<typeof rangeSchema>;

export function drawNumber([min, max, step = 1]: NumberRange, random: Random): number {
  return min + step * random.nextInteger(0, Math.floor((max - min) / step));
}

export function drawBoolean(random: Random): boolean {
  return random.pickItem([true, false]);
}

/** Calls `drawValue` until `isAccepted` holds for its result. */
export function drawUntil<Value>(
  drawValue: () => Value,
  isAccepted: (value: Value) => boolean,
): Value {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const value = drawValue();
    if (isAccepted(value)) return value;
  }
  throw new RangeError(
    `No accepted value in ${MAX_ATTEMPT_COUNT} draws; widen the ranges in the parameters`,
  );
}

/** Draws `count` values, at least one, whose `getKey` results differ. */
export function drawDistinct<Value>(
  count: number,
  drawValue: () => Value,
  getKey: (value: Value) => unknown = (value) => value,
): [Value, ...Value[]] {
  const values: [Value, ...Value[]] = [drawValue()];
  while (values.length < count) {
    const usedKeys = values.map(getKey);
    values.push(drawUntil(drawValue, (value) => !usedKeys.includes(getKey(value))));
  }
  return values;
}

/** Draws a number that `swapTensAndOnes` turns into another one of the same length. */
export function drawSwappableNumber(range: NumberRange, random: Random): number {
  return drawUntil(
    () => drawNumber(range, random),
    (value) => value % 10 > 0 && swapTensAndOnes(value) !== value,
  );
}
