import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculations } from './shared/calculationRanges';
import {
  formatCalculationId,
  formatEquation,
  formatTerm,
  listIncorrectResults,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { createCalculationFigure } from './shared/figures';
import { explainCalculation } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const [target, ...others] = drawCalculations(3, ranges, random);
    // A claim such as 6 · 9 = 15 would stand out without any calculation.
    const claim = random.pickItem(
      listIncorrectResults(target).filter((value) => value !== target.left + target.right),
    );
    const example = random.pickItem(others);
    return {
      id: formatCalculationId(target),
      format: 'singleChoice',
      prompt: 'In welcher Rechnung steckt ein Fehler?',
      correct: `${formatTerm(target)} = ${formatNumber(claim)}`,
      wrong: others.map(formatEquation),
      help: [
        'Decke die Ergebnisse ab. Rechne selbst und vergleiche dann.',
        {
          text: `Bei ${formatTerm(example)} passt das Ergebnis. Prüfe die beiden anderen.`,
          figure: createCalculationFigure(example),
        },
      ],
      solution: [
        `Der Fehler steckt bei ${formatTerm(target)}.`,
        ...explainCalculation(target).solution,
        `Das Ergebnis ist ${formatNumber(target.result)} und nicht ${formatNumber(claim)}.`,
      ],
      altRoute: createResultTask(target, 'Rechne diese Aufgabe selbst nach.'),
    };
  },
});
