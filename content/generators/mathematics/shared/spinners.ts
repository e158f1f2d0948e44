import { z } from 'zod';

import type { TaskSource } from '@/content/source/exerciseSource';

export const spinnerColorSchema = z.enum(['red', 'blue', 'yellow', 'green']);
export type SpinnerColor = z.infer<typeof spinnerColorSchema>;

export const COLOR_NAMES: Record<SpinnerColor, string> = {
  red: 'Rot',
  blue: 'Blau',
  yellow: 'Gelb',
  green: 'Grün',
};

function countSectors(sectors: SpinnerColor[], color: SpinnerColor): number {
  return sectors.filter((sector) => sector === color).length;
}

/** Gives "Rot hat 3 von 8 Feldern." */
export function describeSectorShare(sectors: SpinnerColor[], color: SpinnerColor): string {
  return `${COLOR_NAMES[color]} hat ${countSectors(sectors, color)} von ${sectors.length} Feldern.`;
}

/** Creates an alternative route that asks for the number of sectors of one colour. */
export function createSectorCountTask(sectors: SpinnerColor[], color: SpinnerColor): TaskSource {
  return {
    format: 'numberInput',
    prompt: `Wie viele Felder haben die Farbe ${COLOR_NAMES[color]}?`,
    figure: { type: 'spinner', sectors },
    answer: countSectors(sectors, color),
    help: ['Beginne oben und gehe einmal im Kreis herum.'],
    solution: [describeSectorShare(sectors, color)],
  };
}
