import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
  invertCalculation,
  listIncorrectResults,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { drawBoolean } from './shared/ranges';

/** "Probe": tests a claimed result with the inverse operation. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawCalculation(ranges, random);
    const isTrue = drawBoolean(random);
    const incorrect = {
      ...calculation,
      result: random.pickItem(listIncorrectResults(calculation)),
    };
    const [claim, alternative] = isTrue ? [calculation, incorrect] : [incorrect, calculation];
    const inverse = invertCalculation(claim);
    const truthValues = isTrue ? ['stimmt', 'stimmt nicht'] : ['stimmt nicht', 'stimmt'];
    const start = formatNumber(calculation.left);
    return {
      id: formatCalculationId(calculation),
      format: 'clozeSelect',
      prompt: 'Prüfe die Rechnung mit der Probe.',
      figure: { type: 'text', text: formatEquation(claim), isSpoken: true },
      text: `Probe: ${formatTerm(inverse)} = _. Die Rechnung oben _.`,
      gaps: [[inverse.result, invertCalculation(alternative).result], truthValues],
      help: [
        `Die Probe ist die Umkehraufgabe. Rechne ${formatTerm(inverse)} auf einem Blatt aus.`,
        'Vergleiche dein Ergebnis mit der ersten Zahl der Rechnung. Beide müssen gleich sein.',
      ],
      solution: [
        `Die Probe: ${formatSolvedEquation(inverse)}`,
        isTrue
          ? `Du kommst wieder bei ${start} an. Die Rechnung **stimmt**.`
          : `Du kommst nicht bei ${start} an. Die Rechnung **stimmt nicht**. Richtig ist ${formatEquation(calculation)}.`,
      ],
      altRoute: createResultTask(inverse, 'Rechne die Probe in Schritten.'),
    };
  },
});
