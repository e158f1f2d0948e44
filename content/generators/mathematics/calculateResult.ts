import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import { formatCalculationId, formatTerm } from './shared/calculations';
import { createCalculationFigure } from './shared/figures';
import { isBeyondTimesTables } from './shared/partialCalculations';
import { explainCalculation } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({
    ranges: calculationRangesSchema,
    hasFigure: z.boolean().default(true),
  }),
  generateExercise({ ranges, hasFigure }, random) {
    const calculation = drawCalculation(ranges, random);
    const figureName = isBeyondTimesTables(calculation) ? 'Die Tabelle' : 'Das Bild';
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: hasFigure ? `Rechne aus. ${figureName} hilft dir.` : 'Rechne im Kopf.',
      equation: `${formatTerm(calculation)} = _`,
      figure: hasFigure ? createCalculationFigure(calculation) : undefined,
      answer: calculation.result,
      ...explainCalculation(calculation),
    };
  },
});
