import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createFrameFigure } from './shared/figures';
import { listSequence } from './shared/numbers';
import { explainMissingPart } from './shared/quantities';

export default defineGenerator({
  parameters: z.strictObject({ total: z.int().min(5).max(10) }),
  generateExercise({ total }, random) {
    const smallerParts = listSequence(1, 1, Math.ceil(total / 2) - 1);
    const example = random.pickItem(smallerParts);
    return {
      id: String(total),
      format: 'matchPairs',
      prompt: `Immer zwei Zahlen ergeben zusammen ${total}. Verbinde sie.`,
      figure: createFrameFigure(total),
      pairs: smallerParts.map((part) => [part, total - part]),
      help: [
        `Beginne mit der ${example}. Decke so viele Plättchen ab.`,
        'Die übrigen Plättchen zeigen dir die zweite Zahl.',
      ],
      solution: smallerParts.map((part) => `${part} + **${total - part}** = ${total}`),
      altRoute: explainMissingPart(total, example).altRoute,
    };
  },
});
