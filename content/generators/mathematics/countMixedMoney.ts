import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createPurseTask,
  describePurse,
  drawPurse,
  formatMoney,
  purseSchema,
} from './shared/money';
import { sumNumbers } from './shared/numbers';

/** Asks for a total in euros and cents. */
export default defineGenerator({
  parameters: z.strictObject({ euroPurse: purseSchema, centPurse: purseSchema }),
  generateExercise({ euroPurse, centPurse }, random) {
    const euroPieces = drawPurse(euroPurse, random);
    const centPieces = drawPurse(centPurse, random);
    const cents = [...euroPieces, ...centPieces];
    const total = sumNumbers(cents);
    const euroError = Math.min(...euroPieces) * random.pickItem([-1, 1]);
    const centError = Math.min(...centPieces) * random.pickItem([-1, 1]);
    return {
      id: cents.join('-'),
      format: 'singleChoice',
      prompt: 'Wie viele Euro und Cent sind das?',
      figure: { type: 'money', cents: random.shuffleItems(cents) },
      correct: formatMoney(total),
      wrong: [total + euroError, total + centError, total + euroError + centError].map(formatMoney),
      help: [
        'Zähle Euro und Cent getrennt.',
        {
          text: 'So ist das Geld geordnet: erst die Euro, dann die Cent.',
          figure: { type: 'money', cents },
        },
      ],
      solution: [...describePurse(cents), `Zusammen sind es **${formatMoney(total)}**.`],
      altRoute: createPurseTask(euroPieces, 'Zähle zuerst nur die Euro.'),
    };
  },
});
