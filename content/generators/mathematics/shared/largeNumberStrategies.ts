import { uniq } from 'es-toolkit';

import { formatNumber } from '@/content/build/text';

import { explainAdditiveCalculation } from './additiveStrategies';
import {
  type Calculation,
  createCalculation,
  createStep,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './calculations';
import { createResultTask, type Explanation } from './explanation';
import { createCalculationFigure, createJumpFigure } from './figures';
import { roundToUnit, sortAscending, splitByPlaceValue } from './numbers';
import { reduceCalculation } from './partialCalculations';
import { countTrailingZeros, getPlaceValue, listExponents } from './placeValues';
import { createFirstStepTask } from './sequences';
import { formatList, formatSum } from './wording';

const MAX_COMPENSATION = 3;

/** Derives 340 + 80 from 34 + 8. */
function explainInLargerUnit(calculation: Calculation): Explanation {
  const { left, operator, right } = calculation;
  const exponent = countTrailingZeros(right);
  const { symbol, plural, dativePlural } = getPlaceValue(exponent);
  const analogy = createCalculation(left / 10 ** exponent, operator, right / 10 ** exponent);
  return {
    help: [
      `Denke in ${dativePlural}: ${formatNumber(left)} = ${analogy.left} ${symbol}`,
      `Rechne die kleine Aufgabe ${formatTerm(analogy)}. So viele ${plural} hat das Ergebnis.`,
    ],
    solution: [
      `Rechne mit ${dativePlural}: ${analogy.left} ${symbol} ${operator} ${analogy.right} ${symbol} = ${analogy.result} ${symbol}`,
      formatSolvedEquation(calculation),
    ],
    altRoute: createResultTask(analogy, 'Rechne zuerst die kleine Aufgabe.'),
  };
}

/** Derives 347 + 80 from 340 + 80. */
function explainWithoutLowerDigits(calculation: Calculation, lowerPart: number): Explanation {
  const simplified = createCalculation(
    calculation.left - lowerPart,
    calculation.operator,
    calculation.right,
  );
  return {
    help: [
      `Zerlege die ${formatNumber(calculation.left)} in ${formatList([simplified.left, lowerPart])}.`,
      {
        text: `Rechne ${formatTerm(simplified)}. Nimm dann die ${formatNumber(lowerPart)} wieder dazu.`,
        figure: createCalculationFigure(simplified),
      },
    ],
    solution: [
      `Die leichtere Aufgabe: ${formatEquation(simplified)}`,
      `Mit ${formatNumber(lowerPart)} mehr: ${formatSolvedEquation(calculation)}`,
    ],
    altRoute: createResultTask(simplified, 'Rechne zuerst die leichtere Aufgabe.'),
  };
}

/** Explains 456 + 199 as 456 + 200 − 1 ("Hilfsaufgabe"). */
function explainByCompensation(calculation: Calculation): Explanation {
  const { left, operator, right, result } = calculation;
  const rounded = createCalculation(left, operator, roundToUnit(right, 100));
  const correction = createStep(rounded.result, result);
  const excess = `Dabei hast du ${correction.right} zu viel ${operator === '+' ? 'dazugerechnet' : 'weggenommen'}.`;
  return {
    help: [
      `Die ${formatNumber(right)} liegt ganz nah bei ${formatNumber(rounded.right)}.`,
      {
        text: `Rechne zuerst ${formatTerm(rounded)}. ${excess}`,
        figure: createJumpFigure([rounded, correction], [left]),
      },
    ],
    solution: [
      `Die Hilfsaufgabe: ${formatEquation(rounded)}`,
      excess,
      formatSolvedEquation(correction),
    ],
    solutionFigure: createJumpFigure([rounded, correction]),
    altRoute: createResultTask(rounded, 'Rechne zuerst die Hilfsaufgabe.'),
  };
}

/** Selects the strategy taught for an addition or subtraction beyond 100. */
export function explainLargeAdditiveCalculation(calculation: Calculation): Explanation {
  const { left, right } = calculation;
  if (right % 100 >= 100 - MAX_COMPENSATION) return explainByCompensation(calculation);
  if (right < 10 || splitByPlaceValue(right).length > 1)
    return explainAdditiveCalculation(calculation);
  const lowerPart = left % 10 ** countTrailingZeros(right);
  return lowerPart === 0
    ? explainInLargerUnit(calculation)
    : explainWithoutLowerDigits(calculation, lowerPart);
}

/** Explains a product or quotient beyond the times tables ("halbschriftlich"). */
export function explainByReduction(calculation: Calculation): Explanation {
  const { firstStep, hints, steps, figure } = reduceCalculation(calculation);
  return {
    help: [hints[0], { text: hints[1], figure }],
    solution: [...steps, formatSolvedEquation(calculation)],
    altRoute: createResultTask(firstStep, 'Rechne zuerst nur diesen Schritt.'),
  };
}

/** Explains the distance from `start` up to `end` with stops at the next ten, hundred and so on. */
export function explainLargeDistance(start: number, end: number): Explanation {
  const nextMultiples = listExponents(end).map(
    (exponent) => Math.ceil(start / 10 ** exponent) * 10 ** exponent,
  );
  const stops = sortAscending(uniq(nextMultiples)).filter((stop) => stop > start && stop < end);
  const [firstStop] = stops;
  if (firstStop === undefined)
    throw new RangeError(`No round number lies above start ${start} and below end ${end}`);
  const steps = [start, ...stops].map((value, index) => createStep(value, stops[index] ?? end));
  const figure = createJumpFigure(steps);
  return {
    help: [
      `Ergänze von ${formatNumber(start)} zuerst bis ${formatNumber(firstStop)}.`,
      {
        text: 'Wie groß ist jeder Sprung? Rechne die Sprünge zusammen.',
        figure: { ...figure, jumps: figure.jumps?.map((jump) => ({ ...jump, label: '?' })) },
      },
    ],
    solution: [
      ...steps.map(formatEquation),
      `Die Sprünge zusammen: ${formatSum(steps.map(({ right }) => right))}`,
      `${formatNumber(start)} + **${formatNumber(end - start)}** = ${formatNumber(end)}`,
    ],
    solutionFigure: figure,
    altRoute: createFirstStepTask({ start, steps: [firstStop - start] }),
  };
}
