import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { createCalculation, formatCalculationId, formatTerm } from './shared/calculations';
import { formatRepeatedSum } from './shared/multiplicativeStrategies';

export default defineGenerator({
  parameters: z.strictObject({
    plural: z.string(),
    picture: pictureIdSchema,
    groupCount: z.int().min(2),
    groupSize: z.int().min(2),
  }),
  generateExercise({ plural, picture, groupCount, groupSize }, random) {
    const product = createCalculation(groupCount, '·', groupSize);
    const figure: FigureSource = {
      type: 'pictureGroups',
      label: plural,
      groups: Array.from({ length: groupCount }, () => ({ picture, count: groupSize })),
    };
    return {
      id: formatCalculationId(product),
      format: 'singleChoice',
      prompt: `Wie viele ${plural} sind es? Wähle die passende Aufgabe.`,
      figure,
      correct: formatTerm(product),
      wrong: [
        `${groupCount} + ${groupSize}`,
        `${groupCount + random.pickItem([-1, 1])} · ${groupSize}`,
      ],
      help: [
        'Zähle zuerst die Gruppen.',
        `In jeder Gruppe sind ${groupSize} ${plural}. Wie oft siehst du das?`,
      ],
      solution: [
        `Es sind ${groupCount} Gruppen. In jeder sind ${groupSize} ${plural}.`,
        `${formatRepeatedSum(product)} = ${product.result}`,
        `**${formatTerm(product)}** = ${product.result}`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Gruppen siehst du?',
        figure,
        answer: groupCount,
        help: [`Zähle nicht die einzelnen ${plural}. Zeige auf jede Gruppe einmal.`],
        solution: [`Es sind **${groupCount}** Gruppen.`],
      },
    };
  },
});
