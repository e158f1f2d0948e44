import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createFrameFigure } from './shared/figures';
import { explainQuantity } from './shared/quantities';
import { formatTruthValue } from './shared/wording';

export default defineGenerator({
  parameters: z.strictObject({ count: z.int().min(3).max(20), claim: z.int().min(2) }),
  generateExercise({ count, claim }) {
    const explanation = explainQuantity(count);
    return {
      ...explanation,
      id: `${count}-${claim}`,
      format: 'trueFalse',
      prompt: `Hier liegen ${claim} Plättchen.`,
      figure: createFrameFigure(count),
      answer: claim === count,
      solution: [...explanation.solution, formatTruthValue(claim === count)],
    };
  },
});
