import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema } from './shared/calculationRanges';
import {
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { createEstimate, describeEstimation, drawEstimableCalculation } from './shared/estimates';
import { createResultTask } from './shared/explanation';
import { roundDown, selectDistractors } from './shared/numbers';

const DISTRACTOR_RATIOS = [0.2, 0.5, 1.6, 2.2];

/** The distractors end in the digit of the result, so only their size rules them out. */
export default defineGenerator({
  parameters: z.strictObject({
    ranges: calculationRangesSchema,
    maxOption: z.int().default(1_000_000),
  }),
  generateExercise({ ranges, maxOption }, random) {
    const calculation = drawEstimableCalculation(ranges, random);
    const { result } = calculation;
    const estimate = createEstimate(calculation);
    const distractors = DISTRACTOR_RATIOS.map(
      (ratio) => roundDown(Math.round(result * ratio), 10) + (result % 10),
    ).filter((value) => value <= maxOption);
    return {
      id: formatCalculationId(calculation),
      format: 'singleChoice',
      prompt: 'Nur ein Ergebnis kann stimmen. Finde es mit einem Überschlag.',
      figure: { type: 'text', text: formatTerm(calculation), isSpoken: true },
      correct: result,
      wrong: selectDistractors(result, random.shuffleItems(distractors)),
      help: [
        describeEstimation(calculation),
        `Rechne ${formatTerm(estimate)}. Welche Antwort liegt am nächsten daran?`,
      ],
      solution: [
        `Der Überschlag: ${formatEquation(estimate)}`,
        `Nur ein Ergebnis liegt in der Nähe: ${formatSolvedEquation(calculation)}`,
      ],
      altRoute: createResultTask(estimate, 'Rechne zuerst den Überschlag.'),
    };
  },
});
