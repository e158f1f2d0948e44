import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { listSequence } from './shared/numbers';

export default defineGenerator({
  parameters: z.strictObject({
    plural: z.string(),
    picture: pictureIdSchema,
    count: z.int().min(3).max(10),
  }),
  generateExercise({ plural, picture, count }, random) {
    const partCount = count > 5 ? 5 : 2;
    const createFigure = (shownCount: number): FigureSource => ({
      type: 'pictureGroups',
      label: plural,
      groups: [{ picture, count: shownCount }],
    });
    return {
      id: `${plural}-${count}`,
      format: 'singleChoice',
      prompt: `Wie viele ${plural} siehst du?`,
      figure: createFigure(count),
      correct: count,
      wrong: random
        .shuffleItems([count - 2, count - 1, count + 1, count + 2].filter((value) => value <= 10))
        .slice(0, 2),
      help: [
        `Zeige beim Zählen nacheinander auf alle ${plural}.`,
        'Die letzte Zahl, die du sagst, ist die Anzahl.',
      ],
      solution: [
        `Zähle: ${listSequence(1, 1, count).join(', ')}.`,
        `Es sind **${count}** ${plural}.`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: `Zähle zuerst nur diese ${plural}.`,
        figure: createFigure(partCount),
        answer: partCount,
        help: ['Beginne links mit der Eins.'],
        solution: [`Das sind **${partCount}** ${plural}.`],
      },
    };
  },
});
