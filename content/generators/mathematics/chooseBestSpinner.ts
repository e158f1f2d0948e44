import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { ItemSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { getRelation } from './shared/comparisons';
import { createSectorCountTask, type SpinnerColor } from './shared/spinners';

const spinnerSchema = z.tuple([z.int().positive(), z.int().max(12)]);
type Spinner = [blueCount: number, sectorCount: number];

function listSectors([blueCount, sectorCount]: Spinner): SpinnerColor[] {
  return Array.from({ length: sectorCount }, (_, index) => (index < blueCount ? 'blue' : 'yellow'));
}

function describeShare(spinner: Spinner): string {
  const [blueCount, sectorCount] = spinner;
  const comparison = { '<': 'weniger als', '=': 'genau', '>': 'mehr als' }[
    getRelation(2 * blueCount, sectorCount)
  ];
  return `${blueCount} von ${sectorCount} Feldern: Das ist ${comparison} die Hälfte.`;
}

/** The spinners have equally many sectors, or comparing each with one half decides. */
export default defineGenerator({
  parameters: z.strictObject({ spinners: z.tuple([spinnerSchema], spinnerSchema) }),
  generateExercise({ spinners }, random) {
    const [best = spinners[0], ...others] = sortBy(spinners, [
      ([blueCount, sectorCount]) => -blueCount / sectorCount,
    ]);
    const hasEqualSectors = others.every(([, sectorCount]) => sectorCount === best[1]);
    const createOption = (spinner: Spinner): ItemSource => ({
      label: `Blau auf ${spinner.join(' von ')} Feldern`,
      figure: { type: 'spinner', sectors: random.shuffleItems(listSectors(spinner)) },
    });
    return {
      id: spinners.flat().join('-'),
      format: 'singleChoice',
      prompt: 'Blau gewinnt. Bei welchem Glücksrad ist deine Chance am größten?',
      correct: createOption(best),
      wrong: others.map(createOption),
      help: [
        'Zähle bei jedem Rad die blauen und die gelben Felder.',
        hasEqualSectors
          ? `Jedes Rad hat ${best[1]} gleich große Felder. Wo sind die meisten davon blau?`
          : 'Die Räder haben verschieden viele Felder. Prüfe bei jedem, ob mehr oder weniger als die Hälfte blau ist.',
      ],
      solution: [
        ...[best, ...others].map(describeShare),
        `Beim Rad mit **${best.join(' von ')}** Feldern ist der blaue Anteil am größten.`,
      ],
      altRoute: createSectorCountTask(listSectors(best), 'blue'),
    };
  },
});
