import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import {
  createCalculation,
  formatCalculationId,
  formatTerm,
  operatorSchema,
} from './shared/calculations';

export default defineGenerator({
  parameters: z.strictObject({
    plural: z.string(),
    picture: pictureIdSchema,
    left: z.int().min(2),
    operator: operatorSchema.extract(['+', '−']),
    right: z.int().min(2),
  }),
  generateExercise({ plural, picture, left, operator, right }) {
    const calculation = createCalculation(left, operator, right);
    const isAddition = operator === '+';
    const figure: FigureSource = {
      type: 'pictureGroups',
      label: plural,
      groups: isAddition
        ? [
            { picture, count: left },
            { picture, count: right },
          ]
        : [{ picture, count: left, crossedOutCount: right }],
    };
    const firstQuestion = isAddition
      ? `Wie viele ${plural} sind in der ersten Gruppe?`
      : `Wie viele ${plural} waren es am Anfang?`;
    return {
      id: formatCalculationId(calculation),
      format: 'singleChoice',
      prompt: 'Welche Aufgabe passt zum Bild?',
      figure,
      correct: formatTerm(calculation),
      wrong: isAddition
        ? [`${left} + ${right - 1}`, `${left + 1} + ${right}`]
        : [`${left} − ${calculation.result}`, `${left - 1} − ${right}`],
      help: [
        firstQuestion,
        isAddition
          ? 'Wie viele kommen in der zweiten Gruppe dazu?'
          : 'Wie viele sind durchgestrichen? Diese Zahl steht hinter dem Minus.',
      ],
      solution: [
        `Erst sind es ${left} ${plural}. Dann kommen ${right} ${isAddition ? 'dazu' : 'weg'}.`,
        `**${formatTerm(calculation)}** = ${calculation.result}`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: firstQuestion,
        figure,
        answer: left,
        help: [
          isAddition
            ? 'Decke die zweite Gruppe mit der Hand ab.'
            : `Zähle auch die durchgestrichenen ${plural} mit.`,
        ],
        solution: [`Es sind **${left}** ${plural}. Damit beginnt die Aufgabe.`],
      },
    };
  },
});
