import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createGridFigure, gridRowsSchema, listFilledSquares } from './shared/grids';

const COLUMN_NAMES = 'ABCDE';

function createFigure(rows: string[]): FigureSource {
  return { ...createGridFigure(rows, 'Kästchenbild mit Spiegelachse'), axis: 'horizontal' };
}

function createMirrorFields(topHalf: string[]): { figure: FigureSource; answer: string[] } {
  return {
    figure: createFigure([...topHalf, ...topHalf.map((row) => '.'.repeat(row.length))]),
    answer: listFilledSquares(topHalf).map(
      ({ column, row }) => `${COLUMN_NAMES[column]}${2 * topHalf.length - row}`,
    ),
  };
}

export default defineGenerator({
  parameters: z.strictObject({
    /** The two rows above the axis, each with a coloured square and at most five columns. */
    topHalf: gridRowsSchema.length(2),
  }),
  generateExercise({ topHalf }) {
    const { figure, answer } = createMirrorFields(topHalf);
    return {
      id: topHalf.join('-').replaceAll('.', 'x'),
      format: 'tapImage',
      prompt: 'Spiegle das Muster nach unten. Tippe alle Kästchen an, die farbig werden.',
      figure,
      answer,
      help: [
        'Beginne mit der Reihe direkt über der Achse. Ihr Spiegelbild liegt direkt darunter.',
        `Die oberste Reihe landet ganz unten. Du brauchst zusammen ${answer.length} Kästchen.`,
      ],
      solution: [
        'Jedes Kästchen bleibt in seiner Spalte und behält seinen Abstand zur Achse.',
        `Unten werden diese **${answer.length} Kästchen** farbig.`,
      ],
      solutionFigure: createFigure([...topHalf, ...[...topHalf].reverse()]),
      altRoute: {
        format: 'tapImage',
        prompt: 'Spiegle nur diese eine Reihe nach unten.',
        ...createMirrorFields(topHalf.slice(1)),
        help: ['Stell dir vor, du klappst die obere Reihe an der Achse nach unten.'],
        solution: ['Jedes Spiegelbild liegt **direkt unter** seinem Kästchen.'],
      },
    };
  },
});
