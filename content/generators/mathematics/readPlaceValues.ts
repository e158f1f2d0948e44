import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createTensTask } from './shared/explanation';
import { drawNumber, rangeSchema } from './shared/ranges';
import { formatAccusativeCount } from './shared/wording';

const DISPLAY_HINTS = {
  blocks: 'Jede Stange ist ein Zehner. Jeder kleine Würfel ist ein Einer.',
  table: 'Unter Z liegen die Zehner. Unter E liegen die Einer.',
};

/** Asks for the number that tens and ones show. More than 9 `ones` require bundling. */
export default defineGenerator({
  parameters: z.strictObject({
    tens: rangeSchema,
    ones: rangeSchema,
    display: z.enum(['blocks', 'table']),
  }),
  generateExercise(parameters, random) {
    const tens = drawNumber(parameters.tens, random);
    const ones = drawNumber(parameters.ones, random);
    const number = tens * 10 + ones;
    return {
      id: `${parameters.display}-${tens}-${ones}`,
      format: 'numberInput',
      prompt: 'Welche Zahl ist hier gelegt?',
      figure:
        parameters.display === 'blocks'
          ? { type: 'baseTenBlocks', tens, ones }
          : { type: 'placeValueTable', values: [tens, ones], display: 'counters' },
      answer: number,
      help: [
        DISPLAY_HINTS[parameters.display],
        ones > 9
          ? `Hier liegen ${ones} Einer. Tausche 10 davon gegen einen Zehner.`
          : `Du siehst ${formatAccusativeCount(tens, 'Zehner')}, also ${tens * 10}. Nimm die Einer dazu.`,
      ],
      solution: [
        `Hier liegen ${tens} Zehner und ${ones} Einer.`,
        `${tens * 10} + ${ones} = **${number}**`,
      ],
      solutionFigure: {
        type: 'placeValueTable',
        values: [...String(number)].map(Number),
        display: 'digits',
      },
      altRoute: createTensTask(tens * 10 + (ones % 10), 'Wie viele Zehnerstangen siehst du?'),
    };
  },
});
