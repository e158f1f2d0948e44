import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { ItemSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import { formatCalculationId, formatTerm } from './shared/calculations';
import { createColumnFigure, createSolvedColumnFigure } from './shared/columns';
import { createDigitTask, getDigit } from './shared/placeValues';
import { drawUntil } from './shared/ranges';

/** Asks which layout puts equal place values below each other. `right` is shorter than `left`. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUntil(
      () => drawCalculation(ranges, random),
      ({ left, right }) => new Set(`${left}${right}`).size === `${left}${right}`.length,
    );
    const { left, right } = calculation;
    const createOption = (shift: number): ItemSource => ({
      label: `${right % 10} unter ${getDigit(left, shift)}`,
      figure: createColumnFigure(calculation, { right: right + ' '.repeat(shift) }),
    });
    return {
      id: formatCalculationId(calculation),
      format: 'singleChoice',
      prompt: `Du willst ${formatTerm(calculation)} schriftlich rechnen. Wo stehen die Zahlen richtig untereinander?`,
      correct: createOption(0),
      wrong: [createOption(1)],
      help: [
        `Suche die Einer von ${formatNumber(left)} und die Einer von ${formatNumber(right)}.`,
        'Gleiche Stellen gehören in dieselbe Spalte.',
      ],
      solution: [
        'Einer stehen unter Einern und Zehner unter Zehnern.',
        `Darum steht die **${right % 10} unter der ${left % 10}**.`,
      ],
      solutionFigure: createSolvedColumnFigure(calculation),
      altRoute: createDigitTask(right, 0),
    };
  },
});
