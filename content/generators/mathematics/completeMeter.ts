import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createCalculation } from './shared/calculations';
import { createDistanceFigure } from './shared/figures';
import { drawNumber, drawUntil, rangeSchema } from './shared/ranges';
import { explainCalculation, explainDistance } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({ lengthsCm: rangeSchema }),
  generateExercise({ lengthsCm }, random) {
    const length = drawUntil(
      () => drawNumber(lengthsCm, random),
      (value) => value !== 50,
    );
    const difference = createCalculation(100, '−', length);
    const explanation =
      length % 10 === 0 ? explainCalculation(difference) : explainDistance(length, 100);
    return {
      ...explanation,
      id: String(length),
      format: 'numberInput',
      prompt: 'Wie viele Zentimeter fehlen bis zu einem Meter?',
      equation: `${length} cm + _ cm = 1 m`,
      figure: createDistanceFigure(length, 100),
      answer: difference.result,
      help: ['Ein Meter hat 100 Zentimeter.', ...explanation.help],
      solution: [
        'Ein Meter hat 100 Zentimeter.',
        ...explanation.solution,
        `Es fehlen **${difference.result} cm**.`,
      ],
    };
  },
});
