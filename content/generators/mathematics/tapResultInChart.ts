import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import { type Calculation, formatCalculationId, formatTerm } from './shared/calculations';
import { roundDown } from './shared/numbers';
import { drawUntil } from './shared/ranges';
import { explainCalculation } from './shared/strategies';

const ROW_COUNT = 4;
const COLUMN_COUNT = 5;

/** Returns the first number of the half row of the hundred chart that contains `number`. */
function getHalfRowStart(number: number): number {
  return roundDown(number - 1, COLUMN_COUNT) + 1;
}

function isWithinExcerpt({ left, result }: Calculation): boolean {
  const distance = Math.abs(getHalfRowStart(left) - getHalfRowStart(result));
  return distance % 10 === 0 && distance < ROW_COUNT * 10;
}

/** Adds or subtracts by moving through an excerpt of the hundred chart. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUntil(() => drawCalculation(ranges, random), isWithinExcerpt);
    const { left, operator, result } = calculation;
    const rowStart = getHalfRowStart(Math.min(left, result));
    const lastExcerptStart = 100 - ROW_COUNT * 10 + (rowStart % 10);
    const explanation = explainCalculation(calculation);
    const chartRule =
      operator === '+'
        ? 'Ein Feld nach unten ist ein Zehner mehr. Ein Feld nach rechts ist ein Einer mehr.'
        : 'Ein Feld nach oben ist ein Zehner weniger. Ein Feld nach links ist ein Einer weniger.';
    return {
      ...explanation,
      id: formatCalculationId(calculation),
      format: 'tapImage',
      prompt: `Rechne ${formatTerm(calculation)} an der Hundertertafel. Tippe auf das Ergebnis.`,
      figure: {
        type: 'hundredChart',
        firstNumber: Math.min(rowStart, lastExcerptStart),
        rowCount: ROW_COUNT,
        columnCount: COLUMN_COUNT,
        highlightedNumbers: [left],
      },
      answer: [result],
      help: [chartRule, ...explanation.help],
    };
  },
});
