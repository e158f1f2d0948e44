import { formatNumber } from '@/content/build/text';

import { splitTensAndOnes, sumNumbers } from './numbers';

const LIST_FORMAT = new Intl.ListFormat('de');

/** `[1, 2, 3]` gives "1, 2 und 3". */
export function formatList(values: (string | number)[]): string {
  return LIST_FORMAT.format(
    values.map((value) => (typeof value === 'number' ? formatNumber(value) : value)),
  );
}

/** `[1, 2, 3]` gives "1 + 2 + 3 = 6". */
export function formatSum(summands: number[]): string {
  return `${summands.map(formatNumber).join(' + ')} = ${formatNumber(sumNumbers(summands))}`;
}

/** -3 gives "− 3". */
export function formatChange(change: number): string {
  return change < 0 ? `− ${formatNumber(-change)}` : `+ ${formatNumber(change)}`;
}

/** -3 gives "wird immer um 3 kleiner". */
export function describeStep(step: number): string {
  if (step === 0) return 'bleibt gleich';
  return `wird immer um ${formatNumber(Math.abs(step))} ${step > 0 ? 'größer' : 'kleiner'}`;
}

/** 47 gives "4 Zehner und 7 Einer". */
export function formatTensAndOnes(number: number): string {
  const { tens, ones } = splitTensAndOnes(number);
  return `${tens} Zehner und ${ones} Einer`;
}

/** The last solution step of a true-or-false statement. */
export function formatTruthValue(isTrue: boolean): string {
  return isTrue ? 'Der Satz stimmt.' : 'Der Satz stimmt nicht.';
}

/** Gives "einen Zehner" or "3 Zehner", as the object of a sentence. */
export function formatAccusativeCount(count: number, noun: 'Zehner' | 'Einer'): string {
  return `${count === 1 ? 'einen' : count} ${noun}`;
}
