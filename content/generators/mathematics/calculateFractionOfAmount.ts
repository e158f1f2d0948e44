import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createCalculation } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { drawNumber, rangeSchema } from './shared/ranges';
import { explainCalculation } from './shared/strategies';

const FRACTIONS = {
  half: { subject: 'ist die Hälfte', filledCount: 1, partCount: 2 },
  quarter: { subject: 'ist ein Viertel', filledCount: 1, partCount: 4 },
  threeQuarters: { subject: 'sind drei Viertel', filledCount: 3, partCount: 4 },
};

export default defineGenerator({
  parameters: z.strictObject({
    fraction: z.enum(['half', 'quarter', 'threeQuarters']),
    /** Multiples of 4. */
    amounts: rangeSchema,
    unit: z.string(),
  }),
  generateExercise({ fraction, amounts, unit }, random) {
    const { subject, filledCount, partCount } = FRACTIONS[fraction];
    const amount = drawNumber(amounts, random);
    const division = createCalculation(amount, ':', partCount);
    const part = division.result;
    const answer = filledCount * part;
    const figure: FigureSource = { type: 'fraction', shape: 'bar', partCount, filledCount };
    const multiplication =
      filledCount > 1
        ? [`${filledCount} Teile: ${filledCount} · ${part} ${unit} = ${answer} ${unit}`]
        : [];
    return {
      id: `${filledCount}-${partCount}-${amount}`,
      format: 'numberInput',
      prompt: `Wie viel ${subject} von ${amount} ${unit}?`,
      equation: `_ ${unit}`,
      figure,
      answer,
      help: [
        `Der ganze Streifen steht für ${amount} ${unit}. Er hat ${partCount} gleiche Teile.`,
        `Rechne ${amount} : ${partCount}.${filledCount > 1 ? ` Nimm das Ergebnis mal ${filledCount}.` : ''}`,
      ],
      solution: [
        `Ein Teil: ${amount} ${unit} : ${partCount} = ${part} ${unit}`,
        ...multiplication,
        `Es sind **${answer} ${unit}**.`,
      ],
      altRoute:
        filledCount > 1
          ? createResultTask(division, 'Rechne zuerst nur ein Viertel aus.')
          : explainCalculation(division).altRoute,
    };
  },
});
