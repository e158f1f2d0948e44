import { partition } from 'es-toolkit';

import { defineGenerator } from '@/content/source/generator';

import { formatCalculationId } from './shared/calculations';
import {
  type Column,
  columnParametersSchema,
  createColumnFigure,
  createOnesTask,
  createSolvedColumnFigure,
  drawColumnCalculation,
  getColumn,
  listColumns,
} from './shared/columns';
import { describeAdditionColumn } from './shared/columnStrategies';
import { describeRelation } from './shared/comparisons';
import { createPlaceValueFigure, getPlaceValue } from './shared/placeValues';
import { drawUntil } from './shared/ranges';
import { formatList } from './shared/wording';

function getColumnName({ exponent }: Column): string {
  return getPlaceValue(exponent).plural;
}

function describeShortfall({ exponent, leftDigit, rightDigit }: Column): string {
  return `Bei den ${getPlaceValue(exponent).dativePlural}: ${describeRelation(leftDigit, rightDigit)}`;
}

/** Asks where an addition or subtraction regroups. No column depends on the carry into it. */
export default defineGenerator({
  parameters: columnParametersSchema,
  generateExercise(parameters, random) {
    const isAddition = parameters.ranges.operator === '+';
    const calculation = drawUntil(
      () => drawColumnCalculation(parameters, random),
      (candidate) =>
        listColumns(candidate).every(({ leftDigit, rightDigit }) =>
          isAddition ? leftDigit + rightDigit !== 9 : leftDigit !== rightDigit,
        ),
    );
    const [carryColumns, otherColumns] = partition(
      listColumns(calculation),
      ({ carryOut }) => carryOut > 0,
    );
    const { leftDigit, rightDigit } = getColumn(calculation, 0);
    return {
      id: formatCalculationId(calculation),
      format: 'multipleChoice',
      prompt: isAddition
        ? 'Wo entsteht ein Übertrag? Wähle jede Spalte, die 10 oder mehr ergibt.'
        : 'Wo reicht die obere Ziffer nicht aus? Wähle jede solche Spalte.',
      figure: createColumnFigure(calculation),
      correct: carryColumns.map(getColumnName),
      wrong: otherColumns.map(getColumnName),
      help: [
        isAddition
          ? `Beginne rechts: Erreicht ${leftDigit} + ${rightDigit} die 10?`
          : `Beginne rechts: Ist die ${leftDigit} oben kleiner als die ${rightDigit} unten?`,
        {
          text: 'Prüfe so jede Spalte. Die Tafel zeigt dir, wie die Spalten heißen.',
          figure: createPlaceValueFigure(calculation.left),
        },
      ],
      solution: [
        ...carryColumns.map(isAddition ? describeAdditionColumn : describeShortfall),
        `Gesucht sind also die **${formatList(carryColumns.map(getColumnName))}**.`,
      ],
      solutionFigure: createSolvedColumnFigure(calculation),
      altRoute: createOnesTask(calculation),
    };
  },
});
