import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createRowFigure,
  createUnitTask,
  formatElement,
  formatLabels,
  listPatternHints,
  patternUnitSchema,
  repeatUnit,
} from './shared/patterns';

const TAP_COUNT = 4;

export default defineGenerator({
  parameters: z.strictObject({
    unit: patternUnitSchema,
    /** At least two whole units. */
    visibleCount: z.int().max(8),
  }),
  generateExercise({ unit, visibleCount }, random) {
    const elements = repeatUnit(unit, visibleCount + TAP_COUNT);
    const continuation = elements.slice(visibleCount);
    return {
      id: `${formatLabels(unit)}-${visibleCount}`,
      format: 'sequenceRhythm',
      prompt: 'Setze das Muster fort. Tippe die nächsten vier Bilder.',
      figure: createRowFigure(elements.slice(0, visibleCount).map(formatElement)),
      pads: random.shuffleItems([...new Set(unit.map(formatElement))]),
      answer: continuation.map(({ label }) => label),
      help: listPatternHints(unit),
      solution: [
        `Immer wieder kommt: ${formatLabels(unit)}.`,
        `Es geht so weiter: **${formatLabels(continuation)}**.`,
      ],
      solutionFigure: createRowFigure(continuation.map(formatElement)),
      altRoute: createUnitTask(unit),
    };
  },
});
