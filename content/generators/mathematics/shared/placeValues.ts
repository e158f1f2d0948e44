import { uniq } from 'es-toolkit';

import { formatNumber } from '@/content/build/text';
import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import type { Random } from '@/domain/random';

import { listSequence } from './numbers';
import { drawDistinct, drawNumber, drawUntil, type NumberRange } from './ranges';

interface PlaceValue {
  symbol: string;
  plural: string;
  dativePlural: string;
}

/** Indexed by the exponent of ten. */
const PLACE_VALUES: PlaceValue[] = [
  { symbol: 'E', plural: 'Einer', dativePlural: 'Einern' },
  { symbol: 'Z', plural: 'Zehner', dativePlural: 'Zehnern' },
  { symbol: 'H', plural: 'Hunderter', dativePlural: 'Hundertern' },
  { symbol: 'T', plural: 'Tausender', dativePlural: 'Tausendern' },
  { symbol: 'ZT', plural: 'Zehntausender', dativePlural: 'Zehntausendern' },
  { symbol: 'HT', plural: 'Hunderttausender', dativePlural: 'Hunderttausendern' },
  { symbol: 'M', plural: 'Millionen', dativePlural: 'Millionen' },
];

export function getPlaceValue(exponent: number): PlaceValue {
  const placeValue = PLACE_VALUES[exponent];
  if (!placeValue) throw new RangeError(`exponent ${exponent} is not an integer from 0 to 6`);
  return placeValue;
}

export function getDigit(number: number, exponent: number): number {
  return Math.floor(number / 10 ** exponent) % 10;
}

/** 305 gives `[3, 0, 5]`. */
export function listDigits(number: number): number[] {
  return [...String(number)].map(Number);
}

/** 305 gives 2. */
export function getLeadingExponent(number: number): number {
  return String(number).length - 1;
}

/** 305 gives `[2, 1, 0]`. */
export function listExponents(number: number): number[] {
  return listSequence(getLeadingExponent(number), -1, String(number).length);
}

export function countTrailingZeros(number: number): number {
  return String(number).length - String(number).replace(/0+$/, '').length;
}

/** Returns the exponent of the highest digit in which `first` and `second` differ. */
export function findDifferingExponent(first: number, second: number): number {
  return (
    listExponents(Math.max(first, second)).find(
      (exponent) => getDigit(first, exponent) !== getDigit(second, exponent),
    ) ?? 0
  );
}

/** 305 gives `["3 H", "5 E"]`. */
export function listPlaceValueTerms(number: number): string[] {
  return listExponents(number)
    .filter((exponent) => getDigit(number, exponent) > 0)
    .map((exponent) => `${getDigit(number, exponent)} ${getPlaceValue(exponent).symbol}`);
}

/** Draws a number with at least three different digits. */
export function drawVariedNumber(range: NumberRange, random: Random): number {
  return drawUntil(
    () => drawNumber(range, random),
    (number) => uniq(listDigits(number)).length >= 3,
  );
}

/** Draws `count` other numbers with the digits of `number` and no leading zero. */
export function drawDigitPermutations(
  count: number,
  number: number,
  random: Random,
): [number, ...number[]] {
  return drawDistinct(count, () =>
    drawUntil(
      () => Number(random.shuffleItems(listDigits(number)).join('')),
      (other) => other !== number && getLeadingExponent(other) === getLeadingExponent(number),
    ),
  );
}

export function createPlaceValueFigure(
  number: number,
  display: 'digits' | 'counters' = 'digits',
): FigureSource {
  return { type: 'placeValueTable', values: listDigits(number), display };
}

/** Writes `numbers` below each other on squared paper. */
export function createAlignedFigure(numbers: number[]): FigureSource {
  return { type: 'columnArithmetic', rows: numbers.map((number) => ({ text: String(number) })) };
}

/** Creates an alternative route that asks for one digit of `number`. */
export function createDigitTask(number: number, exponent: number): TaskSource {
  const { symbol, plural } = getPlaceValue(exponent);
  const answer = getDigit(number, exponent);
  return {
    format: 'numberInput',
    prompt: `Welche Ziffer steht bei ${formatNumber(number)} an der ${plural}stelle?`,
    figure: createPlaceValueFigure(number),
    answer,
    help: [`Suche in der Stellenwerttafel die Spalte ${symbol}.`],
    solution: [`An der ${plural}stelle steht die **${answer}**.`],
  };
}
