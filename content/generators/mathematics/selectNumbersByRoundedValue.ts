import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { sortAscending } from './shared/numbers';
import { createDigitTask, getPlaceValue } from './shared/placeValues';
import {
  describeDecidingDigit,
  describeRounding,
  ROUNDING_RULE,
  roundingSchema,
} from './shared/rounding';
import { formatList } from './shared/wording';

/** Offers one number from each half unit around `target`; the inner two round to it. */
export default defineGenerator({
  parameters: z.strictObject({ target: z.int(), exponent: roundingSchema.shape.exponent }),
  generateExercise({ target, exponent }, random) {
    const halfUnit = 10 ** exponent / 2;
    const drawAbove = (min: number): number => min + random.nextInteger(1, halfUnit - 1);
    const example = drawAbove(target - halfUnit);
    const correct = [example, drawAbove(target)];
    const wrong = [drawAbove(target - 2 * halfUnit), drawAbove(target + halfUnit)];
    return {
      id: `${target}-${exponent}`,
      format: 'multipleChoice',
      prompt: `Runde auf ${getPlaceValue(exponent).plural}. Welche Zahlen ergeben ${formatNumber(target)}?`,
      correct,
      wrong,
      help: [
        `Passende Zahlen können kleiner oder größer als ${formatNumber(target)} sein.`,
        describeDecidingDigit(exponent),
        ROUNDING_RULE,
      ],
      solution: [
        ...sortAscending([...correct, ...wrong]).map((number) =>
          describeRounding(number, exponent),
        ),
        `Es passen **${formatList(correct)}**.`,
      ],
      altRoute: createDigitTask(example, exponent - 1),
    };
  },
});
