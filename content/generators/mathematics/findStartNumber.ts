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
import { createCalculationFigure, createJumpFigure } from './shared/figures';

/** Asks for the left operand, which the inverse operation gives. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUnequalOperands(ranges, random);
    const { left, operator, right, result } = calculation;
    const inverse = invertCalculation(calculation);
    const isAdditive = operator === '+' || operator === '−';
    const equation = `_ ${operator} ${formatNumber(right)} = ${formatNumber(result)}`;
    const figure = isAdditive ? createJumpFigure([calculation], [result]) : undefined;
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: 'Mit welcher Zahl beginnt die Aufgabe?',
      equation,
      figure,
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
      altRoute: {
        format: 'singleChoice',
        prompt: 'Mit welcher Aufgabe kommst du zurück zum Anfang?',
        figure: figure ?? { type: 'text', text: equation },
        correct: formatTerm(inverse),
        wrong: [formatTerm({ ...inverse, operator })],
        help: ['Schau auf das Rechenzeichen. Zurück rechnest du das Gegenteil.'],
        solution: [`Die Umkehraufgabe **${formatTerm(inverse)}** führt zurück zum Anfang.`],
      },
    };
  },
});
