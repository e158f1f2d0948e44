import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { sortAscending } from './shared/numbers';
import { getPlaceValue } from './shared/placeValues';
import { formatList } from './shared/wording';

export default defineGenerator({
  parameters: z.strictObject({
    /** Distinct digits in the order of their cards. */
    digits: z.array(z.int().min(0).max(9)).min(3).max(6),
    extreme: z.enum(['größte', 'kleinste']),
  }),
  generateExercise({ digits, extreme }) {
    const sorted = extreme === 'größte' ? sortAscending(digits).reverse() : sortAscending(digits);
    const [leadingDigit = 0, ...otherNonZeroDigits] = sorted.filter((digit) => digit > 0);
    const answer = [leadingDigit, ...sorted.filter((digit) => digit !== leadingDigit)];
    const zeroRule = sorted[0] === 0 ? ' Die 0 darf nicht vorne stehen.' : '';
    const { plural } = getPlaceValue(digits.length - 1);
    return {
      id: answer.join(''),
      format: 'sequenceRhythm',
      prompt: `Lege die ${extreme} Zahl. Nimm jede Ziffer genau einmal.${zeroRule}`,
      figure: { type: 'placeValueTable', display: 'digits', values: digits.map(() => '?') },
      pads: digits,
      answer,
      help: [
        `Die erste Ziffer zählt am meisten. Sie steht für die ${plural}.`,
        `Nimm für jede Stelle die ${extreme} Ziffer, die noch frei ist.${zeroRule}`,
      ],
      solution: [
        `An die ${plural}stelle kommt die ${leadingDigit}. Dann folgt immer die ${extreme} freie Ziffer.`,
        `Die ${extreme} Zahl ist **${formatNumber(Number(answer.join('')))}**.`,
      ],
      altRoute: {
        format: 'singleChoice',
        prompt: `Du hast die Ziffern ${formatList(digits)}. Mit welcher beginnt die ${extreme} Zahl?${zeroRule}`,
        correct: leadingDigit,
        wrong: otherNonZeroDigits.slice(-1),
        help: [`Brauchst du dafür viele oder wenige ${plural}?`],
        solution: [`Die ${extreme} Zahl beginnt mit der **${leadingDigit}**.`],
      },
    };
  },
});
