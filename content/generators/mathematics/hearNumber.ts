import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createTensTask } from './shared/explanation';
import { createQuantityFigure } from './shared/figures';
import { selectDistractors, splitTensAndOnes, swapTensAndOnes } from './shared/numbers';
import { drawSwappableNumber, rangeSchema } from './shared/ranges';

/** For two-digit numbers from 13, whose German name starts with the ones. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const number = drawSwappableNumber(numbers, random);
    const { tens, ones } = splitTensAndOnes(number);
    const candidates = [swapTensAndOnes(number), number - 10, number + 1, number - 1];
    return {
      id: String(number),
      format: 'listenAndChoose',
      prompt: 'Welche Zahl hörst du?',
      listen: `Die Zahl heißt ${number}.`,
      isReadingTask: true,
      correct: number,
      wrong: selectDistractors(
        number,
        candidates.filter((value) => value <= numbers[1]),
        3,
      ),
      help: [
        'Beim Sprechen kommen zuerst die Einer und dann die Zehner.',
        {
          text: 'So sieht die Zahl aus. Beim Schreiben stehen die Zehner vorn.',
          figure: createQuantityFigure(number),
        },
      ],
      solution: [
        `Du hörst zuerst die ${ones} und dann die ${tens * 10}.`,
        `${tens * 10} + ${ones} = **${number}**`,
      ],
      solutionFigure: createQuantityFigure(number),
      altRoute: createTensTask(number, 'Hier liegt die Zahl. Wie viele Zehner hat sie?'),
    };
  },
});
