import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createStep } from './shared/calculations';
import type { Explanation } from './shared/explanation';
import { createDistanceFigure, createFrameFigure, createJumpFigure } from './shared/figures';
import { drawNumber, drawUntil, rangeSchema } from './shared/ranges';
import { explainDistance } from './shared/strategies';

/** Explains how a `length` of whole tens is completed to 100. */
function explainMissingTens(length: number): Explanation {
  const tens = length / 10;
  const tensEquation = `${tens} + **${10 - tens}** = 10`;
  return {
    help: [
      `Zähle von ${length} in Zehnerschritten bis 100.`,
      'Jeder Schritt ist 10 cm lang. Wie lang sind deine Schritte zusammen?',
    ],
    solution: [`Rechne mit den Zehnern: ${tensEquation}`, `${length} + **${100 - length}** = 100`],
    solutionFigure: createJumpFigure([createStep(length, 100)]),
    altRoute: {
      format: 'numberInput',
      prompt: 'Jedes Plättchen ist ein Zehner. Wie viele Zehner fehlen noch?',
      equation: `${tens} + _ = 10`,
      figure: createFrameFigure(tens),
      answer: 10 - tens,
      help: ['Zähle die leeren Felder.'],
      solution: [tensEquation],
    },
  };
}

export default defineGenerator({
  parameters: z.strictObject({ lengthsCm: rangeSchema }),
  generateExercise({ lengthsCm }, random) {
    const length = drawUntil(
      () => drawNumber(lengthsCm, random),
      (value) => value !== 50,
    );
    const difference = 100 - length;
    const explanation =
      length % 10 === 0 ? explainMissingTens(length) : explainDistance(length, 100);
    return {
      ...explanation,
      id: String(length),
      format: 'numberInput',
      prompt: 'Wie viele Zentimeter fehlen bis zu einem Meter?',
      equation: `${length} cm + _ cm = 1 m`,
      figure: createDistanceFigure(length, 100),
      answer: difference,
      help: ['Ein Meter hat 100 Zentimeter.', ...explanation.help],
      solution: [
        'Ein Meter hat 100 Zentimeter.',
        ...explanation.solution,
        `Es fehlen **${difference} cm**.`,
      ],
    };
  },
});
