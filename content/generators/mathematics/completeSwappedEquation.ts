import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawUnequalOperands } from './shared/calculationRanges';
import {
  createCalculation,
  formatCalculationId,
  formatEquation,
  formatTerm,
  listIncorrectResults,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createCalculationFigure } from './shared/figures';

/** "Tauschaufgabe" of a sum or product. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUnequalOperands(ranges, random);
    const { left, operator, right, result } = calculation;
    const swapped = createCalculation(right, operator, left);
    return {
      id: formatCalculationId(calculation),
      format: 'clozeSelect',
      prompt: `Bilde die Tauschaufgabe zu ${formatTerm(calculation)} und rechne.`,
      figure: createCalculationFigure(operator === '+' ? swapped : calculation),
      text: `_ ${operator} _ = _`,
      gaps: [
        [right, left, result],
        [left, right, result],
        [result, ...listIncorrectResults(swapped)],
      ],
      help: [
        'Bei der Tauschaufgabe wechseln beide Zahlen ihren Platz.',
        'Die hintere Zahl kommt nach vorn. Rechne dann mit dem Bild.',
      ],
      solution: [
        `${left} und ${right} tauschen den Platz. Das Ergebnis bleibt gleich.`,
        `**${formatEquation(swapped)}**`,
      ],
      altRoute: createResultTask(swapped, 'Die Zahlen sind schon getauscht. Rechne aus.'),
    };
  },
});
