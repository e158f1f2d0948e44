import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  COLOR_NAMES,
  createSectorCountTask,
  describeSectorShare,
  type SpinnerColor,
  spinnerColorSchema,
} from './shared/spinners';

export default defineGenerator({
  parameters: z.strictObject({
    /** The sectors of three or four colours, strictly descending. */
    sectorCounts: z.array(z.int().positive()).min(3).max(4),
  }),
  generateExercise({ sectorCounts }, random) {
    const colors = random.shuffleItems(spinnerColorSchema.options).slice(0, sectorCounts.length);
    const groupedSectors = colors.flatMap((color, index) =>
      Array<SpinnerColor>(sectorCounts[index] ?? 0).fill(color),
    );
    const sectors = random.shuffleItems(groupedSectors);
    const order = colors.map((color) => COLOR_NAMES[color]);
    return {
      id: sectorCounts.join('-'),
      format: 'dragOrder',
      prompt: 'Ordne die Farben. Beginne mit der größten Gewinnchance.',
      figure: { type: 'spinner', sectors },
      order,
      help: [
        `Alle ${sectors.length} Felder sind gleich groß. Mehr Felder bedeuten also eine größere Chance.`,
        {
          text: 'Hier liegen gleiche Farben nebeneinander. Vergleiche sie.',
          figure: { type: 'spinner', sectors: groupedSectors },
        },
      ],
      solution: [
        ...colors.map((color) => describeSectorShare(sectors, color)),
        `Die Reihenfolge: **${order.join(', ')}**`,
      ],
      altRoute: createSectorCountTask(sectors, random.pickItem(colors)),
    };
  },
});
