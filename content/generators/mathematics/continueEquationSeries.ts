import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  type Calculation,
  createCalculation,
  formatCalculationId,
  formatSolvedEquation,
  formatTerm,
} from './shared/calculations';
import { listSequence } from './shared/numbers';
import { describeStep, formatList } from './shared/wording';

const ROW_COUNT = 4;

/** "Schönes Päckchen": the operands change by `leftStep` and `rightStep` from row to row. */
export default defineGenerator({
  parameters: z.strictObject({
    /** The ranges of the first row. */
    ranges: calculationRangesSchema,
    leftStep: z.int(),
    rightStep: z.int(),
  }),
  generateExercise({ ranges, leftStep, rightStep }, random) {
    const { left, operator, right } = drawCalculation(ranges, random);
    const createRow = (index: number): Calculation =>
      createCalculation(left + index * leftStep, operator, right + index * rightStep);
    const visibleRows = listSequence(0, 1, ROW_COUNT - 1).map(createRow);
    const lastRow = createRow(ROW_COUNT - 1);
    const rule = `Die erste Zahl ${describeStep(leftStep)}. Die zweite Zahl ${describeStep(rightStep)}.`;
    const operand = leftStep === 0 ? 'right' : 'left';
    return {
      id: formatCalculationId(createRow(0), lastRow),
      format: 'numberInput',
      prompt: 'Setze das Päckchen fort. Wie heißt das nächste Ergebnis?',
      figure: {
        type: 'table',
        rows: [
          ['Aufgabe', 'Ergebnis'],
          ...visibleRows.map((row) => [formatTerm(row), row.result]),
          ['', '?'],
        ],
      },
      answer: lastRow.result,
      help: [
        'Wie verändern sich die Aufgaben von Zeile zu Zeile?',
        `Die Ergebnisse heißen ${formatList(visibleRows.map(({ result }) => result))}. Wie geht es weiter?`,
      ],
      solution: [rule, `Die nächste Aufgabe: ${formatSolvedEquation(lastRow)}`],
      altRoute: {
        format: 'numberInput',
        prompt: `Wie geht die ${operand === 'left' ? 'erste' : 'zweite'} Zahl im Päckchen weiter?`,
        equation: `${visibleRows.map((row) => row[operand]).join(', ')}, _`,
        answer: lastRow[operand],
        help: ['Der Schritt von Zahl zu Zahl ist immer gleich groß.'],
        solution: [
          `Die Zahl ${describeStep(leftStep || rightStep)}. Jetzt kommt die **${lastRow[operand]}**.`,
        ],
      },
    };
  },
});
