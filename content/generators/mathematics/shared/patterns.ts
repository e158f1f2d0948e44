import { z } from 'zod';

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import { pictureIdSchema } from '@/domain/figures/fields';

const elementSchema = z.strictObject({ label: z.string(), picture: pictureIdSchema });
export type PatternElement = z.infer<typeof elementSchema>;

/** The elements that a pattern repeats. */
export const patternUnitSchema = z.array(elementSchema).min(2).max(4);

export function formatElement({ label, picture }: PatternElement): string {
  return `(${label}) @${picture}`;
}

export function formatLabels(elements: PatternElement[]): string {
  return elements.map(({ label }) => label).join(', ');
}

export function repeatUnit(unit: PatternElement[], length: number): PatternElement[] {
  return Array.from({ length }, () => unit)
    .flat()
    .slice(0, length);
}

export function createRowFigure(cells: string[]): FigureSource {
  return { type: 'scene', backdrop: 'plain', rows: [cells] };
}

export function listPatternHints(unit: PatternElement[]): TaskSource['help'] {
  return [
    'Sprich das Muster von links nach rechts leise mit.',
    {
      text: `Diese ${unit.length} Bilder kommen immer wieder.`,
      figure: createRowFigure(unit.map(formatElement)),
    },
  ];
}

/** Creates an alternative route in which the child copies `unit` once. */
export function createUnitTask(unit: PatternElement[]): TaskSource {
  return {
    format: 'sequenceRhythm',
    prompt: 'So beginnt das Muster. Tippe es nach.',
    figure: createRowFigure(unit.map(formatElement)),
    pads: [...new Set(unit.map(formatElement))],
    answer: unit.map(({ label }) => label),
    help: ['Beginne mit dem Bild ganz links.'],
    solution: [`Das Muster beginnt mit **${formatLabels(unit)}**.`],
  };
}
