import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { convertToUnit } from './shared/money';
import { explainDistance } from './shared/strategies';

/** `priceCents` and `paidCents` are both whole euros or both below one euro. */
export default defineGenerator({
  parameters: z.strictObject({
    product: z.string(),
    picture: pictureIdSchema,
    priceCents: z.int(),
    paidCents: z.int(),
  }),
  generateExercise({ product, picture, priceCents, paidCents }) {
    const { amount: price, unit } = convertToUnit(priceCents);
    const { amount: paid } = convertToUnit(paidCents);
    const explanation = explainDistance(price, paid);
    return {
      ...explanation,
      id: `${product}-${price}-${paid}`,
      format: 'numberInput',
      prompt: `Du zahlst mit ${paid} ${unit}. Wie viel bekommst du zurück?`,
      equation: `_ ${unit}`,
      figure: { type: 'text', title: product, text: `${price} ${unit}`, picture, isSpoken: true },
      answer: paid - price,
      help: ['Du bekommst zurück, was du zu viel gegeben hast.', ...explanation.help],
      solution: [...explanation.solution, `Du bekommst **${paid - price} ${unit}** zurück.`],
    };
  },
});
