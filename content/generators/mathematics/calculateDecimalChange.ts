import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { createDistanceFigure } from './shared/figures';
import { formatEuros } from './shared/measures';
import { formatMoney } from './shared/money';
import { roundDown } from './shared/numbers';

export default defineGenerator({
  parameters: z.strictObject({
    /** With its capitalised article, in the singular: "Der Ball". */
    product: z.string(),
    picture: pictureIdSchema,
    /** Not whole euros, and more than one euro below the payment. */
    priceCents: z.int(),
    paidEuros: z.int(),
  }),
  generateExercise({ product, picture, priceCents, paidEuros }) {
    const paidCents = 100 * paidEuros;
    const nextEuro = roundDown(priceCents, 100) + 100;
    const price = formatEuros(priceCents);
    const centStep = nextEuro - priceCents;
    return {
      id: `${priceCents}-${paidEuros}`,
      format: 'numberInput',
      prompt: `${product} kostet ${price}. Du bezahlst mit ${paidEuros} €. Wie viel bekommst du zurück?`,
      equation: '_ €',
      figure: `${price} @${picture}`,
      answer: (paidCents - priceCents) / 100,
      help: [
        `Ergänze zuerst von ${price} bis ${formatMoney(nextEuro)}.`,
        `Ergänze dann weiter bis ${paidEuros} €. Beide Schritte zusammen sind das Rückgeld.`,
      ],
      solution: [
        `${price} + ${centStep} ct = ${formatMoney(nextEuro)}`,
        `${formatMoney(nextEuro)} + ${formatMoney(paidCents - nextEuro)} = ${paidEuros} €`,
        `Du bekommst **${formatEuros(paidCents - priceCents)}** zurück.`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Cent fehlen bis zum nächsten vollen Euro?',
        equation: `${price} + _ ct = ${formatMoney(nextEuro)}`,
        figure: createDistanceFigure(priceCents % 100, 100),
        answer: centStep,
        help: [`Ergänze von ${priceCents % 100} ct bis 100 ct.`],
        solution: [`${priceCents % 100} ct + **${centStep} ct** = 100 ct`],
      },
    };
  },
});
