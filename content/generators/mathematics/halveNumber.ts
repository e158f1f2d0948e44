import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createPairedFigure } from './shared/doubles';
import { createFrameFigure } from './shared/figures';
import { drawNumber, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ halves: rangeSchema }),
  generateExercise({ halves }, random) {
    const half = drawNumber(halves, random);
    const number = 2 * half;
    const figure = createPairedFigure(number);
    const ones = number - 10;
    const derivation =
      ones > 0 && ones < 10
        ? [`Halbiere die 10 und die ${ones} einzeln. Das ergibt 5 und ${ones / 2}.`]
        : [];
    return {
      id: String(number),
      format: 'singleChoice',
      prompt: `Was ist die Hälfte von ${number}?`,
      figure: createFrameFigure(number),
      correct: half,
      wrong: [number <= 10 ? 2 * number : half - 2, half - 1, half + 1],
      help: [
        `Verteile die ${number} Plättchen auf zwei gleich lange Reihen.`,
        { text: 'Eine Reihe ist die Hälfte.', figure },
      ],
      solution: [
        ...derivation,
        `${half} + ${half} = ${number}`,
        `Die Hälfte von ${number} ist **${half}**.`,
      ],
      solutionFigure: figure,
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Plättchen liegen in der oberen Reihe?',
        figure,
        answer: half,
        help: ['Decke die untere Reihe ab.'],
        solution: [`Oben liegen **${half}** Plättchen. Unten liegen genauso viele.`],
      },
    };
  },
});
