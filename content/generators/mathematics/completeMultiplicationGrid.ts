import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  createCalculation,
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { splitByPlaceValue } from './shared/numbers';
import { drawUntil } from './shared/ranges';
import { formatSum } from './shared/wording';

/** "Malkreuz": asks for the sum of its fields, of which the first is given. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUntil(
      () => drawCalculation(ranges, random),
      ({ left, right }) => left % 10 > 1 && right % 10 > 1,
    );
    const { left, right, result } = calculation;
    const rowFactors = splitByPlaceValue(Math.min(left, right));
    const columnFactors = splitByPlaceValue(Math.max(left, right));
    const products = rowFactors.flatMap((rowFactor) =>
      columnFactors.map((columnFactor) => createCalculation(rowFactor, '·', columnFactor)),
    );
    const [, nextProduct = calculation] = products;
    const createGrid = (isSolved: boolean): FigureSource => ({
      type: 'table',
      rows: [
        ['·', ...columnFactors],
        ...rowFactors.map((rowFactor, rowIndex) => [
          `**${rowFactor}**`,
          ...columnFactors.map((columnFactor, columnIndex) =>
            isSolved || rowIndex + columnIndex === 0 ? rowFactor * columnFactor : '',
          ),
        ]),
      ],
    });
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: 'Rechne mit dem Malkreuz zu Ende.',
      equation: `${formatTerm(calculation)} = _`,
      figure: createGrid(false),
      answer: result,
      help: [
        `In jedes Feld kommt die Zahl links mal die Zahl oben. Mache mit ${formatTerm(nextProduct)} weiter.`,
        `Addiere dann die Ergebnisse aus den ${products.length} Feldern.`,
      ],
      solution: [
        ...products.map(formatEquation),
        formatSum(products.map((product) => product.result)),
        formatSolvedEquation(calculation),
      ],
      solutionFigure: createGrid(true),
      altRoute: createResultTask(nextProduct, 'Rechne zuerst nur das nächste Feld aus.'),
    };
  },
});
