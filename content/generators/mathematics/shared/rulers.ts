import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import type { Random } from '@/domain/random';

import type { Explanation } from './explanation';
import { drawNumber, drawUntil, rangeSchema } from './ranges';

const RULER_LENGTH_CM = 12;

export const pencilRangesSchema = z.strictObject({ startsCm: rangeSchema, lengthsCm: rangeSchema });

/** A pencil on a ruler, in centimetres. */
interface Pencil {
  start: number;
  length: number;
}

export function drawPencil(
  { startsCm, lengthsCm }: z.infer<typeof pencilRangesSchema>,
  random: Random,
): Pencil {
  return drawUntil(
    () => ({ start: drawNumber(startsCm, random), length: drawNumber(lengthsCm, random) }),
    ({ start, length }) => start + length <= RULER_LENGTH_CM && start !== length,
  );
}

export function createRulerFigure({ start, length }: Pencil): FigureSource {
  return {
    type: 'ruler',
    lengthCm: RULER_LENGTH_CM,
    fromMm: start * 10,
    toMm: (start + length) * 10,
  };
}

export function explainMeasurement(pencil: Pencil): Explanation {
  const { start, length } = pencil;
  const end = start + length;
  return {
    help:
      start === 0
        ? [
            'Der Stift beginnt genau bei der 0.',
            'Gehe von seiner Spitze gerade zum Lineal. Welche Zahl steht dort?',
          ]
        : [
            `Der Stift beginnt nicht bei 0, sondern bei ${start}.`,
            `Zähle die Zentimeter von ${start} bis ${end}.`,
          ],
    solution: [
      `Der Stift reicht von ${start} bis ${end}.`,
      ...(start === 0 ? [] : [`${end} − ${start} = ${length}`]),
      `Er ist **${length} cm** lang.`,
    ],
    altRoute: {
      format: 'singleChoice',
      prompt: 'Bei welcher Zahl endet der Stift?',
      figure: createRulerFigure(pencil),
      correct: end,
      wrong: [end - 1],
      help: ['Lege deinen Finger an das rechte Ende des Stifts.'],
      solution: [`Der Stift endet bei der **${end}**.`],
    },
  };
}
