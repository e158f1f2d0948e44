import { partition } from 'es-toolkit';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { roundToUnit, sortAscending } from './shared/numbers';
import { createDigitTask, createPlaceValueFigure, getPlaceValue } from './shared/placeValues';
import { drawDistinct, drawUntil } from './shared/ranges';
import {
  describeDecidingDigit,
  describeRounding,
  drawUnroundedNumber,
  ROUNDING_RULE,
  roundingSchema,
} from './shared/rounding';

export default defineGenerator({
  parameters: roundingSchema,
  generateExercise(parameters, random) {
    const { exponent } = parameters;
    const isRoundedUp = (number: number): boolean => roundToUnit(number, 10 ** exponent) > number;
    const numbers = drawUntil(
      () => drawDistinct(4, () => drawUnroundedNumber(parameters, random)),
      (candidates) => candidates.some(isRoundedUp) && !candidates.every(isRoundedUp),
    );
    const [roundedUp, roundedDown] = partition(numbers, isRoundedUp);
    return {
      id: sortAscending(numbers).join('-'),
      format: 'sorting',
      prompt: `Du rundest auf ${getPlaceValue(exponent).plural}. Musst du abrunden oder aufrunden?`,
      groups: [
        { category: 'abrunden', items: roundedDown },
        { category: 'aufrunden', items: roundedUp },
      ],
      help: [
        {
          text: `${describeDecidingDigit(exponent)} Beginne mit ${formatNumber(numbers[0])}.`,
          figure: createPlaceValueFigure(numbers[0]),
        },
        ROUNDING_RULE,
      ],
      solution: numbers.map((number) => describeRounding(number, exponent)),
      altRoute: createDigitTask(numbers[0], exponent - 1),
    };
  },
});
