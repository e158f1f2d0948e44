import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createFrameFigure } from './shared/figures';
import { sortAscending } from './shared/numbers';
import { drawDecomposition, explainMissingPart } from './shared/quantities';
import { drawUntil, rangeSchema } from './shared/ranges';

function countPairs(numbers: number[], total: number): number {
  return numbers.filter((number) => 2 * number < total && numbers.includes(total - number)).length;
}

export default defineGenerator({
  parameters: z.strictObject({ totals: rangeSchema }),
  generateExercise({ totals }, random) {
    const { total, part } = drawDecomposition(totals, random);
    const pair = sortAscending([part, total - part]);
    const numbers = drawUntil(
      () => [...pair, random.nextInteger(1, total - 1), random.nextInteger(1, total - 1)],
      (candidates) => new Set(candidates).size === 4 && countPairs(candidates, total) === 1,
    );
    return {
      ...explainMissingPart(total, part),
      id: pair.join('-'),
      format: 'tapImage',
      prompt: `Zwei Zahlen ergeben zusammen ${total}. Tippe beide an.`,
      figure: { type: 'scene', backdrop: 'plain', rows: [random.shuffleItems(numbers)] },
      answer: pair,
      help: [
        `Wähle eine Zahl. Wie viel fehlt bis ${total}? Suche diese Zahl.`,
        {
          text: `Probiere es mit dieser Anzahl. Ergänze bis ${total}.`,
          figure: createFrameFigure(part),
        },
      ],
      solution: [
        `Die ${total} kannst du in ${part} und ${total - part} zerlegen.`,
        `**${part}** + **${total - part}** = ${total}`,
      ],
    };
  },
});
