import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import { formatCalculationId, formatTerm, listIncorrectResults } from './shared/calculations';
import { createCalculationFigure } from './shared/figures';
import { explainCalculation } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema, isTrue: z.boolean() }),
  generateExercise({ ranges, isTrue }, random) {
    const calculation = drawCalculation(ranges, random);
    const { left, result } = calculation;
    // A claim such as 11 − 2 = 11 would stand out without any calculation.
    const plausibleErrors = listIncorrectResults(calculation).filter(
      (value) => Math.sign(value - left) === Math.sign(result - left),
    );
    const claim = isTrue ? result : random.pickItem(plausibleErrors);
    const explanation = explainCalculation(calculation);
    return {
      ...explanation,
      id: formatCalculationId(calculation),
      format: 'trueFalse',
      prompt: `${formatTerm(calculation)} = ${formatNumber(claim)}`,
      figure: createCalculationFigure(calculation),
      answer: isTrue,
      solution: [
        ...explanation.solution,
        `Das Ergebnis ${formatNumber(claim)} ${isTrue ? 'stimmt' : 'stimmt nicht'}.`,
      ],
    };
  },
});
