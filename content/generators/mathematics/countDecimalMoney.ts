import { defineGenerator } from '@/content/source/generator';

import { formatEuros } from './shared/measures';
import {
  createPurseTask,
  describePurse,
  drawPurse,
  formatMoney,
  purseSchema,
} from './shared/money';
import { sumNumbers } from './shared/numbers';
import { drawUntil } from './shared/ranges';

export default defineGenerator({
  parameters: purseSchema,
  generateExercise(parameters, random) {
    const isCentCoin = (value: number): boolean => value < 100;
    const cents = drawUntil(
      () => drawPurse(parameters, random),
      (pieces) => {
        const coins = pieces.filter(isCentCoin);
        return coins.length > 1 && coins.length < pieces.length && sumNumbers(coins) < 100;
      },
    );
    const total = sumNumbers(cents);
    return {
      id: String(total),
      format: 'numberInput',
      prompt: 'Wie viel Geld ist das? Schreibe mit Komma.',
      equation: '_ €',
      figure: { type: 'money', cents },
      answer: total / 100,
      help: [
        'Zähle zuerst die ganzen Euro. Sie stehen vor dem Komma.',
        `Rechne dann ${cents.filter(isCentCoin).map(formatMoney).join(' + ')}. Für die Cent gibt es nach dem Komma immer zwei Stellen.`,
      ],
      solution: [...describePurse(cents), `${formatMoney(total)} = **${formatEuros(total)}**`],
      altRoute: createPurseTask(cents.filter(isCentCoin), 'Zähle zuerst nur die Cent.'),
    };
  },
});
