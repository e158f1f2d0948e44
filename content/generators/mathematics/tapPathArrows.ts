import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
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
    path: z.tuple([directionSchema], directionSchema),
  }),
  generateExercise({ shelf, noun, path }) {
    const steps = path.map((direction, index) => ({
      adverb: DIRECTIONS[direction].adverb,
      item: findItem(shelf, noun, path.slice(0, index + 1)),
    }));
    const start = findItem(shelf, noun);
    return {
      id: `${noun}-${path.join('-')}`,
      format: 'sequenceRhythm',
      prompt: `Tippe die Pfeile für diesen Weg: ${[noun, ...steps.map(({ item }) => item.noun)].join(', ')}.`,
      figure: createShelfFigure(shelf),
      pads: Object.values(DIRECTIONS).map(({ adverb, picture }) => `(nach ${adverb}) @${picture}`),
      answer: steps.map(({ adverb }) => `nach ${adverb}`),
      help: [
        `Zeige auf ${formatAccusative(start)}. Dort beginnt der Weg.`,
        `Als Nächstes kommt ${formatNominative(findItem(shelf, noun, [path[0]]))}. Welcher Pfeil zeigt dorthin?`,
      ],
      solution: steps.map(
        ({ adverb, item }) => `Gehe **nach ${adverb}**. Dort ist ${formatNominative(item)}.`,
      ),
      altRoute: createSideTask(shelf, start, path[0]),
    };
  },
});
