import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createMirrorFigure, halfGridSchema, mirrorRow } from './shared/mirrors';

const COLUMN_NAMES = 'ABCD';
const HALF_WIDTH = 2;

/** Lists the coordinates of the coloured squares to the right of the axis. */
function listMirroredSquares(leftHalf: string[]): string[] {
  return leftHalf.flatMap((half, rowIndex) =>
    [...mirrorRow(half)].flatMap((square, columnIndex) =>
      columnIndex >= HALF_WIDTH && square !== '.'
        ? `${COLUMN_NAMES[columnIndex]}${rowIndex + 1}`
        : [],
    ),
  );
}

export default defineGenerator({
  parameters: z.strictObject({
    /** Two columns wide; the first row has exactly one coloured square. */
    leftHalf: halfGridSchema,
  }),
  generateExercise({ leftHalf }) {
    const rows = leftHalf.map((half) => half.padEnd(COLUMN_NAMES.length, '.'));
    const answer = listMirroredSquares(leftHalf);
    const firstPosition = answer.includes('C1') ? 'direkt an der Achse' : 'außen am Rand';
    return {
      id: leftHalf.join('-').replaceAll('.', 'x'),
      format: 'tapImage',
      prompt: 'Spiegle das Muster. Tippe rechts alle Kästchen an, die farbig werden.',
      figure: createMirrorFigure(rows),
      answer,
      help: [
        `Das oberste Kästchen liegt ${firstPosition}. Sein Spiegelbild auch.`,
        `Mache Reihe für Reihe weiter. Du brauchst ${answer.length} Kästchen.`,
      ],
      solution: [
        'Jedes Kästchen bleibt in seiner Reihe und behält seinen Abstand zur Achse.',
        `Rechts werden diese **${answer.length} Kästchen** farbig.`,
      ],
      solutionFigure: createMirrorFigure(leftHalf.map(mirrorRow)),
      altRoute: {
        format: 'tapImage',
        prompt: 'Spiegle nur dieses Kästchen. Tippe auf sein Spiegelbild.',
        figure: createMirrorFigure(rows.slice(0, 1)),
        answer: listMirroredSquares(leftHalf.slice(0, 1)),
        help: ['Stell dir vor, du faltest den Streifen an der Achse.'],
        solution: [`Das Spiegelbild liegt rechts, **${firstPosition}**.`],
      },
    };
  },
});
