import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  formatCalculationId,
  formatEquation,
  formatTerm,
  listIncorrectResults,
} from './shared/calculations';
import {
  describeRelation,
  getRelation,
  listRelationOptions,
  RELATION_HINT,
} from './shared/comparisons';
import { createResultTask } from './shared/explanation';
import { createCalculationFigure } from './shared/figures';

export default defineGenerator({
  parameters: z.strictObject({
    ranges: calculationRangesSchema,
    hasFigure: z.boolean().default(true),
  }),
  generateExercise({ ranges, hasFigure }, random) {
    const calculation = drawCalculation(ranges, random);
    const { result } = calculation;
    const term = formatTerm(calculation);
    const number = random.pickItem([result, ...listIncorrectResults(calculation)]);
    return {
      id: formatCalculationId(calculation),
      format: 'clozeSelect',
      prompt: 'Rechne und vergleiche. Welches Zeichen passt?',
      figure: hasFigure ? createCalculationFigure(calculation) : undefined,
      text: `${term} _ ${formatNumber(number)}`,
      gaps: [listRelationOptions(result, number)],
      help: [
        `Rechne zuerst ${term} aus.`,
        `Vergleiche dein Ergebnis mit ${formatNumber(number)}. Ist es kleiner, größer oder gleich groß?`,
        RELATION_HINT,
      ],
      solution: [
        formatEquation(calculation),
        describeRelation(result, number),
        `${term} **${getRelation(result, number)}** ${formatNumber(number)}`,
      ],
      altRoute: createResultTask(calculation),
    };
  },
});
