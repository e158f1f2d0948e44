import { defineGenerator } from '@/content/source/generator';

import {
  type Calculation,
  formatCalculationId,
  formatEquation,
  formatTerm,
} from './shared/calculations';
import {
  type Column,
  columnParametersSchema,
  createColumnFigure,
  createOnesCalculation,
  createOnesTask,
  createSolvedColumnFigure,
  drawColumnCalculation,
  listColumns,
} from './shared/columns';
import {
  findDifferingExponent,
  getDigit,
  getPlaceValue,
  listExponents,
} from './shared/placeValues';
import { drawUntil } from './shared/ranges';

function omitCarry({ operator, result }: Calculation, { carryIn, exponent }: Column): number {
  return result + (operator === '−' ? carryIn : -carryIn) * 10 ** exponent;
}

/** Shows a written calculation in which one omitted carry changes exactly one digit. */
export default defineGenerator({
  parameters: columnParametersSchema,
  generateExercise(parameters, random) {
    const { calculation, column, claim } = drawUntil(
      () => {
        const candidate = drawColumnCalculation(parameters, random);
        const errorColumn = random.pickItem(listColumns(candidate));
        return {
          calculation: candidate,
          column: errorColumn,
          claim: omitCarry(candidate, errorColumn),
        };
      },
      (error) =>
        error.column.carryIn > 0 &&
        findDifferingExponent(error.claim, error.calculation.result) === error.column.exponent,
    );
    const { exponent, resultDigit } = column;
    const otherExponents = listExponents(claim).filter((other) => other !== exponent);
    const isSubtraction = calculation.operator === '−';
    return {
      id: formatCalculationId(calculation),
      format: 'singleChoice',
      prompt: 'Eine Ziffer im Ergebnis stimmt nicht. An welcher Stelle steht sie?',
      figure: createColumnFigure(calculation, { result: String(claim) }),
      correct: getPlaceValue(exponent).plural,
      wrong: random
        .shuffleItems(otherExponents)
        .slice(0, 3)
        .map((other) => getPlaceValue(other).plural),
      help: [
        `Rechne selbst nach und vergleiche jede Ziffer. Beginne rechts mit ${formatTerm(createOnesCalculation(calculation))}.`,
        isSubtraction
          ? 'Wo reicht die obere Ziffer nicht aus? Prüfe die Stelle links daneben.'
          : 'Wo entsteht ein Übertrag? Prüfe die Stelle links daneben.',
      ],
      solution: [
        isSubtraction
          ? `Bei den ${getPlaceValue(exponent - 1).dativePlural} reicht die obere Ziffer nicht. Danach wurde das Entbündeln oder der Übertrag vergessen.`
          : `Bei den ${getPlaceValue(exponent - 1).dativePlural} entsteht der Übertrag ${column.carryIn}. Er wurde vergessen.`,
        `Bei den **${getPlaceValue(exponent).dativePlural}** muss eine ${resultDigit} stehen und keine ${getDigit(claim, exponent)}.`,
        formatEquation(calculation),
      ],
      solutionFigure: createSolvedColumnFigure(calculation),
      altRoute: createOnesTask(calculation),
    };
  },
});
