import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  convertToUnit,
  createPurseTask,
  denominationsSchema,
  describePurse,
  formatAccusativeMoney,
  formatMoney,
} from './shared/money';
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
    const total = sumNumbers(cents);
    const isSufficient = total > priceCents;
    const isSameUnit = convertToUnit(total).unit === convertToUnit(priceCents).unit;
    const unitHints = isSameUnit ? [] : ['Ein Euro ist so viel wie 100 Cent.'];
    return {
      id: `${product}-${priceCents}`,
      format: 'trueFalse',
      prompt: `Du möchtest ${product} für ${price}. Dieses Geld reicht.`,
      figure: { type: 'money', cents },
      answer: isSufficient,
      help: [
        `Zähle zuerst das Geld. Beginne mit ${formatMoney(Math.max(...cents))}.`,
        `Hast du mehr oder weniger als ${formatAccusativeMoney(priceCents)}?`,
        ...unitHints,
      ],
      solution: [
        ...describePurse(cents),
        ...unitHints,
        isSufficient
          ? `Dein Geld ist mehr wert als ${price}. Es **reicht**.`
          : `Dein Geld ist weniger wert als ${price}. Es **reicht nicht**.`,
      ],
      altRoute: createPurseTask(cents, 'Wie viel Geld hast du?'),
    };
  },
});
