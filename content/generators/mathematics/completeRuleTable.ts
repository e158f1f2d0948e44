import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import {
  type Calculation,
  createCalculation,
  formatCalculationId,
  formatEquation,
  formatSolvedEquation,
  operatorSchema,
} from './shared/calculations';

/** "Rechenmaschine": three pairs show the rule, and the child applies it to a fourth input. */
export default defineGenerator({
  parameters: z.strictObject({
    operator: operatorSchema,
    operand: z.int().min(2),
    inputs: z.tuple([z.int(), z.int(), z.int(), z.int()]),
  }),
  generateExercise({ operator, operand, inputs }) {
    const applyRule = (input: number): Calculation => createCalculation(input, operator, operand);
    const examples = inputs.slice(0, 3).map(applyRule);
    const first = applyRule(inputs[0]);
    const target = applyRule(inputs[3]);
    const ruleEquation = `${formatNumber(first.left)} ${operator} _ = ${formatNumber(first.result)}`;
    return {
      id: formatCalculationId(target),
      format: 'numberInput',
      prompt: 'Die Rechenmaschine rechnet immer nach derselben Regel. Welche Zahl fehlt?',
      figure: {
        type: 'table',
        rows: [
          ['hinein', 'heraus'],
          ...examples.map(({ left, result }) => [left, result]),
          [target.left, '?'],
        ],
      },
      answer: target.result,
      help: [
        `Wie wird aus ${formatNumber(first.left)} die ${formatNumber(first.result)}? Die Regel muss zu jeder Zeile passen.`,
        `Fülle die Lücke: ${ruleEquation}. Rechne dann mit ${formatNumber(target.left)} genauso.`,
      ],
      solution: [
        ...examples.map(formatEquation),
        `Nach derselben Regel: ${formatSolvedEquation(target)}`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: `Aus ${formatNumber(first.left)} macht die Maschine ${formatNumber(first.result)}. Wie rechnet sie?`,
        equation: ruleEquation,
        answer: operand,
        help: [
          operator === '+' || operator === '−'
            ? 'Ergänze von der kleineren zur größeren Zahl.'
            : 'Wie oft passt die kleinere Zahl in die größere?',
        ],
        solution: [ruleEquation.replace('_', `**${formatNumber(operand)}**`)],
      },
    };
  },
});
