import type { FigureSource } from '@/content/source/exerciseSource';

import { explainAdditiveCalculation } from './additiveStrategies';
import { type Calculation, createStep, formatEquation } from './calculations';
import { createDistanceTask, createNeighborTask, type Explanation } from './explanation';
import { createJumpFigure } from './figures';
import {
  explainByReduction,
  explainLargeAdditiveCalculation,
  explainLargeDistance,
} from './largeNumberStrategies';
import { explainProduct, explainQuotient } from './multiplicativeStrategies';
import { listSequence, roundDown, sortAscending } from './numbers';
import { isBeyondTimesTables } from './partialCalculations';

/** Returns two help steps, a solution path and an alternative route for `calculation`. */
export function explainCalculation(calculation: Calculation): Explanation {
  if (isBeyondTimesTables(calculation)) return explainByReduction(calculation);
  if (calculation.operator === '·') return explainProduct(calculation);
  if (calculation.operator === ':') return explainQuotient(calculation);
  if (Math.max(calculation.left, calculation.result) > 100)
    return explainLargeAdditiveCalculation(calculation);
  return explainAdditiveCalculation(calculation);
}

/** Explains the distance from `start` to `end` by completing to a multiple of ten between them. */
export function explainDistance(start: number, end: number): Explanation {
  if (end > 100) return explainLargeDistance(start, end);
  const { operator, right: distance } = createStep(start, end);
  const isAscending = end > start;
  const ten = isAscending ? roundDown(start, 10) + 10 : roundDown(start - 1, 10);
  const question = `Wie weit ist es von ${start} bis ${end}?`;
  const conclusion = `${start} ${operator} **${distance}** = ${end}`;
  const firstStep = createStep(start, ten);
  if (firstStep.right >= distance) {
    const direction = Math.sign(end - start);
    const min = roundDown(Math.min(start, end), 10);
    const figure: FigureSource = {
      type: 'numberLine',
      min,
      max: min + 10,
      tickStep: 1,
      labeledValues: sortAscending([start, end]),
    };
    return {
      help: [question, { text: `Starte bei ${start}. Zähle die Schritte bis zur ${end}.`, figure }],
      solution: [
        `Gehe von ${start} aus ${isAscending ? 'weiter' : 'zurück'}: ${listSequence(start + direction, direction, distance).join(', ')}.`,
        conclusion,
      ],
      solutionFigure: createJumpFigure([createStep(start, end)]),
      altRoute:
        distance === 1
          ? createNeighborTask(start, isAscending)
          : createDistanceTask(start, end - direction),
    };
  }
  const secondStep = createStep(ten, end);
  return {
    help: [question, `Mache bei der ${ten} einen Halt. Rechne dann beide Sprünge zusammen.`],
    solution: [
      `Bis zum Zehner: ${formatEquation(firstStep)}`,
      `Bis zum Ziel: ${formatEquation(secondStep)}`,
      `Beide Sprünge: ${firstStep.right} + ${secondStep.right} = ${distance}`,
      conclusion,
    ],
    solutionFigure: createJumpFigure([firstStep, secondStep]),
    altRoute: createDistanceTask(start, ten),
  };
}
