import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  createCalculation,
  createStep,
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
  listIncorrectResults,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { selectDistractors } from './shared/numbers';
import { listPartialCalculations } from './shared/partialCalculations';
import { drawUntil } from './shared/ranges';

/** Gives the first of two partial products or quotients and asks for the second and the result. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawUntil(
      () => drawCalculation(ranges, random),
      (candidate) => listPartialCalculations(candidate).length === 2,
    );
    const { operator, right, result } = calculation;
    const [first = calculation, second = calculation] = listPartialCalculations(calculation);
    const operand = first.left === calculation.left ? 'right' : 'left';
    const remainder = createCalculation(calculation[operand], '−', first[operand]);
    const incorrectOperands = [
      10 * remainder.result,
      remainder.result + (operator === ':' ? right : 1),
    ];
    return {
      id: formatCalculationId(calculation),
      format: 'clozeSelect',
      prompt: `Rechne ${formatTerm(calculation)} in zwei Schritten. Der erste steht schon da.`,
      figure: { type: 'text', text: formatEquation(first), isSpoken: true },
      text: 'Es fehlt noch _. Zusammen kommt _ heraus.',
      gaps: [
        [remainder.result, ...incorrectOperands].map((value) =>
          formatTerm({ ...second, [operand]: value }),
        ),
        [
          result,
          ...selectDistractors(result, [
            first.result + remainder.result,
            ...listIncorrectResults(calculation),
          ]),
        ],
      ],
      help: [
        `Von ${formatNumber(remainder.left)} sind erst ${formatNumber(remainder.right)} ${operator === ':' ? 'geteilt' : 'malgenommen'}. Wie viel fehlt noch?`,
        `Rechne damit genauso. Addiere das Ergebnis zu ${formatNumber(first.result)}.`,
      ],
      solution: [
        `Übrig ist noch: ${formatEquation(remainder)}`,
        `**${formatTerm(second)}** = ${formatNumber(second.result)}`,
        `Zusammen: ${formatSolvedEquation(createStep(first.result, result))}`,
      ],
      altRoute: createResultTask(remainder, 'Wie viel bleibt für den zweiten Schritt übrig?'),
    };
  },
});
