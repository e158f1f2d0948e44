import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createStep, formatSolvedEquation } from './shared/calculations';
import { createTensTask } from './shared/explanation';
import { roundDown } from './shared/numbers';
import { drawNumber, drawUntil, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const number = drawUntil(
      () => drawNumber(numbers, random),
      (value) => value % 10 > 1 && value % 10 < 9,
    );
    const min = roundDown(number, 10);
    const max = min + 10;
    const line: FigureSource = {
      type: 'numberLine',
      min,
      max,
      tickStep: 1,
      labeledValues: [number],
    };
    return {
      id: String(number),
      format: 'clozeSelect',
      prompt: `Wie heißen die Nachbarzehner von ${number}?`,
      figure: line,
      text: `_ < ${number} < _`,
      gaps: [
        [min, min - 10, number - 1],
        [max, max + 10, number + 1],
      ],
      help: [
        'Nachbarzehner sind die nächsten Zahlen mit einer Null am Ende.',
        `Gehe von ${number} zurück bis zum Zehner. Gehe dann von ${number} vorwärts bis zum Zehner.`,
      ],
      solution: [
        `Zurück zum Zehner: ${formatSolvedEquation(createStep(number, min))}`,
        `Vorwärts zum Zehner: ${formatSolvedEquation(createStep(number, max))}`,
      ],
      solutionFigure: { ...line, labeledValues: [min, number, max] },
      altRoute: createTensTask(number),
    };
  },
});
