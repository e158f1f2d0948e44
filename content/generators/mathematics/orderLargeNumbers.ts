import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { createSmallestNumberTask } from './shared/comparisons';
import { sortAscending } from './shared/numbers';
import {
  createAlignedFigure,
  drawDigitPermutations,
  drawVariedNumber,
  getLeadingExponent,
  getPlaceValue,
} from './shared/placeValues';
import { drawUntil, rangeSchema } from './shared/ranges';

/** Orders four numbers that have the same digits. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const number = drawVariedNumber(numbers, random);
    const others = drawDigitPermutations(3, number, random);
    const order = sortAscending([number, ...others]);
    const unordered = drawUntil(
      () => random.shuffleItems(order),
      (shuffled) => !isEqual(shuffled, order),
    );
    return {
      id: order.join('-'),
      format: 'dragOrder',
      prompt: 'Ordne die Zahlen. Beginne mit der kleinsten.',
      order,
      help: [
        {
          text: `Vergleiche zuerst die ${getPlaceValue(getLeadingExponent(number)).plural} ganz links.`,
          figure: createAlignedFigure(unordered),
        },
        'Sind dort zwei Ziffern gleich, entscheidet die nächste Stelle rechts daneben.',
      ],
      solution: [
        'Von links gelesen entscheidet die erste Stelle, an der sich zwei Zahlen unterscheiden.',
        `**${order.map(formatNumber).join(' < ')}**`,
      ],
      altRoute: createSmallestNumberTask(order.slice(0, 2)),
    };
  },
});
