import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createFrameFigure } from './shared/figures';
import { explainQuantity } from './shared/quantities';
import { drawNumber, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ counts: rangeSchema }),
  generateExercise({ counts }, random) {
    const count = drawNumber(counts, random);
    return {
      id: String(count),
      format: 'numberInput',
      prompt: 'Wie viele Plättchen sind es?',
      figure: createFrameFigure(count),
      answer: count,
      ...explainQuantity(count),
    };
  },
});
