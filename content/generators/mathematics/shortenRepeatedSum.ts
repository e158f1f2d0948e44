import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawUnequalOperands } from './shared/calculationRanges';
import { formatCalculationId, listIncorrectResults } from './shared/calculations';
import { createCalculationFigure } from './shared/figures';
import { formatRepeatedSum } from './shared/multiplicativeStrategies';
import { listSequence, selectDistractors } from './shared/numbers';

/** Turns 4 + 4 + 4 into 3 · 4 = 12. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const product = drawUnequalOperands(ranges, random);
    const { left, right, result } = product;
    const sum = formatRepeatedSum(product);
    const figure: FigureSource =
      right <= 6 && left <= 5
        ? { type: 'dice', values: listSequence(right, 0, left) }
        : createCalculationFigure(product);
    return {
      id: formatCalculationId(product),
      format: 'clozeSelect',
      prompt: `Schreibe als Malaufgabe: ${sum}`,
      figure,
      text: `_ · ${right} = _`,
      gaps: [
        [left, ...selectDistractors(left, [right, left + 1, left - 1])],
        [result, ...listIncorrectResults(product)],
      ],
      help: [
        `Wie oft steht die ${right} in der Plusaufgabe?`,
        `Rechne Schritt für Schritt immer ${right} dazu.`,
      ],
      solution: [
        `Die ${right} steht ${left}-mal da.`,
        `${sum} = ${result}`,
        `**${left}** · ${right} = **${result}**`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: `Wie oft steht hier die ${right}?`,
        figure: { type: 'text', text: sum },
        answer: left,
        help: ['Zähle die Zahlen und nicht die Pluszeichen.'],
        solution: [`Die ${right} steht **${left}-mal** da.`],
      },
    };
  },
});
