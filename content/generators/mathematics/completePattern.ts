import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createRowFigure,
  createUnitTask,
  formatElement,
  formatLabels,
  listPatternHints,
  type PatternElement,
  patternUnitSchema,
  repeatUnit,
} from './shared/patterns';

const PATTERN_LENGTH = 8;

export default defineGenerator({
  parameters: z.strictObject({
    unit: patternUnitSchema,
    /** Counted from 1. */
    gapPosition: z.int().min(2).max(PATTERN_LENGTH).default(PATTERN_LENGTH),
  }),
  generateExercise({ unit, gapPosition }) {
    const elements = repeatUnit(unit, PATTERN_LENGTH);
    const missing = elements[gapPosition - 1] as PatternElement;
    const correct = formatElement(missing);
    return {
      id: `${formatLabels(unit)}-${gapPosition}`,
      format: 'singleChoice',
      prompt: 'Welches Bild fehlt im Muster?',
      figure: createRowFigure(
        elements.map((element, index) =>
          index + 1 === gapPosition ? '?' : formatElement(element),
        ),
      ),
      correct,
      wrong: [...new Set(unit.map(formatElement))].filter((option) => option !== correct),
      help: listPatternHints(unit),
      solution: [
        `Immer wieder kommt: ${formatLabels(unit)}.`,
        `In die Lücke gehört: **${missing.label}**.`,
      ],
      solutionFigure: createRowFigure(elements.map(formatElement)),
      altRoute: createUnitTask(unit),
    };
  },
});
