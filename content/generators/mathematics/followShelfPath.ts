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
  formatNominative,
  shelfSchema,
} from './shared/shelves';

export default defineGenerator({
  parameters: z.strictObject({
    shelf: shelfSchema,
    noun: z.string(),
    path: z.tuple([directionSchema, directionSchema]),
  }),
  generateExercise({ shelf, noun, path }) {
    const start = findItem(shelf, noun);
    const intermediateItem = findItem(shelf, noun, [path[0]]);
    const target = findItem(shelf, noun, path);
    const [firstAdverb, secondAdverb] = path.map((direction) => DIRECTIONS[direction].adverb);
    const origin = `${start.article === 'die' ? 'Von der' : 'Vom'} ${noun}`;
    return {
      id: `${noun}-${path.join('-')}`,
      format: 'tapImage',
      prompt: `${origin} eins nach ${firstAdverb}, eins nach ${secondAdverb}. Tippe dorthin.`,
      figure: createShelfFigure(shelf),
      answer: [target.noun],
      help: [
        createArrowHint(
          path[0],
          `Suche ${formatAccusative(start)}. Gehe ein Bild nach ${firstAdverb}.`,
        ),
        createArrowHint(
          path[1],
          `Dort ist ${formatNominative(intermediateItem)}. Gehe nun ein Bild nach ${secondAdverb}.`,
        ),
      ],
      solution: [
        `Ein Bild weiter ${firstAdverb} ist ${formatNominative(intermediateItem)}.`,
        `Von dort ein Bild weiter ${secondAdverb} ist **${formatNominative(target)}**.`,
      ],
      altRoute: createSideTask(shelf, start, path[0]),
    };
  },
});
