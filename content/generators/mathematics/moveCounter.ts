import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatEquation, formatSolvedEquation } from './shared/calculations';
import {
  createPlaceValueFigure,
  drawVariedNumber,
  getDigit,
  getPlaceValue,
  listExponents,
  listPlaceValueTerms,
} from './shared/placeValues';
import { drawUntil, rangeSchema } from './shared/ranges';

/** Moves one counter to another column of the place-value table. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const number = drawVariedNumber(numbers, random);
    const exponents = listExponents(number);
    const { source, target } = drawUntil(
      () => ({ source: random.pickItem(exponents), target: random.pickItem(exponents) }),
      (move) =>
        move.source !== move.target &&
        getDigit(number, move.source) > 0 &&
        getDigit(number, move.target) < 9,
    );
    const removal = createCalculation(number, '−', 10 ** source);
    const addition = createCalculation(removal.result, '+', 10 ** target);
    const figure = createPlaceValueFigure(number, 'counters');
    return {
      id: `${number}-${addition.result}`,
      format: 'numberInput',
      prompt: `Schiebe in Gedanken ein Plättchen von den ${getPlaceValue(source).dativePlural} zu den ${getPlaceValue(target).dativePlural}. Welche Zahl entsteht?`,
      figure,
      answer: addition.result,
      help: [
        `Jetzt liegt dort die Zahl ${formatNumber(number)}.`,
        `Danach hat die Spalte ${getPlaceValue(source).symbol} ein Plättchen weniger und die Spalte ${getPlaceValue(target).symbol} eines mehr.`,
      ],
      solution: [
        `Plättchen wegnehmen: ${formatEquation(removal)}`,
        `Plättchen hinlegen: ${formatSolvedEquation(addition)}`,
      ],
      solutionFigure: createPlaceValueFigure(addition.result, 'counters'),
      altRoute: {
        format: 'numberInput',
        prompt: 'Welche Zahl liegt vor dem Verschieben in der Tafel?',
        figure,
        answer: number,
        help: ['Zähle die Plättchen in jeder Spalte. Beginne links.'],
        solution: [`${listPlaceValueTerms(number).join(' + ')} = **${formatNumber(number)}**`],
      },
    };
  },
});
