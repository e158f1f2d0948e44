import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createGridFigure, gridRowsSchema, listFilledSquares } from './shared/grids';

export default defineGenerator({
  parameters: z.strictObject({
    /** A path of "y" squares from "S" to "Z" that does not touch itself. */
    rows: gridRowsSchema,
    stepMeters: z.int(),
  }),
  generateExercise({ rows, stepMeters }) {
    const stepCount = listFilledSquares(rows).length - 1;
    const figure = createGridFigure(rows, 'Plan mit einem Weg');
    return {
      id: rows.join('-').replaceAll('.', 'x'),
      format: 'numberInput',
      prompt: `Von einem Feld zum nächsten sind es ${stepMeters} m. Wie lang ist der gelbe Weg vom Start S zum Ziel Z?`,
      equation: '_ m',
      figure,
      answer: stepCount * stepMeters,
      help: [
        'Setze den Finger auf S. Ziehe wie bei einem Brettspiel bis auf Z und zähle die Schritte.',
        `Nimm die Zahl der Schritte mal ${stepMeters} m.`,
      ],
      solution: [
        `Von S bis Z sind es ${stepCount} Schritte.`,
        `${stepCount} · ${stepMeters} m = **${stepCount * stepMeters} m**`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt:
          'Eine Spielfigur steht auf S. Wie viele Schritte braucht sie auf dem gelben Weg bis auf Z?',
        figure,
        answer: stepCount,
        help: ['Das Startfeld zählt nicht mit, das Zielfeld schon.'],
        solution: [`Sie braucht **${stepCount}** Schritte.`],
      },
    };
  },
});
