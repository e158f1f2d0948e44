import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawUnequalOperands } from './shared/calculationRanges';
import {
  createCalculation,
  formatCalculationId,
  formatEquation,
  invertCalculation,
  type Operator,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createCalculationFigure, createJumpFigure } from './shared/figures';

const INVERSE_HINTS: Record<Operator, string> = {
  '+': 'Was dazugekommen ist, nimmst du wieder weg.',
  '−': 'Was du weggenommen hast, legst du wieder dazu.',
  '·': 'Das Malnehmen machst du durch Teilen rückgängig.',
  ':': 'Das Teilen machst du durch Malnehmen rückgängig.',
};

/** "Umkehraufgabe". Every option is a true equation, so only its relation to the task decides. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUnequalOperands(ranges, random);
    const { left, operator, right, result } = calculation;
    const inverse = invertCalculation(calculation);
    // Children confuse the inverse with the equation that swaps the two smaller numbers.
    const swapped =
      result > left
        ? createCalculation(right, operator, left)
        : createCalculation(left, operator, result);
    const neighbor = createCalculation(
      result - (operator === '·' ? right : 1),
      inverse.operator,
      right,
    );
    const isAdditive = operator === '+' || operator === '−';
    return {
      id: formatCalculationId(calculation),
      format: 'singleChoice',
      prompt: `Finde die Umkehraufgabe zu ${formatEquation(calculation)}.`,
      figure: isAdditive ? createJumpFigure([calculation]) : createCalculationFigure(calculation),
      correct: formatEquation(inverse),
      wrong: [swapped, neighbor].map(formatEquation),
      help: [`Die Umkehraufgabe führt wieder zurück zur ${left}.`, INVERSE_HINTS[operator]],
      solution: [
        `Beginne beim Ergebnis ${result}.`,
        INVERSE_HINTS[operator],
        `**${formatEquation(inverse)}**`,
      ],
      solutionFigure: isAdditive ? createJumpFigure([inverse]) : undefined,
      altRoute: createResultTask(inverse, 'Gehe den Weg zurück. Wo kommst du an?'),
    };
  },
});
