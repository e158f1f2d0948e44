import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  COLOR_NAMES,
  createSectorCountTask,
  describeSectorShare,
  spinnerColorSchema,
} from './shared/spinners';

const REASONS = {
  sicher: 'Jedes Feld passt.',
  möglich: 'Manche Felder passen und manche nicht.',
  unmöglich: 'Kein Feld passt.',
};

function classifyEvent(matchCount: number, sectorCount: number): keyof typeof REASONS {
  if (matchCount === 0) return 'unmöglich';
  return matchCount === sectorCount ? 'sicher' : 'möglich';
}

/** A certain event is also possible, so that option has to exclude it. */
function formatOption(likelihood: string): string {
  return likelihood === 'möglich' ? 'möglich, nicht sicher' : likelihood;
}

export default defineGenerator({
  parameters: z.strictObject({
    sectors: z.array(spinnerColorSchema),
    colors: z.tuple([spinnerColorSchema], spinnerColorSchema),
  }),
  generateExercise({ sectors, colors }) {
    const likelihood = classifyEvent(
      sectors.filter((sector) => colors.includes(sector)).length,
      sectors.length,
    );
    const event = colors.map((color) => COLOR_NAMES[color]).join(' oder ');
    return {
      id: `${sectors.map((sector) => sector.charAt(0)).join('')}-${colors.join('-')}`,
      format: 'singleChoice',
      prompt: `Du drehst einmal. Dass das Rad auf ${event} stehen bleibt, ist …`,
      figure: { type: 'spinner', sectors },
      correct: formatOption(likelihood),
      wrong: Object.keys(REASONS)
        .filter((other) => other !== likelihood)
        .map(formatOption),
      help: [
        `Suche auf dem Rad die Felder mit der Farbe ${event}.`,
        `Passen alle ${sectors.length} Felder, nur ein Teil oder gar keines?`,
      ],
      solution: [
        ...colors.map((color) => describeSectorShare(sectors, color)),
        `${REASONS[likelihood]} Also ist es **${formatOption(likelihood)}**.`,
      ],
      altRoute: createSectorCountTask(sectors, colors[0]),
    };
  },
});
