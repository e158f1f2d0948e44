import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import { type Calculation, formatEquation, formatTerm } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createCalculationFigure, createQuantityFigure } from './shared/figures';
import { sortAscending } from './shared/numbers';
import { drawDistinct, drawUntil } from './shared/ranges';

/** Gives the same key for 6 + 9 and 9 + 6, which would be one option shown twice. */
function getOperandKey({ left, right }: Calculation): string {
  return sortAscending([left, right]).join();
}

export default defineGenerator({
  parameters: z.strictObject({
    ranges: calculationRangesSchema,
    /** At least two calculations within `ranges` must have this result. */
    target: z.int(),
    /** The largest distance between `target` and the result of a distractor. */
    maxDeviation: z.int().default(2),
  }),
  generateExercise({ ranges, target, maxDeviation }, random) {
    const drawTerm = (deviation: number): Calculation =>
      drawCalculation({ ...ranges, result: [target - deviation, target + deviation] }, random);
    const drawDistractor = (): Calculation =>
      drawUntil(
        () => drawTerm(maxDeviation),
        ({ result }) => result !== target,
      );
    const matches = drawDistinct(2, () => drawTerm(0), getOperandKey);
    const distractors = drawDistinct(2, drawDistractor, getOperandKey);
    const [example] = distractors;
    return {
      id: String(target),
      format: 'multipleChoice',
      prompt: `Welche Aufgaben haben das Ergebnis ${target}?`,
      figure: ranges.operator === '+' ? createQuantityFigure(target) : undefined,
      correct: matches.map(formatTerm),
      wrong: distractors.map(formatTerm),
      help: [
        {
          text: `Prüfe zuerst ${formatTerm(example)}. Kommt ${target} heraus?`,
          figure: createCalculationFigure(example),
        },
        `${formatEquation(example)}. Von den anderen Aufgaben passen zwei.`,
      ],
      solution: [
        ...matches.map((term) => `**${formatTerm(term)}** = ${target}`),
        ...distractors.map((term) => `${formatEquation(term)}. Das passt nicht.`),
      ],
      altRoute: createResultTask(matches[0]),
    };
  },
});
