import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { createCalculation } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { formatEuros } from './shared/measures';
import { formatMoney } from './shared/money';
import { roundDown, sumNumbers } from './shared/numbers';

/** The noun, its picture, and its price in cents, which is above one euro and not whole euros. */
const productSchema = z.tuple([z.string(), pictureIdSchema, z.int().min(101)]);

export default defineGenerator({
  parameters: z.strictObject({ products: z.tuple([productSchema, productSchema]) }),
  generateExercise({ products }) {
    const [[firstName, , firstPrice], [secondName, , secondPrice]] = products;
    const prices = [firstPrice, secondPrice];
    const euroParts = prices.map((price) => roundDown(price, 100));
    const euroTerm = euroParts.map(formatMoney).join(' + ');
    const euroSum = formatMoney(sumNumbers(euroParts));
    const centSum = createCalculation(firstPrice % 100, '+', secondPrice % 100);
    const centTerm = `${centSum.left} ct + ${centSum.right} ct`;
    return {
      id: prices.join('-'),
      format: 'numberInput',
      prompt: `Wie viel kosten ${firstName} und ${secondName} zusammen?`,
      equation: '_ €',
      hasDecimalKey: true,
      figure: {
        type: 'scene',
        backdrop: 'shelf',
        rows: [products.map(([, picture, price]) => `${formatEuros(price)} @${picture}`)],
      },
      answer: sumNumbers(prices) / 100,
      help: [
        `Rechne zuerst die Euro zusammen: ${euroTerm}.`,
        `Rechne dann die Cent: ${centTerm}.${centSum.result >= 100 ? ' Tausche 100 ct in einen Euro.' : ''}`,
      ],
      solution: [
        `Die Euro: ${euroTerm} = ${euroSum}`,
        `Die Cent: ${centTerm} = ${centSum.result} ct`,
        `${euroSum} + ${formatEuros(centSum.result)} = **${formatEuros(sumNumbers(prices))}**`,
      ],
      altRoute: createResultTask(centSum, 'Rechne zuerst nur die Cent zusammen.'),
    };
  },
});
