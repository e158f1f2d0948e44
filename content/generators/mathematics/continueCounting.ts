import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { createStep } from './shared/calculations';
import { createNeighborTask, createResultTask } from './shared/explanation';
import { createJumpFigure } from './shared/figures';
import { listSequence } from './shared/numbers';
import { getLeadingExponent } from './shared/placeValues';
import { drawNumber, rangeSchema } from './shared/ranges';
import { createSequenceFigure } from './shared/sequences';
import { describeStep, formatList } from './shared/wording';

/** Shows three numbers of a sequence and has the child tap the next three. */
export default defineGenerator({
  parameters: z.strictObject({ starts: rangeSchema, step: z.int() }),
  generateExercise({ starts, step }, random) {
    const start = drawNumber(starts, random);
    const given = listSequence(start, step, 3);
    const lastGiven = start + 2 * step;
    const answer = listSequence(lastGiven + step, step, 3);
    const isUnitStep = Math.abs(step) === 1;
    // The distractors count on by the largest power of ten below `step`.
    const incorrectStep = Math.sign(step) * 10 ** getLeadingExponent(Math.abs(step) - 1);
    const distractors = isUnitStep
      ? [lastGiven - step]
      : [lastGiven + incorrectStep, lastGiven + 2 * step + incorrectStep];
    return {
      id: given.join('-'),
      format: 'sequenceRhythm',
      prompt: 'Wie geht es weiter? Tippe die nächsten drei Zahlen.',
      figure: createSequenceFigure(given, answer.length),
      pads: random.shuffleItems([...answer, ...distractors]),
      answer,
      help: [
        `Wie kommst du von ${formatNumber(start)} zu ${formatNumber(start + step)}?`,
        `Die Zahl ${describeStep(step)}. Mache bei ${formatNumber(lastGiven)} weiter.`,
      ],
      solution: [
        `Die Zahl ${describeStep(step)}.`,
        `Nach ${formatNumber(lastGiven)} kommen hier **${formatList(answer)}**.`,
      ],
      solutionFigure: createJumpFigure(answer.map((value) => createStep(value - step, value))),
      altRoute: isUnitStep
        ? createNeighborTask(lastGiven, step > 0)
        : createResultTask(
            createStep(lastGiven, lastGiven + step),
            'Gehe zuerst nur einen Schritt weiter.',
          ),
    };
  },
});
