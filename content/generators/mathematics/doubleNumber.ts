import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createCalculation } from './shared/calculations';
import { createPairedFigure } from './shared/doubles';
import { createResultTask } from './shared/explanation';
import { drawNumber, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const number = drawNumber(numbers, random);
    const figure = createPairedFigure(2 * number);
    const excess = number - 5;
    const easierNumber = excess > 0 ? 5 : number - 1;
    const derivation =
      excess > 0
        ? ['Zwei Fünfer: 5 + 5 = 10', `Der Rest: ${excess} + ${excess} = ${2 * excess}`]
        : [`Zu ${number} Plättchen kommen noch einmal ${number}.`];
    return {
      id: String(number),
      format: 'numberInput',
      prompt: `Was ist das Doppelte von ${number}?`,
      figure: { type: 'tenFrame', size: 20, counts: [number] },
      answer: 2 * number,
      help: [
        `Lege in Gedanken noch einmal ${number} Plättchen darunter.`,
        {
          text:
            excess > 0
              ? 'Nimm erst die beiden linken Fünfer zusammen und dann den Rest.'
              : 'Wie viele liegen in beiden Reihen zusammen?',
          figure,
        },
      ],
      solution: [...derivation, `${number} + ${number} = **${2 * number}**`],
      solutionFigure: figure,
      altRoute: createResultTask(
        createCalculation(easierNumber, '+', easierNumber),
        `Verdopple zuerst die ${easierNumber}.`,
      ),
    };
  },
});
