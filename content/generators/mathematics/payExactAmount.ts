import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  convertToUnit,
  denominationsSchema,
  describePurse,
  formatAccusativeMoney,
  formatMoney,
} from './shared/money';
import { sumNumbers } from './shared/numbers';
import { formatList } from './shared/wording';

export default defineGenerator({
  parameters: z.strictObject({
    /** With its capitalised article, in the singular: "Der Ball". */
    product: z.string(),
    /** At least two pieces that add up to the price, the highest value first. */
    payment: denominationsSchema.min(2),
    extraPieces: denominationsSchema,
  }),
  generateExercise({ product, payment, extraPieces }) {
    const cents = [...payment, ...extraPieces].sort((first, second) => second - first);
    const total = sumNumbers(payment);
    const price = formatMoney(total);
    const highestPiece = Math.max(...payment);
    const remainder = convertToUnit(total - highestPiece);
    const positions = payment.map(
      (piece, index) => cents.indexOf(piece) + index - payment.indexOf(piece) + 1,
    );
    return {
      id: `${product}-${total}`,
      format: 'tapImage',
      prompt: `${product} kostet ${price}. Tippe das passende Geld an.`,
      figure: { type: 'money', cents },
      answer: positions.map((position) => `#${position}`),
      help: [
        `Suche den größten Wert, der in ${price} passt.`,
        `Nimm zuerst ${formatAccusativeMoney(highestPiece)}. Wie viel fehlt dann noch?`,
      ],
      solution: [
        `Nimm zum Beispiel ${formatList(payment.map(formatAccusativeMoney))}.`,
        ...describePurse(payment),
        `Das sind genau **${price}**.`,
      ],
      solutionFigure: { type: 'money', cents: payment },
      altRoute: {
        format: 'numberInput',
        prompt: `Wie viel fehlt noch bis ${price}?`,
        equation: `_ ${remainder.unit}`,
        figure: { type: 'money', cents: payment.slice(0, 1) },
        answer: remainder.amount,
        help: ['Starte bei dem Geld im Bild. Ergänze bis zum Preis.'],
        solution: [
          `Von ${formatMoney(highestPiece)} bis ${price} brauchst du noch **${remainder.amount} ${remainder.unit}**.`,
        ],
      },
    };
  },
});
