import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { roundDown, splitByPlaceValue } from './shared/numbers';
import {
  createPlaceValueFigure,
  drawVariedNumber,
  getLeadingExponent,
  getPlaceValue,
  listDigits,
  listPlaceValueTerms,
} from './shared/placeValues';
import { drawUntil, rangeSchema } from './shared/ranges';
import { formatList, formatSum } from './shared/wording';

/** Asks for the number that a sum such as "4 H + 7 E" describes. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema, isShuffled: z.boolean().default(false) }),
  generateExercise({ numbers, isShuffled }, random) {
    const number = drawUntil(
      () => drawVariedNumber(numbers, random),
      (candidate) => !isShuffled || listDigits(candidate).includes(0),
    );
    const terms = listPlaceValueTerms(number);
    const shownTerms = isShuffled
      ? drawUntil(
          () => random.shuffleItems(terms),
          (shuffled) => !isEqual(shuffled, terms),
        )
      : terms;
    const exponent = getLeadingExponent(number);
    const leadingPart = roundDown(number, 10 ** exponent);
    return {
      id: String(number),
      format: 'numberInput',
      prompt: isShuffled
        ? 'Die Stellen sind durcheinander. Wie heißt die Zahl?'
        : 'Wie heißt die Zahl?',
      figure: { type: 'text', text: shownTerms.join(' + ') },
      answer: number,
      help: [
        `Die größte Stelle sind hier die ${getPlaceValue(exponent).plural}. Die Zahl hat also ${exponent + 1} Ziffern.`,
        {
          text: 'Trage alles in die Stellenwerttafel ein. In eine leere Spalte kommt eine 0.',
          figure: {
            type: 'placeValueTable',
            display: 'digits',
            values: listDigits(number).map((digit, index) => (index === 0 ? digit : '')),
          },
        },
      ],
      solution: [
        `Ordne nach den Stellen: ${formatList(terms)}.`,
        formatSum(splitByPlaceValue(number)),
        `Die Zahl heißt **${formatNumber(number)}**.`,
      ],
      solutionFigure: createPlaceValueFigure(number),
      altRoute: {
        format: 'numberInput',
        prompt: 'Schreibe zuerst nur die größte Stelle als Zahl.',
        equation: `${terms[0]} = _`,
        answer: leadingPart,
        help: [
          `Rechts von den ${getPlaceValue(exponent).dativePlural} kommen noch ${exponent} Stellen.`,
        ],
        solution: [`${terms[0]} = **${formatNumber(leadingPart)}**`],
      },
    };
  },
});
