import { defineGenerator } from '@/content/source/generator';

import {
  createCalculation,
  createStep,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createCalculationFigure } from './shared/figures';
import { divisionRangesSchema, drawDivision } from './shared/remainders';

export default defineGenerator({
  parameters: divisionRangesSchema,
  generateExercise(ranges, random) {
    const { dividend, divisor, quotient, remainder } = drawDivision(ranges, random);
    const product = createCalculation(quotient, '·', divisor);
    return {
      id: `${dividend}-${divisor}`,
      format: 'numberInput',
      prompt: 'Welche Zahl wurde geteilt?',
      equation: `_ : ${divisor} = ${quotient} Rest ${remainder}`,
      answer: dividend,
      help: [
        {
          text: `Rechne rückwärts. Beginne mit der Malaufgabe ${formatTerm(product)}.`,
          figure: createCalculationFigure(product),
        },
        `Der Rest ${remainder} gehört auch zur gesuchten Zahl. Rechne ihn dazu.`,
      ],
      solution: [
        `Die Umkehraufgabe: ${formatEquation(product)}`,
        `Mit dem Rest: ${formatSolvedEquation(createStep(product.result, dividend))}`,
      ],
      altRoute: createResultTask(product, 'Rechne zuerst die Malaufgabe.'),
    };
  },
});
