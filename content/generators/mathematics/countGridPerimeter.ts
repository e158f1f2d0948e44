import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createGridFigure, gridRowsSchema, listFilledSquares, type Square } from './shared/grids';
import { formatSum } from './shared/wording';

/** Counts the squares that have no neighbour at the given offset. */
function countOuterEdges(squares: Square[], columnOffset: number, rowOffset: number): number {
  return squares.filter(
    ({ column, row }) =>
      !squares.some(
        (other) => other.column === column + columnOffset && other.row === row + rowOffset,
      ),
  ).length;
}

export default defineGenerator({
  parameters: z.strictObject({
    /** One connected shape without holes. */
    rows: gridRowsSchema,
  }),
  generateExercise({ rows }) {
    const squares = listFilledSquares(rows);
    const topCount = countOuterEdges(squares, 0, -1);
    const leftCount = countOuterEdges(squares, -1, 0);
    const perimeter = 2 * (topCount + leftCount);
    const figure = createGridFigure(rows);
    return {
      id: rows.join('-').replaceAll('.', 'x'),
      format: 'numberInput',
      prompt: 'Jede Kästchenseite steht für 1 cm. Wie groß ist der Umfang der farbigen Figur?',
      equation: '_ cm',
      figure,
      answer: perimeter,
      help: [
        'Der Umfang ist der Weg einmal außen herum. Zähle Kästchenseiten und keine Kästchen.',
        `Am Rand zeigen ${topCount} Seiten nach oben. Zähle auch unten, links und rechts.`,
      ],
      solution: [
        `Nach oben und nach unten zeigen je ${topCount} Seiten, nach links und nach rechts je ${leftCount}.`,
        formatSum([topCount, topCount, leftCount, leftCount]),
        `Der Umfang beträgt **${perimeter} cm**.`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Kästchenseiten am Rand der Figur zeigen nach oben?',
        figure,
        answer: topCount,
        help: ['Zähle die farbigen Kästchen, die direkt über sich kein farbiges Kästchen haben.'],
        solution: [`Nach oben zeigen **${topCount}** Seiten.`],
      },
    };
  },
});
