import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawUnequalOperands } from './shared/calculationRanges';
import {
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
  invertCalculation,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createCalculationFigure, createJumpFigure } from './shared/figures';

/** Asks for the left operand, which the inverse operation gives. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUnequalOperands(ranges, random);
    const { left, operator, right, result } = calculation;
    const inverse = invertCalculation(calculation);
    const isAdditive = operator === '+' || operator === '−';
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: 'Mit welcher Zahl beginnt die Aufgabe?',
      equation: `_ ${operator} ${formatNumber(right)} = ${formatNumber(result)}`,
      figure: isAdditive ? createJumpFigure([calculation], [result]) : undefined,
      answer: left,
      help: [
        `Beginne beim Ergebnis ${formatNumber(result)} und gehe den Weg zurück.`,
        {
          text: `Rechne die Umkehraufgabe ${formatTerm(inverse)}.`,
          figure: createCalculationFigure(inverse),
        },
      ],
      solution: [
        `Die Umkehraufgabe: ${formatSolvedEquation(inverse)}`,
        `Die Probe: ${formatEquation(calculation)}`,
      ],
      altRoute: createResultTask(inverse, 'Rechne zuerst die Umkehraufgabe.'),
    };
  },
});
