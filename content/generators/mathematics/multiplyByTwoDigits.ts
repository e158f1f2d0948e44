import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  createCalculation,
  createStep,
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { splitTensAndOnes } from './shared/numbers';
import { drawUntil } from './shared/ranges';

/** Written multiplication with one row per digit of `right`, the tens first. */
export default defineGenerator({
  parameters: z.strictObject({
    ranges: calculationRangesSchema,
    hasFirstRow: z.boolean().default(false),
  }),
  generateExercise({ ranges, hasFirstRow }, random) {
    const calculation = drawUntil(
      () => drawCalculation(ranges, random),
      ({ left, right }) => left % 10 > 1 && right % 10 > 1,
    );
    const { left, right, result } = calculation;
    const { tens, ones } = splitTensAndOnes(right);
    const tensProduct = createCalculation(left, '·', 10 * tens);
    const onesProduct = createCalculation(left, '·', ones);
    const createFigure = (values: number[]): FigureSource => {
      const [firstRow = '', secondRow = '', sum = ''] = values.map(String);
      return {
        type: 'columnArithmetic',
        rows: [
          { text: `${left}·${right}`, hasRuleBelow: true },
          { text: firstRow },
          { text: `+${secondRow.padStart(String(left).length + 2)}`, hasRuleBelow: true },
          { text: sum },
        ],
      };
    };
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: hasFirstRow
        ? 'Die erste Zeile steht schon da. Rechne auf einem Blatt zu Ende.'
        : 'Rechne schriftlich auf einem Blatt.',
      equation: `${formatTerm(calculation)} = _`,
      figure: createFigure(hasFirstRow ? [tensProduct.result] : []),
      answer: result,
      help: [
        `In die erste Zeile gehört ${formatTerm(tensProduct)}. Das ist 10-mal so viel wie ${left} · ${tens}.`,
        {
          text: `In die zweite Zeile gehört ${formatTerm(onesProduct)}. Addiere dann beide Zeilen.`,
          figure: createFigure([tensProduct.result]),
        },
      ],
      solution: [
        `Mit den Zehnern: ${formatEquation(tensProduct)}`,
        `Mit den Einern: ${formatEquation(onesProduct)}`,
        `Zusammen: ${formatSolvedEquation(createStep(tensProduct.result, result))}`,
      ],
      solutionFigure: createFigure([tensProduct.result, onesProduct.result, result]),
      altRoute: createResultTask(onesProduct, 'Rechne zuerst nur die Zeile für die Einer.'),
    };
  },
});
