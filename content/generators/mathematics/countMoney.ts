import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  convertToUnit,
  createPurseTask,
  describePurse,
  drawPurse,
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
    return {
      id: cents.join('-'),
      format: 'numberInput',
      prompt: 'Wie viel Geld ist das?',
      equation: `_ ${unit}`,
      figure: { type: 'money', cents },
      answer: amount,
      help: [
        `Beginne mit dem größten Wert, also mit ${formatMoney(Math.max(...cents))}.`,
        `Rechne dann ${formatList(cents.slice(1).map(formatMoney))} dazu.`,
      ],
      solution: [...describePurse(cents), `Zusammen sind es **${amount} ${unit}**.`],
      altRoute: createPurseTask(cents.slice(0, -1)),
    };
  },
});
