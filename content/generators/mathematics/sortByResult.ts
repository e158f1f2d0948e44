import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculations } from './shared/calculationRanges';
import { formatCalculationId, formatEquation, formatTerm } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { explainCalculation } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema, threshold: z.int() }),
  generateExercise({ ranges, threshold }, random) {
    const [min, max] = ranges.result;
    const below = drawCalculations(2, { ...ranges, result: [min, threshold - 1] }, random);
    const above = drawCalculations(2, { ...ranges, result: [threshold + 1, max] }, random);
    const example = random.pickItem([...below, ...above]);
    return {
      id: formatCalculationId(...below, ...above),
      format: 'sorting',
      prompt: `Ist das Ergebnis kleiner oder größer als ${formatNumber(threshold)}? Sortiere.`,
      groups: [
        { category: `kleiner als ${formatNumber(threshold)}`, items: below.map(formatTerm) },
        { category: `größer als ${formatNumber(threshold)}`, items: above.map(formatTerm) },
      ],
      help: [
        `Rechne zuerst ${formatTerm(example)} und vergleiche mit ${formatNumber(threshold)}.`,
        ...explainCalculation(example).help,
      ],
      solution: [
        ...below.map(
          (term) => `${formatEquation(term)}. Das ist **kleiner** als ${formatNumber(threshold)}.`,
        ),
        ...above.map(
          (term) => `${formatEquation(term)}. Das ist **größer** als ${formatNumber(threshold)}.`,
        ),
      ],
      altRoute: createResultTask(example),
    };
  },
});
