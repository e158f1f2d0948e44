import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatSolvedEquation } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createGridFigure } from './shared/grids';
import { selectDistractors } from './shared/numbers';

function createRectangleGrid(columnCount: number, rowCount: number): FigureSource {
  return createGridFigure(
    Array<string>(rowCount).fill('o'.repeat(columnCount)),
    'Rechteck aus Kästchen',
  );
}

export default defineGenerator({
  parameters: z.strictObject({
    columnCount: z.int().min(2),
    rowCount: z.int().min(2),
    factor: z.int().min(2),
  }),
  generateExercise({ columnCount, rowCount, factor }) {
    const figure = createRectangleGrid(columnCount, rowCount);
    const scale = `((${factor} : 1|${factor} zu eins))`;
    const listOptions = (length: number): number[] => [
      factor * length,
      ...selectDistractors(factor * length, [length + factor, (factor + 1) * length, length]),
    ];
    return {
      id: `${columnCount}-${rowCount}-${factor}`,
      format: 'clozeSelect',
      prompt: `Vergrößere das Rechteck im Maßstab ${scale}.`,
      figure,
      text: 'Es wird _ Kästchen breit und _ Kästchen hoch.',
      gaps: [listOptions(columnCount), listOptions(rowCount)],
      help: [
        `Beim Maßstab ${scale} wird jede Seite ${factor}-mal so lang.`,
        `Jetzt ist das Rechteck ${columnCount} Kästchen breit. Zähle auch die Höhe.`,
      ],
      solution: [
        `Die Breite: ${formatSolvedEquation(createCalculation(factor, '·', columnCount))}`,
        `Die Höhe: ${formatSolvedEquation(createCalculation(factor, '·', rowCount))}`,
      ],
      altRoute: createResultTask(
        createCalculation(factor, '·', columnCount),
        'Vergrößere zuerst nur die Breite.',
      ),
    };
  },
});
