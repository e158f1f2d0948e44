import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { sortAscending } from './shared/numbers';
import { drawDistinct, drawNumber, rangeSchema } from './shared/ranges';
import { formatList } from './shared/wording';

/** Numbers above 6 are shown as a 5 and a second die. */
function listDice(number: number): number[] {
  return number > 6 ? [5, number - 5] : [number];
}

export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise(parameters, random) {
    const numbers = sortAscending(drawDistinct(3, () => drawNumber(parameters.numbers, random)));
    const labels = random.shuffleItems(['A', 'B', 'C']);
    const min = Math.min(...numbers);
    return {
      id: numbers.join('-'),
      format: 'matchPairs',
      prompt: 'Verbinde jedes Würfelbild mit seiner Zahl.',
      pairs: numbers.map((number, index) => [
        {
          label: `Würfelbild ${labels[index]}`,
          figure: { type: 'dice', values: listDice(number) },
        },
        number,
      ]),
      help: [
        'Zähle auf jeder Karte alle Punkte.',
        `Das Bild mit den wenigsten Punkten gehört zur ${min}.`,
      ],
      solution: [
        `Die Würfelbilder haben **${formatList(numbers)}** Punkte.`,
        'Zu jedem Bild gehört die Anzahl seiner Punkte.',
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Zähle die Punkte auf diesem Würfelbild.',
        figure: { type: 'dice', values: listDice(min) },
        answer: min,
        help: ['Zeige auf jeden Punkt genau einmal.'],
        solution: [`Das Würfelbild zeigt die **${min}**.`],
      },
    };
  },
});
