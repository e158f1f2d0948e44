import { z } from 'zod';

import type { TaskSource } from '@/content/source/exerciseSource';
import { moneySchema } from '@/domain/figures/measureFigures';
import type { Random } from '@/domain/random';

import { formatMeasure } from './measures';
import { sumNumbers } from './numbers';
import { drawUntil } from './ranges';

export const denominationsSchema = moneySchema.shape.cents;
type Denominations = z.infer<typeof denominationsSchema>;

export const purseSchema = z.strictObject({
  /** In cents. */
  denominations: denominationsSchema,
  pieceCount: z.int().min(2),
  maxCents: z.int(),
});

/** Draws coins and notes, the highest value first. */
export function drawPurse(
  { denominations, pieceCount, maxCents }: z.infer<typeof purseSchema>,
  random: Random,
): Denominations {
  return drawUntil(
    () => Array.from({ length: pieceCount }, () => random.pickItem(denominations)),
    (cents) => sumNumbers(cents) <= maxCents,
  ).sort((first, second) => second - first);
}

/** 250 gives "2 € 50 ct", the notation used before the decimal comma is taught. */
export function formatMoney(cents: number): string {
  return formatMeasure(cents, '€', 'mixed');
}

/** Formats `cents` as the object of a sentence, where 1 € is spoken "einen Euro". */
export function formatAccusativeMoney(cents: number): string {
  if (cents === 1) return '((1 ct|einen Cent))';
  return cents === 100 ? '((1 €|einen Euro))' : formatMoney(cents);
}

/** Converts whole euros, or an amount below one euro, to a number and its unit. */
export function convertToUnit(cents: number): { amount: number; unit: string } {
  return cents < 100 ? { amount: cents, unit: 'ct' } : { amount: cents / 100, unit: '€' };
}

/** Adds up the euro pieces and the cent pieces in one solution step each. */
export function describePurse(cents: number[]): string[] {
  return [cents.filter((value) => value >= 100), cents.filter((value) => value < 100)]
    .filter((pieces) => pieces.length > 1)
    .map((pieces) => `${pieces.map(formatMoney).join(' + ')} = ${formatMoney(sumNumbers(pieces))}`);
}

/** Creates an alternative route that asks for the total of `cents`, which share one unit. */
export function createPurseTask(
  cents: Denominations,
  prompt = 'Zähle zuerst nur dieses Geld.',
): TaskSource {
  const { amount, unit } = convertToUnit(sumNumbers(cents));
  return {
    format: 'numberInput',
    prompt,
    equation: `_ ${unit}`,
    figure: { type: 'money', cents },
    answer: amount,
    help: ['Die Zahl auf dem Geld zeigt dir seinen Wert.'],
    solution: [...describePurse(cents), `Du siehst **${amount} ${unit}**.`],
  };
}
