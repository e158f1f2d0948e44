import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  type Calculation,
  formatCalculationId,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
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

/** Adds or subtracts by moving through an excerpt of the hundred chart. `ranges.right` holds whole tens. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUntil(() => drawCalculation(ranges, random), isWithinExcerpt);
    const { left, operator, right, result } = calculation;
    const rowStart = getHalfRowStart(Math.min(left, result));
    const lastExcerptStart = 100 - ROW_COUNT * 10 + (rowStart % 10);
    const [direction, change] = operator === '+' ? ['unten', 'mehr'] : ['oben', 'weniger'];
    const chartRule = `Ein Feld nach ${direction} ist ein Zehner ${change}.`;
    const distance = right === 10 ? 'ein Feld' : `${right / 10} Felder`;
    const move = `Gehe von der ${left} aus ${distance} nach ${direction}.`;
    return {
      ...explainCalculation(calculation),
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
      help: [`Lege deinen Finger auf die markierte ${left}.`, chartRule, move],
      solution: [chartRule, move, formatSolvedEquation(calculation)],
    };
  },
});
