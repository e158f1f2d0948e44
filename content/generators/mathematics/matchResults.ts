import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculations } from './shared/calculationRanges';
import { formatCalculationId, formatSolvedEquation, formatTerm } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { explainCalculation } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema, pairCount: z.int().default(3) }),
  generateExercise({ ranges, pairCount }, random) {
    const calculations = drawCalculations(pairCount, ranges, random);
    const [example] = calculations;
    return {
      id: formatCalculationId(...calculations),
      format: 'matchPairs',
      prompt: 'Verbinde jede Aufgabe mit ihrem Ergebnis.',
      pairs: calculations.map((calculation) => [formatTerm(calculation), calculation.result]),
      help: [`Beginne mit ${formatTerm(example)}.`, ...explainCalculation(example).help],
      solution: calculations.map(formatSolvedEquation),
      altRoute: createResultTask(example),
    };
  },
});
