import { defineGenerator } from '@/content/source/generator';

import {
  type Calculation,
  createCalculation,
  formatCalculationId,
  formatEquation,
} from './shared/calculations';
import {
  columnParametersSchema,
  createColumnFigure,
  createSolvedColumnFigure,
  drawColumnCalculation,
  listColumns,
} from './shared/columns';
import { describeAdditionColumn, describeProductColumn } from './shared/columnStrategies';
import { getDigit, getPlaceValue, listExponents } from './shared/placeValues';
import { drawUntil } from './shared/ranges';

function hideDigit(number: number, hiddenExponent: number): string {
  return listExponents(number)
    .map((exponent) => (exponent === hiddenExponent ? '?' : getDigit(number, exponent)))
    .join('');
}

/** Turns a subtraction into its check, so that the hidden digit is always in the left operand. */
function convertSubtraction(calculation: Calculation): Calculation {
  const { operator, right, result } = calculation;
  return operator === '−' ? createCalculation(right, '+', result) : calculation;
}

/** "Klecksaufgabe". A factor must be 3, 7 or 9, so that one column determines the digit. */
export default defineGenerator({
  parameters: columnParametersSchema,
  generateExercise(parameters, random) {
    const { calculation, column } = drawUntil(
      () => {
        const candidate = drawColumnCalculation(parameters, random);
        return {
          calculation: candidate,
          column: random.pickItem(listColumns(convertSubtraction(candidate))),
        };
      },
      ({ column: { leftDigit, rightDigit, carryIn, resultDigit } }) =>
        rightDigit > 0 && ![0, rightDigit, carryIn, resultDigit].includes(leftDigit),
    );
    const { left, operator, right, result } = calculation;
    const { exponent, leftDigit, rightDigit, carryIn, carryOut, resultDigit } = column;
    const operation = `${operator === '·' ? '·' : '+'} ${rightDigit}${carryIn > 0 ? ` + ${carryIn}` : ''}`;
    const columnTotal = 10 * carryOut + resultDigit;
    const approach =
      operator === '−'
        ? 'Denke an die Probe: Die beiden unteren Zahlen ergeben zusammen die obere.'
        : 'Rechne von rechts nach links bis zur Lücke.';
    const hiddenOperand =
      operator === '−'
        ? { right: hideDigit(right, exponent) }
        : { left: hideDigit(left, exponent) };
    return {
      id: formatCalculationId(calculation),
      format: 'numberInput',
      prompt: 'Klecksaufgabe: Welche Ziffer gehört zum Fragezeichen?',
      figure: createColumnFigure(calculation, { ...hiddenOperand, result: String(result) }),
      answer: leftDigit,
      help: [
        approach,
        `Die Lücke ist bei den ${getPlaceValue(exponent).dativePlural}. Dort kommt ${carryIn > 0 ? `der Übertrag ${carryIn}` : 'kein Übertrag'} dazu.`,
        `Probiere Ziffern aus: _ ${operation} soll eine Zahl mit der Endziffer ${resultDigit} ergeben.`,
      ],
      solution: [
        approach,
        operator === '·' ? describeProductColumn(column) : describeAdditionColumn(column),
        `Es fehlt die **${leftDigit}**, denn ${formatEquation(calculation)}.`,
      ],
      solutionFigure: createSolvedColumnFigure(calculation),
      altRoute: {
        format: 'numberInput',
        prompt: 'Rechne nur die Stelle mit der Lücke. Welche Zahl passt?',
        equation: `_ ${operation} = ${columnTotal}`,
        answer: leftDigit,
        help: [`Beginne bei ${columnTotal} und rechne rückwärts.`],
        solution: [`**${leftDigit}** ${operation} = ${columnTotal}`],
      },
    };
  },
});
