import { partition } from 'es-toolkit';
import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createFacePairTask,
  describeOppositeFaces,
  foldNet,
  STRAIGHT_ROW_RULE,
} from './shared/cubeNets';
import { areAdjacent, createGridFigure, gridRowsSchema } from './shared/grids';

export default defineGenerator({
  parameters: z.strictObject({
    /** A cube net, lettered A to F. */
    rows: gridRowsSchema,
    letter: z.string(),
  }),
  generateExercise({ rows, letter }, random) {
    const squares = foldNet(rows);
    const given = squares.find(({ character }) => character === letter);
    const opposite = given && squares.find(({ face }) => face === -given.face);
    if (!given || !opposite)
      throw new RangeError(`rows ${rows.join('/')} have no square opposite to letter "${letter}"`);
    const walls = squares.filter((square) => square !== given && square !== opposite);
    const [neighbors, distantWalls] = partition(walls, (square) => areAdjacent(square, given));
    const neighbor = random.pickItem(neighbors);
    return {
      id: `${rows.join('-').replaceAll('.', 'x')}-${letter}`,
      format: 'singleChoice',
      prompt: `Du faltest das Netz zu einem Würfel. Die Fläche ${letter} liegt unten. Welche Fläche liegt oben?`,
      figure: createGridFigure(rows, 'Würfelnetz'),
      correct: opposite.character,
      wrong: [...distantWalls, ...neighbors].slice(0, 3).map(({ character }) => character),
      help: [
        `${neighbor.character} hängt direkt an ${letter} und wird zu einer Wand. Suche die drei anderen Wände.`,
        STRAIGHT_ROW_RULE,
      ],
      solution: [
        describeOppositeFaces(squares),
        `Liegt ${letter} unten, dann liegt **${opposite.character}** oben.`,
      ],
      altRoute: createFacePairTask(rows, [given, neighbor]),
    };
  },
});
