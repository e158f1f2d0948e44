import { toCardinal } from 'n2words/de-DE';
import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { selectDistractors } from './shared/numbers';

const PART_NAMES = { 3: 'Drittel', 4: 'Viertel', 8: 'Achtel' };

export default defineGenerator({
  parameters: z.strictObject({
    shape: z.enum(['circle', 'bar']),
    partCount: z.literal([3, 4, 8]),
    filledCount: z.int().positive(),
  }),
  generateExercise({ shape, partCount, filledCount }) {
    const figure: FigureSource = { type: 'fraction', shape, partCount, filledCount };
    const otherPartCount = partCount === 4 ? 8 : 4;
    const [otherFilledCount = 0] = selectDistractors(filledCount, [
      partCount - filledCount,
      filledCount + 1,
    ]);
    const formatName = (count: number, denominator: keyof typeof PART_NAMES): string =>
      `${count === 1 ? 'ein' : toCardinal(count)} ${PART_NAMES[denominator]}`;
    return {
      id: `${shape}-${filledCount}-${partCount}`,
      format: 'singleChoice',
      prompt: `Welcher Teil ${shape === 'circle' ? 'des Kreises' : 'des Streifens'} ist gefärbt?`,
      figure,
      correct: formatName(filledCount, partCount),
      wrong: [
        formatName(otherFilledCount, partCount),
        formatName(Math.min(filledCount, 3), otherPartCount),
      ],
      help: [
        'Zähle alle gleich großen Teile. Ihre Anzahl gibt jedem Teil seinen Namen.',
        `Es sind ${partCount} Teile. Wie viele davon sind gefärbt?`,
      ],
      solution: [
        `Das Ganze hat ${partCount} gleiche Teile. Jedes ist ein ${PART_NAMES[partCount]}.`,
        `Gefärbt ${filledCount === 1 ? 'ist' : 'sind'} **${formatName(filledCount, partCount)}**.`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'In wie viele gleich große Teile ist das Ganze geteilt?',
        figure,
        answer: partCount,
        help: ['Zähle die gefärbten und die weißen Teile zusammen.'],
        solution: [`Es sind **${partCount}** Teile. Sie heißen ${PART_NAMES[partCount]}.`],
      },
    };
  },
});
