import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createStep,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { drawNumber, drawUntil, rangeSchema } from './shared/ranges';

/** A wall of six stones that takes three additions (`top`) or three subtractions (`base`). */
export default defineGenerator({
  parameters: z.strictObject({
    baseStones: rangeSchema,
    maxTop: z.int(),
    missingStone: z.enum(['top', 'base']),
  }),
  generateExercise({ baseStones, maxTop, missingStone }, random) {
    const drawStone = (): number => drawNumber(baseStones, random);
    const { left, middle, right } = drawUntil(
      () => ({ left: drawStone(), middle: drawStone(), right: drawStone() }),
      (base) => base.left + 2 * base.middle + base.right <= maxTop && base.left !== base.right,
    );
    const leftSum = left + middle;
    const rightSum = middle + right;
    const top = leftSum + rightSum;
    const isTopMissing = missingStone === 'top';
    const [firstStep, secondStep, lastStep] = isTopMissing
      ? [createStep(left, leftSum), createStep(middle, rightSum), createStep(leftSum, top)]
      : [createStep(top, rightSum), createStep(leftSum, middle), createStep(rightSum, right)];
    return {
      id: `${missingStone}-${left}-${middle}-${right}`,
      format: 'numberInput',
      prompt: 'Rechne die Zahlenmauer bis zum Fragezeichen.',
      figure: {
        type: 'numberWall',
        rows: isTopMissing
          ? [['?'], ['', ''], [left, middle, right]]
          : [[top], [leftSum, ''], [left, '', '?']],
      },
      answer: lastStep.result,
      help: [
        'Zwei Steine nebeneinander ergeben zusammen den Stein darüber.',
        isTopMissing
          ? `Fülle zuerst die leeren Steine: ${formatTerm(firstStep)} und ${formatTerm(secondStep)}.`
          : `Beginne oben bei der ${top}. Ziehe den Stein darunter ab. So findest du seinen Nachbarn.`,
      ],
      solution: [
        `${isTopMissing ? 'Mitte links' : 'Mitte rechts'}: ${formatEquation(firstStep)}`,
        `${isTopMissing ? 'Mitte rechts' : 'Unten in der Mitte'}: ${formatEquation(secondStep)}`,
        `${isTopMissing ? 'Ganz oben' : 'Unten rechts'}: ${formatSolvedEquation(lastStep)}`,
      ],
      solutionFigure: {
        type: 'numberWall',
        rows: [[top], [leftSum, rightSum], [left, middle, right]],
      },
      altRoute: createResultTask(firstStep, 'Rechne zuerst einen leeren Stein aus.'),
    };
  },
});
