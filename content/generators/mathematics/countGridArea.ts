import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createGridFigure, gridRowsSchema, listFilledSquares, listRowCounts } from './shared/grids';
import { sumNumbers } from './shared/numbers';
import { formatSum } from './shared/wording';

export default defineGenerator({
  parameters: z.strictObject({ rows: gridRowsSchema.min(3) }),
  generateExercise({ rows }) {
    const rowCounts = listRowCounts(rows);
    const upperRows = rows.slice(0, 2);
    return {
      id: rows.join('-').replaceAll('.', 'x'),
      format: 'numberInput',
      prompt: 'Wie groß ist der Flächeninhalt der farbigen Figur?',
      equation: '_ Kästchen',
      figure: createGridFigure(rows),
      answer: sumNumbers(rowCounts),
      help: [
        'Der Flächeninhalt sagt, wie viele Kästchen die Figur bedeckt.',
        `Zähle Reihe für Reihe. Beginne oben mit ${listRowCounts(upperRows).join(' + ')}.`,
      ],
      solution: [
        `Reihe für Reihe: ${formatSum(rowCounts)}`,
        `Die Figur bedeckt **${sumNumbers(rowCounts)} Kästchen**.`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Das sind nur die oberen zwei Reihen. Wie viele Kästchen sind farbig?',
        figure: createGridFigure(upperRows),
        answer: listFilledSquares(upperRows).length,
        help: ['Weiße Kästchen gehören nicht zur Figur.'],
        solution: [formatSum(listRowCounts(upperRows))],
      },
    };
  },
});
