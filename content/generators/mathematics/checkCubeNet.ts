import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createFacePairTask,
  describeOppositeFaces,
  foldNet,
  formatSquarePair,
  listSquarePairs,
} from './shared/cubeNets';
import { createGridFigure, gridRowsSchema } from './shared/grids';

export default defineGenerator({
  parameters: z.strictObject({
    /** Six connected squares, lettered A to F, of which no four form a block. */
    rows: gridRowsSchema,
  }),
  generateExercise({ rows }, random) {
    const squares = foldNet(rows);
    const pairs = listSquarePairs(squares);
    const overlap = pairs.find(([first, second]) => first.face === second.face);
    const example =
      overlap ?? random.pickItem(pairs.filter(([first, second]) => first.face === -second.face));
    return {
      id: rows.join('-').replaceAll('.', 'x'),
      format: 'trueFalse',
      prompt: 'Aus dieser Figur kannst du einen geschlossenen Würfel falten.',
      figure: createGridFigure(rows, 'Figur aus sechs Quadraten'),
      answer: !overlap,
      help: [
        `Lass ${example[0].character} als Boden liegen. Klappe die anderen Quadrate in Gedanken hoch.`,
        `Wo landet ${example[1].character}? Jede Seite des Würfels braucht genau ein Quadrat.`,
      ],
      solution: overlap
        ? [
            `Beim Falten landen ${formatSquarePair(overlap)} aufeinander.`,
            'Der Würfel bleibt offen. Das ist **kein Würfelnetz**.',
          ]
        : [
            describeOppositeFaces(squares),
            'Alle sechs Seiten sind bedeckt. Das ist **ein Würfelnetz**.',
          ],
      altRoute: createFacePairTask(rows, example),
    };
  },
});
