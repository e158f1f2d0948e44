import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawUnequalOperands } from './shared/calculationRanges';
import { formatCalculationId } from './shared/calculations';
import { createDistanceFigure, createFrameFigure } from './shared/figures';
import { explainDistance } from './shared/strategies';

/** Asks for the right operand of an addition or subtraction ("Ergänzen"). */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUnequalOperands(ranges, random);
    const { left, operator, right, result } = calculation;
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt:
        operator === '+'
          ? `Wie viel fehlt ${result > 1000 ? 'bis' : 'bis zur'} ${formatNumber(result)}?`
          : 'Wie viel musst du wegnehmen?',
      equation: `${formatNumber(left)} ${operator} _ = ${formatNumber(result)}`,
      figure:
        Math.max(left, result) <= 10 ? createFrameFigure(left) : createDistanceFigure(left, result),
      answer: right,
      ...explainDistance(left, result),
    };
  },
});
