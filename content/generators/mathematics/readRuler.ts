import { defineGenerator } from '@/content/source/generator';

import {
  createRulerFigure,
  drawPencil,
  explainMeasurement,
  pencilRangesSchema,
} from './shared/rulers';

export default defineGenerator({
  parameters: pencilRangesSchema,
  generateExercise(ranges, random) {
    const pencil = drawPencil(ranges, random);
    return {
      id: `${pencil.start}-${pencil.length}`,
      format: 'numberInput',
      prompt: 'Wie lang ist der Stift?',
      equation: '_ cm',
      figure: createRulerFigure(pencil),
      answer: pencil.length,
      ...explainMeasurement(pencil),
    };
  },
});
