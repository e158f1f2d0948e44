import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  formatCalculationId,
  formatEquation,
  formatTerm,
  splitIntoSteps,
} from './shared/calculations';
import { createQuantityFigure } from './shared/figures';
import { selectDistractors } from './shared/numbers';
import { explainCalculation } from './shared/strategies';

/** Asks how to split a one-digit operand at the next multiple of ten. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawCalculation({ ...ranges, crossesTen: true }, random);
    const { left, operator, right, result } = calculation;
    const [firstStep] = splitIntoSteps(calculation);
    const remainder = right - firstStep.right;
    const parts = [firstStep.right, remainder];
    return {
      ...explainCalculation(calculation),
      id: formatCalculationId(calculation),
      format: 'clozeSelect',
      prompt: `Zerlege die ${right}. Rechne zuerst bis zur ${firstStep.result}.`,
      figure: createQuantityFigure(left),
      text: `${formatTerm(calculation)} = ${left} ${operator} _ ${operator} _`,
      gaps: parts.map((part) => [
        part,
        ...selectDistractors(part, [right - part, part + 1, part - 1, part + 2]),
      ]),
      help: [
        `In die erste Lücke gehört der Schritt von ${left} bis ${firstStep.result}.`,
        `Beide Lücken ergeben zusammen ${right}.`,
      ],
      solution: [
        `Bis zum Zehner: ${formatEquation(firstStep)}`,
        `Also zerlegst du die ${right} in ${firstStep.right} und ${remainder}.`,
        `${left} ${operator} **${firstStep.right}** ${operator} **${remainder}** = ${result}`,
      ],
    };
  },
});
