import { defineGenerator } from '@/content/source/generator';

import { formatCalculationId, formatTerm } from './shared/calculations';
import {
  columnParametersSchema,
  createColumnFigure,
  drawColumnCalculation,
} from './shared/columns';
import { explainColumnCalculation } from './shared/columnStrategies';

export default defineGenerator({
  parameters: columnParametersSchema,
  generateExercise(parameters, random) {
    const calculation = drawColumnCalculation(parameters, random);
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: `Rechne ${formatTerm(calculation)} schriftlich auf einem Blatt. Tippe dann das Ergebnis ein.`,
      figure: createColumnFigure(calculation),
      answer: calculation.result,
      ...explainColumnCalculation(calculation),
    };
  },
});
