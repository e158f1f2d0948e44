import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createCalculation } from './shared/calculations';
import { createPairedFigure } from './shared/doubles';
import { createResultTask } from './shared/explanation';
import { sortAscending } from './shared/numbers';
import { drawDistinct, drawNumber, drawUntil, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise(parameters, random) {
    const numbers = drawUntil(
      () => sortAscending(drawDistinct(3, () => drawNumber(parameters.numbers, random))),
      (candidates) => candidates.every((number) => !candidates.includes(2 * number)),
    );
    const example = Math.min(...numbers);
    return {
      id: numbers.join('-'),
      format: 'matchPairs',
      prompt: 'Verbinde jede Zahl mit ihrem Doppelten.',
      pairs: numbers.map((number) => [number, 2 * number]),
      help: [
        'Beim Verdoppeln nimmst du dieselbe Zahl noch einmal dazu.',
        { text: `Beginne mit ${example} + ${example}.`, figure: createPairedFigure(2 * example) },
      ],
      solution: numbers.map((number) => `${number} + ${number} = **${2 * number}**`),
      altRoute: createResultTask(
        createCalculation(example, '+', example),
        `Verdopple zuerst die ${example}.`,
      ),
    };
  },
});
