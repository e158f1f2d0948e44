import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import {
  createPlaceValueFigure,
  drawVariedNumber,
  getLeadingExponent,
  getPlaceValue,
  listDigits,
} from './shared/placeValues';
import { rangeSchema } from './shared/ranges';
import { formatList, formatSum } from './shared/wording';

/** Reads a number from base-ten blocks or from counters in a place-value table. */
export default defineGenerator({
  parameters: z.strictObject({
    numbers: rangeSchema,
    /** `blocks` needs three-digit numbers. */
    display: z.enum(['blocks', 'counters']),
    /** Shows one unit of the highest place value as ten of the next lower one. */
    isUnbundled: z.boolean().default(false),
  }),
  generateExercise({ numbers, display, isUnbundled }, random) {
    const number = drawVariedNumber(numbers, random);
    const [leadingDigit = 0, secondDigit = 0, ...lowerDigits] = listDigits(number);
    const [firstCount, secondCount] = isUnbundled
      ? [leadingDigit - 1, secondDigit + 10]
      : [leadingDigit, secondDigit];
    const values = [firstCount, secondCount, ...lowerDigits];
    const exponent = getLeadingExponent(number);
    const { symbol, plural } = getPlaceValue(exponent);
    const figure: FigureSource =
      display === 'blocks'
        ? { type: 'baseTenBlocks', hundreds: firstCount, tens: secondCount, ones: number % 10 }
        : { type: 'placeValueTable', values, display };
    const parts = values.map((count, index) => count * 10 ** (exponent - index));
    return {
      id: `${display}-${values.join('-')}`,
      format: 'numberInput',
      prompt: 'Welche Zahl ist hier gelegt?',
      figure,
      answer: number,
      help: [
        display === 'blocks'
          ? 'Eine Platte ist ein Hunderter, eine Stange ein Zehner und ein kleiner Würfel ein Einer.'
          : `Zähle die Plättchen in jeder Spalte. Ganz links liegen die ${plural}.`,
        isUnbundled
          ? `Es sind ${secondCount} ${getPlaceValue(exponent - 1).plural}. Tausche 10 davon in einen ${plural}.`
          : 'Schreibe für jede Stelle eine Ziffer. Liegt dort nichts, schreibst du eine 0.',
      ],
      solution: [
        `Hier liegen ${formatList(values.map((count, index) => `${count} ${getPlaceValue(exponent - index).symbol}`))}.`,
        formatSum(parts.filter((part) => part > 0)),
        `Die Zahl heißt **${formatNumber(number)}**.`,
      ],
      solutionFigure: createPlaceValueFigure(number),
      altRoute: {
        format: 'numberInput',
        prompt:
          display === 'blocks'
            ? 'Wie viele Hunderterplatten siehst du?'
            : `Wie viele Plättchen liegen in der Spalte ${symbol}?`,
        figure,
        answer: firstCount,
        help: [
          display === 'blocks'
            ? 'Zähle nur die großen Quadrate.'
            : 'Zähle nur in der Spalte ganz links.',
        ],
        solution: [
          `Du zählst **${firstCount}**. Das steht für ${formatNumber(firstCount * 10 ** exponent)}.`,
        ],
      },
    };
  },
});
