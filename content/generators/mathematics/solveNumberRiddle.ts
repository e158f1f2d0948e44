import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import {
  type Calculation,
  createCalculation,
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
  invertCalculation,
  operatorSchema,
} from './shared/calculations';
import { createResultTask } from './shared/explanation';

const operationSchema = z.tuple([operatorSchema, z.int().min(2)]);

function describeAction({ operator, right }: Calculation): string {
  const verb = {
    '+': 'addiere ich',
    '−': 'subtrahiere ich',
    '·': 'multipliziere ich mit',
    ':': 'dividiere ich durch',
  }[operator];
  return `${verb} ${formatNumber(right)}`;
}

/** "Zahlenrätsel": the child undoes two operations. */
export default defineGenerator({
  parameters: z.strictObject({
    number: z.int(),
    operations: z.tuple([operationSchema, operationSchema]),
  }),
  generateExercise({ number, operations }) {
    const first = createCalculation(number, ...operations[0]);
    const second = createCalculation(first.result, ...operations[1]);
    const secondInverse = invertCalculation(second);
    return {
      id: formatCalculationId(first, second),
      format: 'numberInput',
      prompt: 'Welche Zahl hat sich die Eule gedacht?',
      figure: {
        type: 'text',
        picture: 'owl',
        isSpoken: true,
        text: `Ich denke mir eine Zahl. Zuerst ${describeAction(first)}. Dann ${describeAction(second)}. Ich erhalte ${formatNumber(second.result)}.`,
      },
      answer: number,
      help: [
        `Beginne bei ${formatNumber(second.result)} und rechne rückwärts mit Umkehraufgaben.`,
        `Rechne zuerst ${formatTerm(secondInverse)}. Mache dann auch den ersten Schritt rückgängig.`,
      ],
      solution: [
        `Der zweite Schritt rückwärts: ${formatEquation(secondInverse)}`,
        `Der erste Schritt rückwärts: ${formatSolvedEquation(invertCalculation(first))}`,
      ],
      altRoute: createResultTask(secondInverse, 'Mache zuerst nur den letzten Schritt rückgängig.'),
    };
  },
});
