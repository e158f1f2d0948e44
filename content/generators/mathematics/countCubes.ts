import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { sumNumbers } from './shared/numbers';

export default defineGenerator({
  parameters: z.strictObject({
    /** Cubes per square, back row first. The top of every tower must be visible. */
    heights: z.array(z.array(z.int())),
  }),
  generateExercise({ heights }) {
    const towers = heights.flat().filter((height) => height > 0);
    const total = sumNumbers(towers);
    const maxHeight = Math.max(...towers);
    const figure: FigureSource = { type: 'cubeBuilding', heights };
    return {
      id: heights.map((row) => row.join('')).join('-'),
      format: 'numberInput',
      prompt: 'Aus wie vielen Würfeln besteht das Gebäude?',
      figure,
      answer: total,
      help: [
        heights.length > 1
          ? 'Kein Würfel schwebt. Zähle auch die verdeckten Würfel mit.'
          : 'Zähle Turm für Turm von links nach rechts.',
        `Der höchste Turm hat ${maxHeight} Würfel. Rechne die anderen Türme dazu.`,
      ],
      solution: [
        `Zähle die Würfel in jedem der ${towers.length} Türme.`,
        `${towers.join(' + ')} = **${total}**`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Würfel stehen im höchsten Turm übereinander?',
        figure,
        answer: maxHeight,
        help: ['Suche den obersten Würfel. Zähle von dort bis zum Boden.'],
        solution: [`Der höchste Turm hat **${maxHeight}** Würfel.`],
      },
    };
  },
});
