import { defineGenerator } from '@/content/source/generator';

import {
  describeUnit,
  formatMeasure,
  measureParametersSchema,
  UNIT_CONVERSIONS,
} from './shared/measures';
import { selectDistractors } from './shared/numbers';
import { getDigit, listExponents } from './shared/placeValues';
import { drawNumber, drawUntil } from './shared/ranges';

/** Asks for the notation with a decimal comma. `unit` is not a unit of time. */
export default defineGenerator({
  parameters: measureParametersSchema,
  generateExercise({ unit, amounts, notation }, random) {
    const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
    const amount = drawUntil(
      () => drawNumber(amounts, random),
      (value) => value % factor > 0,
    );
    const exponents = listExponents(factor / 10);
    const header = [`1 ${unit}`, ...exponents.map((exponent) => `${10 ** exponent} ${smallUnit}`)];
    const unitCount = Math.floor(amount / factor);
    const given = formatMeasure(amount, unit, notation);
    return {
      id: `${amount}-${smallUnit}`,
      format: 'numberInput',
      prompt: 'Schreibe mit Komma.',
      equation: `${given} = _ ${unit}`,
      answer: amount / factor,
      help: [
        describeUnit(unit),
        {
          text: `Trage ${given} in die Tabelle ein. In leere Spalten kommt eine 0. Das Komma steht nach der ersten Spalte.`,
          figure: { type: 'table', rows: [header, header.map(() => '')] },
        },
      ],
      solution: [
        `Vor das Komma kommt die ${unitCount}. Die Stellen dahinter stehen für ${amount % factor} ${smallUnit}.`,
        `${given} = **${formatMeasure(amount, unit, 'decimal')}**`,
      ],
      solutionFigure: {
        type: 'table',
        rows: [header, [unitCount, ...exponents.map((exponent) => getDigit(amount, exponent))]],
      },
      altRoute: {
        format: 'singleChoice',
        prompt: `Du schreibst ${given} in der großen Einheit. Welche Zahl steht vor dem Komma?`,
        correct: unitCount,
        wrong: selectDistractors(unitCount, [amount % factor, unitCount + 1], 1),
        help: [`${describeUnit(unit)} Wie oft passt 1 ${unit} ganz in ${given}?`],
        solution: [
          `${formatMeasure(amount, unit)} = **${unitCount} ${unit}** + ${amount % factor} ${smallUnit}`,
        ],
      },
    };
  },
});
