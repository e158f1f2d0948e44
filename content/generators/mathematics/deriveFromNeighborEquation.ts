import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  type Calculation,
  createCalculation,
  createStep,
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { createNeighborTask } from './shared/explanation';
import { createJumpFigure } from './shared/figures';
import { drawUntil } from './shared/ranges';

/** "Nachbaraufgabe": derives a sum or difference from one whose right operand differs by 1. */
export default defineGenerator({
  parameters: z.strictObject({
    /** The ranges of the given equation. */
    ranges: calculationRangesSchema,
  }),
  generateExercise({ ranges }, random) {
    const offset = random.pickItem([-1, 1]);
    const createNeighbor = ({ left, operator, right }: Calculation): Calculation =>
      createCalculation(left, operator, right + offset);
    const given = drawUntil(
      () => drawCalculation(ranges, random),
      (candidate) =>
        ![candidate.right, candidate.right + offset].includes(createNeighbor(candidate).result),
    );
    const target = createNeighbor(given);
    const correction = createStep(given.result, target.result);
    const amount = offset > 0 ? 'eins mehr' : 'eins weniger';
    const change = given.operator === '+' ? `Es kommt ${amount} dazu.` : `Du nimmst ${amount} weg.`;
    return {
      id: formatCalculationId(target),
      format: 'numberInput',
      prompt: `${formatEquation(given)}. Löse damit die Nachbaraufgabe.`,
      equation: `${formatTerm(target)} = _`,
      figure: createJumpFigure([given]),
      answer: target.result,
      help: [
        `Vergleiche die Aufgaben: Aus ${given.right} wird ${target.right}.`,
        `${change} Wird das Ergebnis größer oder kleiner als ${given.result}?`,
      ],
      solution: [change, formatEquation(correction), formatSolvedEquation(target)],
      altRoute: createNeighborTask(given.result, target.result > given.result),
    };
  },
});
