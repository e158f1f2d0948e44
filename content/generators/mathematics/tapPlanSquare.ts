import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createGridFigure } from './shared/grids';
import { listSequence } from './shared/numbers';
import { drawDistinct } from './shared/ranges';

const COLUMN_NAMES = 'ABCD';
const ROW_COUNT = 4;

function describeMove(
  offset: number,
  [negativeDirection, positiveDirection]: [string, string],
): string {
  return `${Math.abs(offset) === 1 ? 'ein Feld' : `${Math.abs(offset)} Felder`} nach ${offset < 0 ? negativeDirection : positiveDirection}`;
}

/** Follows two moves by compass direction on a plan with north at the top. */
export default defineGenerator({
  parameters: z.strictObject({}),
  generateExercise(_parameters, random) {
    const [startColumn, endColumn = 0] = drawDistinct(2, () =>
      random.nextInteger(0, COLUMN_NAMES.length - 1),
    );
    const [startRow, endRow = 0] = drawDistinct(2, () => random.nextInteger(0, ROW_COUNT - 1));
    const rows = listSequence(0, 1, ROW_COUNT).map((row) =>
      [...COLUMN_NAMES]
        .map((_, column) => (row === startRow && column === startColumn ? 'b' : '.'))
        .join(''),
    );
    const figure = { ...createGridFigure(rows, 'Plan mit Planquadraten'), hasCoordinates: true };
    const start = `${COLUMN_NAMES[startColumn]}${startRow + 1}`;
    const corner = `${COLUMN_NAMES[endColumn]}${startRow + 1}`;
    const end = `${COLUMN_NAMES[endColumn]}${endRow + 1}`;
    const firstMove = describeMove(endColumn - startColumn, ['Westen', 'Osten']);
    const secondMove = describeMove(endRow - startRow, ['Norden', 'Süden']);
    const directionHint = 'Osten ist auf dem Plan rechts, Süden unten und Westen links.';
    return {
      id: `${start}-${end}`,
      format: 'tapImage',
      prompt: `Norden ist oben. Starte auf ${start}. Gehe ${firstMove} und ${secondMove}. Tippe auf dein Ziel.`,
      figure,
      answer: [end],
      help: [
        { text: directionHint, figure: { type: 'compass', labeledPoints: ['N', 'O', 'S', 'W'] } },
        `Nach dem ersten Stück stehst du auf ${corner}.`,
      ],
      solution: [
        `Du gehst ${firstMove} und stehst auf ${corner}.`,
        `Dann gehst du ${secondMove} und stehst auf **${end}**.`,
      ],
      altRoute: {
        format: 'tapImage',
        prompt: `Norden ist oben. Gehe vom blauen Feld nur ${firstMove}. Wo stehst du?`,
        figure,
        answer: [corner],
        help: [directionHint],
        solution: [`Du bleibst in derselben Zeile und stehst auf **${corner}**.`],
      },
    };
  },
});
