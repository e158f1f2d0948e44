import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { createStep, formatSolvedEquation } from './shared/calculations';
import { roundDown, selectDistractors, swapTensAndOnes } from './shared/numbers';
import {
  createPlaceValueFigure,
  drawDigitPermutations,
  drawVariedNumber,
} from './shared/placeValues';
import { drawUntil, rangeSchema } from './shared/ranges';

/** Splits a number where its German name has a break: after "tausend" or after "hundert". */
function splitNumberName(number: number): [number, number] {
  const unit = number >= 1000 ? 1000 : 100;
  return [roundDown(number, unit), number % unit];
}

/** Swaps the digits that German names in reverse order: the tens and ones, or those of the thousands. */
function listMisheardNumbers(number: number): number[] {
  const swappedThousands = swapTensAndOnes(Math.floor(number / 1000));
  return [swapTensAndOnes(number), 1000 * swappedThousands + (number % 1000)];
}

/** The options are not read aloud, or the child could match them by sound. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const number = drawUntil(
      () => drawVariedNumber(numbers, random),
      (candidate) => splitNumberName(candidate)[1] > 0,
    );
    const [firstPart, secondPart] = splitNumberName(number);
    const word = number >= 1000 ? 'tausend' : 'hundert';
    return {
      id: String(number),
      format: 'listenAndChoose',
      prompt: 'Welche Zahl hörst du?',
      listen: formatNumber(number),
      isReadingTask: true,
      correct: number,
      wrong: selectDistractors(
        number,
        [...listMisheardNumbers(number), ...drawDigitPermutations(3, number, random)],
        3,
      ),
      help: [
        `Was hörst du vor dem Wort „${word}“? Damit beginnt die Zahl.`,
        `Was du danach hörst, füllt die letzten ${number >= 1000 ? 'drei' : 'zwei'} Stellen.`,
        'Bei Wörtern wie „fünfundachtzig“ hörst du die hintere Ziffer zuerst.',
      ],
      solution: [
        `Du hörst zuerst ${formatNumber(firstPart)} und dann ${secondPart}.`,
        formatSolvedEquation(createStep(firstPart, number)),
      ],
      solutionFigure: createPlaceValueFigure(number),
      altRoute: {
        format: 'listenAndChoose',
        prompt: 'Hör dir nur den Anfang der Zahl an. Was hörst du?',
        listen: formatNumber(firstPart),
        isReadingTask: true,
        correct: firstPart,
        wrong: [firstPart / 10],
        help: [`Wie viele Nullen gehören zum Wort „${word}“?`],
        solution: [`Du hörst **${formatNumber(firstPart)}**.`],
      },
    };
  },
});
