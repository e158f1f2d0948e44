import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import {
  describeRelation,
  getRelation,
  listRelationOptions,
  RELATION_HINT,
} from './shared/comparisons';
import {
  createAlignedFigure,
  createDigitTask,
  drawDigitPermutations,
  drawVariedNumber,
  findDifferingExponent,
  getDigit,
  getLeadingExponent,
  getPlaceValue,
} from './shared/placeValues';
import { drawUntil, rangeSchema } from './shared/ranges';

/** Compares two numbers that have the same digits and begin alike. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const left = drawVariedNumber(numbers, random);
    const right = drawUntil(
      () => drawDigitPermutations(1, left, random)[0],
      (other) => findDifferingExponent(left, other) < getLeadingExponent(left),
    );
    const exponent = findDifferingExponent(left, right);
    return {
      id: `${left}-${right}`,
      format: 'clozeSelect',
      prompt: 'Vergleiche die Zahlen. Welches Zeichen passt?',
      text: `${formatNumber(left)} _ ${formatNumber(right)}`,
      gaps: [listRelationOptions(left, right)],
      help: [
        {
          text: 'Vergleiche Stelle für Stelle. Beginne links.',
          figure: createAlignedFigure([left, right]),
        },
        `Der erste Unterschied steckt bei den ${getPlaceValue(exponent).dativePlural}.`,
        RELATION_HINT,
      ],
      solution: [
        `Die ${getPlaceValue(exponent).plural} entscheiden: ${describeRelation(getDigit(left, exponent), getDigit(right, exponent))}`,
        `${formatNumber(left)} **${getRelation(left, right)}** ${formatNumber(right)}`,
      ],
      altRoute: createDigitTask(left, exponent),
    };
  },
});
