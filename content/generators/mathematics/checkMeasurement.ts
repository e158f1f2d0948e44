import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createRulerFigure,
  drawPencil,
  explainMeasurement,
  pencilRangesSchema,
} from './shared/rulers';
import { formatTruthValue } from './shared/wording';

/** A false claim ignores where the pencil starts, or counts ticks instead of gaps. */
export default defineGenerator({
  parameters: pencilRangesSchema.extend({ isTrue: z.boolean() }),
  generateExercise({ isTrue, ...ranges }, random) {
    const pencil = drawPencil(ranges, random);
    const claim = isTrue ? pencil.length : pencil.length + Math.max(pencil.start, 1);
    const explanation = explainMeasurement(pencil);
    return {
      ...explanation,
      id: `${pencil.start}-${pencil.length}`,
      format: 'trueFalse',
      prompt: `Der Stift ist ${claim} cm lang.`,
      figure: createRulerFigure(pencil),
      answer: isTrue,
      solution: [...explanation.solution, formatTruthValue(isTrue)],
    };
  },
});
