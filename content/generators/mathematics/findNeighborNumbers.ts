import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createNeighborTask } from './shared/explanation';
import { drawNumber, rangeSchema } from './shared/ranges';

/** Asks for predecessor and successor. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const number = drawNumber(numbers, random);
    const errorDistance = number > 20 && number <= 90 ? 10 : 2;
    const line: FigureSource = {
      type: 'numberLine',
      min: number - 2,
      max: number + 2,
      tickStep: 1,
      labeledValues: [number],
    };
    return {
      id: String(number),
      format: 'clozeSelect',
      prompt: `Finde den Vorgänger und den Nachfolger von ${number}.`,
      figure: line,
      text: `_, ${number}, _`,
      gaps: [
        [number - 1, number + 1, number - errorDistance],
        [number + 1, number - 1, number + errorDistance],
      ],
      help: [
        `Der Vorgänger kommt beim Zählen direkt vor der ${number}.`,
        `Der Nachfolger kommt direkt nach der ${number}. Er steht rechts.`,
      ],
      solution: [
        `Der Vorgänger ist um eins kleiner: **${number - 1}**.`,
        `Der Nachfolger ist um eins größer: **${number + 1}**.`,
      ],
      solutionFigure: { ...line, labeledValues: [number - 1, number, number + 1] },
      altRoute: createNeighborTask(number, true),
    };
  },
});
