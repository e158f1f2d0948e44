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
import { drawDistinct } from './shared/ranges';
import { formatList } from './shared/wording';

/** The purse holds either euros or less than one euro in cents. */
export default defineGenerator({
  parameters: z.strictObject({ purse: purseSchema }),
  generateExercise({ purse }, random) {
    const purses = drawDistinct(3, () => drawPurse(purse, random), sumNumbers);
    const [example] = purses;
    return {
      id: purses
        .map((cents) => cents.join('-'))
        .sort()
        .join('-'),
      format: 'matchPairs',
      prompt: 'Verbinde, was gleich viel wert ist.',
      pairs: purses.map((cents) => [
        cents.map(formatMoney).join(' + '),
        formatMoney(sumNumbers(cents)),
      ]),
      help: [
        {
          text: `Hier liegen ${formatList(example.map(formatMoney))}. Wie viel ist das zusammen?`,
          figure: { type: 'money', cents: example },
        },
        'Mit Geld rechnest du wie mit Zahlen. Starte beim größten Wert.',
      ],
      solution: purses.flatMap(describePurse),
      altRoute: createPurseTask(example),
    };
  },
});
