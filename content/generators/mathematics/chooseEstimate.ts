import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema } from './shared/calculationRanges';
import {
  createCalculation,
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { createEstimate, describeEstimation, drawEstimableCalculation } from './shared/estimates';
import { selectDistractors } from './shared/numbers';
import { getLeadingExponent, getPlaceValue } from './shared/placeValues';
import {
  createNeighborFigure,
  describeDecidingDigit,
  describeRounding,
  ROUNDING_RULE,
} from './shared/rounding';

/** "Überschlag" of a sum, difference or product. The distractors round `left` to another multiple. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawEstimableCalculation(ranges, random);
    const { left, operator, right } = calculation;
    const estimate = createEstimate(calculation);
    const exponent = getLeadingExponent(operator === '·' ? left : Math.min(left, right));
    const unit = 10 ** exponent;
    const otherNeighbor = estimate.left + (estimate.left > left ? -unit : unit);
    const misroundedOperands = [
      otherNeighbor,
      ...random.shuffleItems([
        2 * estimate.left - otherNeighbor,
        2 * otherNeighbor - estimate.left,
      ]),
    ];
    const roundedOperands = estimate.right === right ? [left] : [left, right];
    const figure = createNeighborFigure(left, unit);
    return {
      id: formatCalculationId(calculation),
      format: 'singleChoice',
      prompt: `${describeEstimation(calculation)} Was ergibt der Überschlag?`,
      figure: { type: 'text', text: formatTerm(calculation), isSpoken: true },
      correct: estimate.result,
      wrong: selectDistractors(
        estimate.result,
        misroundedOperands.map(
          (operand) => createCalculation(operand, operator, estimate.right).result,
        ),
      ),
      help: [
        { text: `Runde zuerst ${formatNumber(left)}. ${describeDecidingDigit(exponent)}`, figure },
        `${ROUNDING_RULE} Rechne nach dem Runden im Kopf.`,
      ],
      solution: [
        ...roundedOperands.map((operand) => describeRounding(operand, exponent)),
        `Der Überschlag: ${formatSolvedEquation(estimate)}`,
        `Das genaue Ergebnis liegt in der Nähe: ${formatEquation(calculation)}`,
      ],
      altRoute: {
        format: 'singleChoice',
        prompt: `Runde zuerst nur ${formatNumber(left)} auf ${getPlaceValue(exponent).plural}.`,
        figure,
        correct: estimate.left,
        wrong: [otherNeighbor],
        help: ['Vor der Mitte rundest du ab. Ab der Mitte rundest du auf.'],
        solution: [describeRounding(left, exponent)],
      },
    };
  },
});
