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
  formatLocation,
  formatNominative,
  shelfSchema,
} from './shared/shelves';
import { formatTruthValue } from './shared/wording';

export default defineGenerator({
  parameters: z.strictObject({
    shelf: shelfSchema,
    noun: z.string(),
    /** Leads from `noun` to the item that the statement is about. */
    direction: directionSchema,
    claim: directionSchema,
  }),
  generateExercise({ shelf, noun, direction, claim }) {
    const reference = findItem(shelf, noun);
    const subject = findItem(shelf, noun, [direction]);
    return {
      id: `${noun}-${direction}-${claim}`,
      format: 'trueFalse',
      prompt: formatLocation(subject, DIRECTIONS[claim].preposition, reference),
      figure: createShelfFigure(shelf),
      answer: claim === direction,
      help: [
        `Zeige mit dem Finger auf ${formatAccusative(reference)}.`,
        createArrowHint(
          claim,
          `Gehe nach ${DIRECTIONS[claim].adverb}. Ist dort ${formatNominative(subject)}?`,
        ),
      ],
      solution: [
        `Zeige auf ${formatAccusative(reference)} und gehe nach ${DIRECTIONS[direction].adverb}.`,
        formatLocation(subject, `**${DIRECTIONS[direction].preposition}**`, reference),
        formatTruthValue(claim === direction),
      ],
      altRoute: createSideTask(shelf, reference, direction),
    };
  },
});
