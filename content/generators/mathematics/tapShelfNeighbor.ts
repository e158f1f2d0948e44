import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createArrowHint,
  createShelfFigure,
  createSideTask,
  DIRECTIONS,
  directionSchema,
  findItem,
  formatAccusative,
  formatDative,
  formatNominative,
  shelfSchema,
} from './shared/shelves';

export default defineGenerator({
  parameters: z.strictObject({ shelf: shelfSchema, noun: z.string(), direction: directionSchema }),
  generateExercise({ shelf, noun, direction }) {
    const reference = findItem(shelf, noun);
    const neighbor = findItem(shelf, noun, [direction]);
    const { adverb, preposition } = DIRECTIONS[direction];
    return {
      id: `${noun}-${direction}`,
      format: 'tapImage',
      prompt: `Was ist direkt ${preposition} ${formatDative(reference)}? Tippe es an.`,
      figure: createShelfFigure(shelf),
      answer: [neighbor.noun],
      help: [
        `Suche zuerst ${formatAccusative(reference)}.`,
        createArrowHint(direction, `Gehe von dort ein Bild nach ${adverb}.`),
      ],
      solution: [
        `Suche ${formatAccusative(reference)} und gehe ein Bild nach ${adverb}.`,
        `Dort ist **${formatNominative(neighbor)}**.`,
      ],
      altRoute: createSideTask(shelf, reference, direction),
    };
  },
});
