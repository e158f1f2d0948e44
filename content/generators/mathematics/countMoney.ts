import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  convertToUnit,
  createPurseTask,
  describePurse,
  drawPurse,
  formatAccusativeMoney,
  formatMoney,
  purseSchema,
} from './shared/money';
import { sumNumbers } from './shared/numbers';
import { formatList } from './shared/wording';

/** The purse holds either euros or less than one euro in cents. */
export default defineGenerator({
  parameters: z.strictObject({ purse: purseSchema }),
  generateExercise({ purse }, random) {
    const cents = drawPurse(purse, random);
    const { amount, unit } = convertToUnit(sumNumbers(cents));
    const firstPieces = cents.slice(0, Math.ceil(cents.length / 2));
    const otherPieces = cents.slice(firstPieces.length);
    const additionHint = `Rechne noch ${formatList(otherPieces.map(formatAccusativeMoney))} dazu.`;
    return {
      id: cents.join('-'),
      format: 'numberInput',
      prompt: 'Wie viel Geld ist das?',
      equation: `_ ${unit}`,
      figure: { type: 'money', cents },
      answer: amount,
      help: [
        `Beginne mit dem größten Wert, also mit ${formatMoney(Math.max(...cents))}.`,
        [...describePurse(firstPieces), additionHint].join('. '),
      ],
      solution: [...describePurse(cents), `Zusammen sind es **${amount} ${unit}**.`],
      altRoute: createPurseTask(firstPieces),
    };
  },
});
