import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  formatCalculationId,
  formatSolvedEquation,
  formatTerm,
  listIncorrectResults,
  splitIntoSteps,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createJumpFigure } from './shared/figures';
import { sortAscending } from './shared/numbers';
import { drawUntil } from './shared/ranges';

/** The child taps the intermediate result and the result of a stepwise calculation. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUntil(
      () => drawCalculation(ranges, random),
      (candidate) => splitIntoSteps(candidate).length > 1,
    );
    const steps = splitIntoSteps(calculation);
    const targets = steps.map(({ result }) => result);
    const distractors = listIncorrectResults(calculation).filter(
      (value) => !targets.includes(value),
    );
    return {
      id: formatCalculationId(calculation),
      format: 'sequenceRhythm',
      prompt: `Rechne ${formatTerm(calculation)}. Tippe nacheinander, wo du landest.`,
      figure: createJumpFigure(steps, [calculation.left]),
      pads: sortAscending([...targets, ...distractors.slice(0, 2)]),
      answer: targets,
      help: [
        `Der erste Sprung beginnt bei ${calculation.left}. Tippe die Zahl an, bei der er endet.`,
        `Rechne ${formatTerm(steps[0])}. Von dort springst du weiter.`,
      ],
      solution: steps.map(
        (step, index) => `${index === 0 ? 'Zuerst' : 'Danach'}: ${formatSolvedEquation(step)}`,
      ),
      solutionFigure: createJumpFigure(steps),
      altRoute: createResultTask(steps[0], 'Rechne nur den ersten Sprung.'),
    };
  },
});
