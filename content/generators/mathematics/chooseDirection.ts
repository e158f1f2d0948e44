import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createShelfFigure,
  createSideTask,
  DIRECTIONS,
  directionSchema,
  findItem,
  formatAccusative,
  formatLocation,
  formatNominative,
  shelfSchema,
} from './shared/shelves';

export default defineGenerator({
  parameters: z.strictObject({ shelf: shelfSchema, noun: z.string(), direction: directionSchema }),
  generateExercise({ shelf, noun, direction }) {
    const reference = findItem(shelf, noun);
    const subject = findItem(shelf, noun, [direction]);
    const { adverb, preposition, rowOffset } = DIRECTIONS[direction];
    const prepositions = Object.values(DIRECTIONS).map((words) => words.preposition);
    return {
      id: `${noun}-${direction}`,
      format: 'clozeSelect',
      prompt: `Wo ist ${formatNominative(subject)}?`,
      figure: createShelfFigure(shelf),
      text: formatLocation(subject, '_', reference),
      gaps: [[...new Set([preposition, ...prepositions])]],
      help: [
        `Zeige erst auf ${formatAccusative(reference)} und dann auf ${formatAccusative(subject)}.`,
        rowOffset === 0
          ? 'Dein Finger wandert zur Seite. Beim Lesen wandert er von links nach rechts.'
          : 'Wandert dein Finger dabei hinauf oder hinab?',
      ],
      solution: [
        `Zeige auf ${formatAccusative(reference)}. Von dort geht es nach ${adverb}.`,
        formatLocation(subject, `**${preposition}**`, reference),
      ],
      altRoute: createSideTask(shelf, reference, direction),
    };
  },
});
