import { z } from 'zod';

import type { TaskSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createTensTask } from './shared/explanation';
import { drawNumber, rangeSchema } from './shared/ranges';
import { formatAccusativeCount } from './shared/wording';

const DISPLAY_HINTS = {
  blocks: 'Jede Stange ist ein Zehner. Jeder kleine Würfel ist ein Einer.',
  table: 'Unter Z liegen die Zehner. Unter E liegen die Einer.',
};

/** Creates an alternative route that asks how many of 11 to 19 `ones` remain after bundling. */
function createBundlingTask(ones: number): TaskSource {
  return {
    format: 'numberInput',
    prompt: 'Tausche 10 dieser Einer gegen einen Zehner. Wie viele Einer bleiben übrig?',
    figure: { type: 'baseTenBlocks', tens: 0, ones },
    answer: ones - 10,
    help: ['Zwei volle Fünfer ergeben den Zehner. Zähle den Rest.'],
    solution: [`${ones} = 10 + **${ones - 10}**`],
  };
}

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
    const requiresBundling = ones > 9;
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
        requiresBundling
          ? `Hier liegen ${ones} Einer. Tausche 10 davon gegen einen Zehner.`
          : `Du siehst ${formatAccusativeCount(tens, 'Zehner')}, also ${tens * 10}. Nimm die Einer dazu.`,
      ],
      solution: [
        `Hier liegen ${tens} Zehner und ${ones} Einer.`,
        ...(requiresBundling ? ['Aus 10 Einern wird ein neuer Zehner.'] : []),
        `${tens * 10} + ${ones} = **${number}**`,
      ],
      solutionFigure: {
        type: 'placeValueTable',
        values: [...String(number)].map(Number),
        display: 'digits',
      },
      altRoute: requiresBundling
        ? createBundlingTask(ones)
        : createTensTask(number, 'Wie viele Zehnerstangen siehst du?'),
    };
  },
});
