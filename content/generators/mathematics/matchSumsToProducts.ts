import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculations } from './shared/calculationRanges';
import { createCalculation, formatCalculationId, formatTerm } from './shared/calculations';
import { createCalculationFigure } from './shared/figures';
import { formatRepeatedSum } from './shared/multiplicativeStrategies';

export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const products = drawCalculations(3, ranges, random);
    const [example] = products;
    return {
      id: formatCalculationId(...products),
      format: 'matchPairs',
      prompt: 'Verbinde jede Malaufgabe mit ihrer Plusaufgabe.',
      pairs: products.map((product) => [formatTerm(product), formatRepeatedSum(product)]),
      help: [
        'Die erste Zahl sagt, wie oft du die zweite Zahl nimmst.',
        {
          text: `Bei ${formatTerm(example)} nimmst du ${example.left}-mal die ${example.right}.`,
          figure: createCalculationFigure(example),
        },
      ],
      solution: products.map(
        (product) => `${formatTerm(product)} = **${formatRepeatedSum(product)}**`,
      ),
      altRoute: {
        format: 'singleChoice',
        prompt: 'Welche Plusaufgabe passt zum Punktefeld?',
        figure: createCalculationFigure(example),
        correct: formatRepeatedSum(example),
        wrong: [formatRepeatedSum(createCalculation(example.left + 1, '·', example.right))],
        help: [`Für jede Reihe schreibst du eine ${example.right}.`],
        solution: [`Es sind ${example.left} Reihen: **${formatRepeatedSum(example)}**.`],
      },
    };
  },
});
