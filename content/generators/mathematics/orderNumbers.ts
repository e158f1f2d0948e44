import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createLargestNumberTask, createSmallestNumberTask } from './shared/comparisons';
import { sortAscending } from './shared/numbers';
import { drawDistinct, drawNumber, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({
    numbers: rangeSchema,
    cardCount: z.int(),
    isDescending: z.boolean().default(false),
  }),
  generateExercise({ numbers, cardCount, isDescending }, random) {
    const ascending = sortAscending(drawDistinct(cardCount, () => drawNumber(numbers, random)));
    const order = isDescending ? [...ascending].reverse() : ascending;
    const firstPair = order.slice(0, 2);
    const extreme = isDescending ? 'größte' : 'kleinste';
    const strategy =
      numbers[1] > 20
        ? 'Vergleiche zuerst die Zehner. Sind sie gleich, entscheiden die Einer.'
        : `Zähle ${isDescending ? 'rückwärts' : 'vorwärts'}. Achte darauf, welche Karte zuerst an der Reihe ist.`;
    return {
      id: order.join('-'),
      format: 'dragOrder',
      prompt: `Ordne die Zahlen. Beginne mit der ${extreme}n.`,
      order,
      help: [strategy, `Die ${extreme} Zahl ist die ${order[0]}. Welche kommt danach?`],
      solution: [
        `Suche immer die ${extreme} Zahl, die noch übrig ist.`,
        `**${order.join(isDescending ? ' > ' : ' < ')}**`,
      ],
      solutionFigure: {
        type: 'numberLine',
        min: Math.min(...order),
        max: Math.max(...order),
        labeledValues: ascending,
      },
      altRoute: isDescending
        ? createLargestNumberTask(firstPair)
        : createSmallestNumberTask(firstPair),
    };
  },
});
