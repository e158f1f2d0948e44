import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculations } from './shared/calculationRanges';
import { formatCalculationId, formatEquation, formatTerm } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { explainCalculation } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema, termCount: z.int().default(3) }),
  generateExercise({ ranges, termCount }, random) {
    const calculations = drawCalculations(termCount, ranges, random);
    const [example] = calculations;
    const sorted = [...calculations].sort((first, second) => first.result - second.result);
    return {
      id: formatCalculationId(...calculations),
      format: 'dragOrder',
      prompt: 'Ordne die Aufgaben. Beginne mit dem kleinsten Ergebnis.',
      order: sorted.map(formatTerm),
      help: [
        `Rechne erst alle Aufgaben aus, zum Beispiel ${formatTerm(example)}.`,
        ...explainCalculation(example).help,
      ],
      solution: [
        ...sorted.map(formatEquation),
        `Von klein nach groß: **${sorted.map(({ result }) => formatNumber(result)).join(', ')}**`,
      ],
      altRoute: createResultTask(example),
    };
  },
});
