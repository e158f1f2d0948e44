import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatSolvedEquation } from './shared/calculations';
import { createRectangleFigure, rectangleRangesSchema } from './shared/drawings';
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
    const twoRows = createCalculation(2, '·', length);
    const createGrid = (filledRowCount: number): FigureSource =>
      createGridFigure(
        Array.from({ length: width }, (_, row) =>
          (row < filledRowCount ? 'b' : '.').repeat(length),
        ),
      );
    return {
      id: `${length}-${width}`,
      format: 'numberInput',
      prompt: `Wie viele ${UNIT_SQUARES[unit]} passen in das Rechteck? Jedes ist 1 ${unit} lang und 1 ${unit} breit.`,
      figure: createRectangleFigure(length, width, [`${length} ${unit}`, `${width} ${unit}`]),
      answer: product.result,
      help: [
        {
          text: `In eine Reihe passen ${length} Quadrate.`,
          figure: createGrid(1),
        },
        'Wie viele solche Reihen brauchst du? Rechne eine Malaufgabe.',
      ],
      solution: [
        `Es sind ${width} Reihen mit je ${length} Quadraten.`,
        formatSolvedEquation(product),
      ],
      solutionFigure: createGrid(width),
      altRoute: {
        format: 'numberInput',
        prompt: 'Zwei Reihen sind schon ausgelegt. Wie viele blaue Quadrate sind das?',
        figure: createGrid(2),
        answer: twoRows.result,
        help: ['Zähle nur die oberste Reihe. Verdopple dann.'],
        solution: [formatSolvedEquation(twoRows)],
      },
    };
  },
});
