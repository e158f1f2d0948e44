import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import { formatCalculationId, formatTerm } from './shared/calculations';
import { explainCalculation } from './shared/strategies';

const WALL_RULE = 'Zwei Steine nebeneinander ergeben zusammen den Stein darüber.';

/** A wall of three stones. An addition asks for the top stone, a subtraction for a base stone. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawCalculation(ranges, random);
    const { left, operator, right, result } = calculation;
    const createWall = (cell: string | number): FigureSource => ({
      type: 'numberWall',
      rows: operator === '+' ? [[cell], [left, right]] : [[left], [right, cell]],
    });
    const { help, solution, altRoute } = explainCalculation(calculation);
    const approach = `Rechne ${formatTerm(calculation)}.`;
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: 'Welche Zahl fehlt in der Zahlenmauer?',
      figure: createWall('?'),
      answer: result,
      help: [WALL_RULE, approach, ...help.slice(1)],
      solution: [`Die unteren Steine ergeben zusammen den oberen. ${approach}`, ...solution],
      solutionFigure: createWall(result),
      altRoute,
    };
  },
});
