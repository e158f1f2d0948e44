import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { splitTensAndOnes } from './shared/numbers';
import { drawNumber, drawUntil, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ lengthsMm: rangeSchema, startCm: z.int().default(0) }),
  generateExercise({ lengthsMm, startCm }, random) {
    const lengthMm = drawUntil(
      () => drawNumber(lengthsMm, random),
      (value) => value % 10 > 1,
    );
    const { tens: centimeters, ones: millimeters } = splitTensAndOnes(lengthMm);
    const lastMark = startCm + centimeters;
    const figure: FigureSource = {
      type: 'ruler',
      lengthCm: Math.max(4, lastMark + 1),
      fromMm: 10 * startCm,
      toMm: 10 * startCm + lengthMm,
    };
    return {
      id: `${startCm}-${lengthMm}`,
      format: 'numberInput',
      prompt: 'Wie viele Millimeter ist der Stift lang? Lies am Lineal ab.',
      equation: '_ mm',
      figure,
      answer: lengthMm,
      help: [
        `Der Stift beginnt bei der ${startCm}. Zähle von dort die ganzen Zentimeter. Jeder hat 10 mm.`,
        `Zähle dann die kleinen Striche nach der ${lastMark}.`,
      ],
      solution: [
        `Von der ${startCm} bis zur ${lastMark} sind es ${centimeters} cm. Dazu kommen ${millimeters} mm.`,
        `${centimeters} cm ${millimeters} mm = **${lengthMm} mm**`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele ganze Zentimeter ist der Stift lang?',
        equation: '_ cm',
        figure,
        answer: centimeters,
        help: [`Zähle ab der ${startCm} die ganzen Schritte von Zahl zu Zahl.`],
        solution: [`Von der ${startCm} bis zur ${lastMark} sind es **${centimeters} cm**.`],
      },
    };
  },
});
