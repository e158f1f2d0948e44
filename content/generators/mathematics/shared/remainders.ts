import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { TaskSource } from '@/content/source/exerciseSource';
import type { Random } from '@/domain/random';

import { createCalculation } from './calculations';
import { createResultTask } from './explanation';
import { drawNumber, drawUntil, rangeSchema } from './ranges';

export interface Division {
  dividend: number;
  divisor: number;
  quotient: number;
  remainder: number;
}

export const divisionRangesSchema = z.strictObject({
  divisors: rangeSchema,
  quotients: rangeSchema,
});

export function createDivision(quotient: number, divisor: number, remainder: number): Division {
  return { dividend: quotient * divisor + remainder, divisor, quotient, remainder };
}

/** Draws a division whose remainder is not zero and whose quotient differs from its divisor. */
export function drawDivision(
  { divisors, quotients }: z.infer<typeof divisionRangesSchema>,
  random: Random,
): Division {
  const divisor = drawNumber(divisors, random);
  const quotient = drawUntil(
    () => drawNumber(quotients, random),
    (value) => value !== divisor,
  );
  return createDivision(quotient, divisor, random.nextInteger(1, divisor - 1));
}

export function formatSolvedDivision({ dividend, divisor, quotient, remainder }: Division): string {
  return `${formatNumber(dividend)} : ${divisor} = **${quotient}${remainder > 0 ? ` Rest ${remainder}` : ''}**`;
}

/** Creates an alternative route that asks for the nearest division without a remainder. */
export function createExactDivisionTask({ divisor, quotient }: Division): TaskSource {
  return createResultTask(
    createCalculation(quotient * divisor, ':', divisor),
    'Rechne zuerst eine Aufgabe ohne Rest.',
  );
}
