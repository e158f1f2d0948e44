import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createTensTask } from './shared/explanation';
import { createQuantityFigure } from './shared/figures';
import { sortAscending, splitTensAndOnes } from './shared/numbers';
import { drawDistinct, drawNumber, rangeSchema } from './shared/ranges';
import { formatTensAndOnes } from './shared/wording';

function formatPlaceValueCard(number: number): string {
  const { tens, ones } = splitTensAndOnes(number);
  return `${tens} ((Z|Zehner)) ${ones} ((E|Einer))`;
}

/** Matches four numbers that consist of the same two digits to their tens and ones. */
export default defineGenerator({
  parameters: z.strictObject({ digits: rangeSchema }),
  generateExercise({ digits }, random) {
    const digitPair = sortAscending(drawDistinct(2, () => drawNumber(digits, random)));
    const numbers = digitPair.flatMap((tens) => digitPair.map((ones) => tens * 10 + ones));
    const example = Math.min(...digitPair) * 10 + Math.max(...digitPair);
    return {
      id: digitPair.join('-'),
      format: 'matchPairs',
      prompt: 'Verbinde jede Zahl mit ihren Zehnern und Einern.',
      pairs: numbers.map((number) => [number, formatPlaceValueCard(number)]),
      help: [
        'Z heißt Zehner und E heißt Einer.',
        {
          text: `Hier liegt die ${example}. Die vordere Ziffer zählt die Zehner.`,
          figure: createQuantityFigure(example),
        },
      ],
      solution: numbers.map((number) => `**${number}** hat ${formatTensAndOnes(number)}.`),
      altRoute: createTensTask(example),
    };
  },
});
