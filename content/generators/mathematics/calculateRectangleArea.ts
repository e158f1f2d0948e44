import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatSolvedEquation } from './shared/calculations';
import { createRectangleFigure, rectangleRangesSchema } from './shared/drawings';
import { createResultTask } from './shared/explanation';
import { createGridFigure } from './shared/grids';
import { drawNumber } from './shared/ranges';

const UNIT_SQUARES = { cm: 'Zentimeterquadrate', m: 'Meterquadrate' };

/** Asks for unit squares, because most states introduce cm² and m² after grade 4. */
export default defineGenerator({
  parameters: rectangleRangesSchema,
  generateExercise({ lengths, widths, unit }, random) {
    const length = drawNumber(lengths, random);
    const width = drawNumber(widths, random);
    const product = createCalculation(width, '·', length);
    const firstRowGrid = ['b'.repeat(length), ...Array<string>(width - 1).fill('.'.repeat(length))];
    return {
      id: `${length}-${width}`,
      format: 'numberInput',
      prompt: `Wie viele ${UNIT_SQUARES[unit]} passen in das Rechteck? Jedes ist 1 ${unit} lang und 1 ${unit} breit.`,
      figure: createRectangleFigure(length, width, [`${length} ${unit}`, `${width} ${unit}`]),
      answer: product.result,
      help: [
        {
          text: `In eine Reihe passen ${length} Quadrate.`,
          figure: createGridFigure(firstRowGrid),
        },
        'Wie viele solche Reihen brauchst du? Rechne eine Malaufgabe.',
      ],
      solution: [
        `Es sind ${width} Reihen mit je ${length} Quadraten.`,
        formatSolvedEquation(product),
      ],
      altRoute: createResultTask(product, 'Jeder Punkt steht für ein Quadrat. Wie viele sind es?'),
    };
  },
});
