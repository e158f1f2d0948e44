import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createFrameFigure } from './shared/figures';
import { selectDistractors } from './shared/numbers';
import { drawDecomposition, explainMissingPart } from './shared/quantities';
import { rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({
    totals: rangeSchema,
    /** Whether the figure shows each part in its own colour. */
    hasColoredParts: z.boolean().default(true),
  }),
  generateExercise({ totals, hasColoredParts }, random) {
    const { total, part } = drawDecomposition(totals, random);
    const missingPart = total - part;
    return {
      id: `${total}-${part}`,
      format: 'clozeSelect',
      prompt: `Die ${total} ist zerlegt. Welcher Teil fehlt?`,
      figure: hasColoredParts ? createFrameFigure(part, missingPart) : createFrameFigure(total),
      text: `${total} = ${part} + _`,
      gaps: [
        [missingPart, ...selectDistractors(missingPart, [total, missingPart + 1, missingPart - 1])],
      ],
      ...explainMissingPart(total, part),
    };
  },
});
