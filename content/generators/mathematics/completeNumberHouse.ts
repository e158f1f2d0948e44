import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { drawDecomposition, explainMissingPart } from './shared/quantities';
import { drawBoolean, drawUntil, rangeSchema } from './shared/ranges';

/** "Zahlenhaus" with one solved floor as an example. */
export default defineGenerator({
  parameters: z.strictObject({ totals: rangeSchema }),
  generateExercise({ totals }, random) {
    const { total, part } = drawDecomposition(totals, random);
    const examplePart = drawUntil(
      () => random.nextInteger(0, total),
      (value) => value !== part && value !== total - part,
    );
    const explanation = explainMissingPart(total, part);
    return {
      ...explanation,
      id: `${total}-${part}`,
      format: 'numberInput',
      prompt: 'Welche Zahl fehlt im Zahlenhaus?',
      figure: {
        type: 'numberHouse',
        roof: total,
        rows: [[examplePart, total - examplePart], drawBoolean(random) ? [part, '?'] : ['?', part]],
      },
      answer: total - part,
      help: ['Zwei Zahlen nebeneinander ergeben zusammen die Zahl im Dach.', ...explanation.help],
    };
  },
});
