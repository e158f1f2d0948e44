import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { roundToUnit } from './shared/numbers';
import { createDigitTask, createPlaceValueFigure, getPlaceValue } from './shared/placeValues';
import {
  createNeighborFigure,
  describeDecidingDigit,
  describeRounding,
  drawUnroundedNumber,
  ROUNDING_RULE,
  roundingSchema,
} from './shared/rounding';

export default defineGenerator({
  parameters: roundingSchema.extend({ hasFigure: z.boolean().default(false) }),
  generateExercise({ hasFigure, numbers, exponent }, random) {
    const number = drawUnroundedNumber({ numbers, exponent }, random);
    const unit = 10 ** exponent;
    const figure = createNeighborFigure(number, unit);
    return {
      id: `${number}-${unit}`,
      format: 'numberInput',
      prompt: `Runde ${formatNumber(number)} auf ${getPlaceValue(exponent).plural}.`,
      figure: hasFigure ? figure : undefined,
      answer: roundToUnit(number, unit),
      help: [
        { text: describeDecidingDigit(exponent), figure: createPlaceValueFigure(number) },
        ROUNDING_RULE,
      ],
      solution: [describeDecidingDigit(exponent), describeRounding(number, exponent)],
      solutionFigure: figure,
      altRoute: createDigitTask(number, exponent - 1),
    };
  },
});
