import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createPurseTask, denominationsSchema, describePurse, formatMoney } from './shared/money';
import { sumNumbers } from './shared/numbers';

export default defineGenerator({
  parameters: z.strictObject({
    /** In the accusative, with its article: "einen Ball". */
    product: z.string(),
    priceCents: z.int(),
    /** Pieces of one unit, the highest value first, whose total differs from `priceCents`. */
    cents: denominationsSchema.min(2),
  }),
  generateExercise({ product, priceCents, cents }) {
    const price = formatMoney(priceCents);
    const isSufficient = sumNumbers(cents) > priceCents;
    return {
      id: `${product}-${priceCents}`,
      format: 'trueFalse',
      prompt: `Dieses Geld reicht für ${product} zu ${price}.`,
      figure: { type: 'money', cents },
      answer: isSufficient,
      help: [
        `Zähle zuerst das Geld. Beginne mit ${formatMoney(Math.max(...cents))}.`,
        `Hast du mehr oder weniger als ${price}?`,
      ],
      solution: [
        ...describePurse(cents),
        isSufficient
          ? `Das ist mehr als ${price}. Das Geld **reicht**.`
          : `Das ist weniger als ${price}. Das Geld **reicht nicht**.`,
      ],
      altRoute: createPurseTask(cents, 'Wie viel Geld hast du?'),
    };
  },
});
