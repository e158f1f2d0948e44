import { formatNumber } from '@/content/build/text';

import {
  type Calculation,
  createCalculation,
  createStep,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
  isCrossingTen,
  splitIntoSteps,
} from './calculations';
import {
  createDistanceTask,
  createNeighborTask,
  createResultTask,
  createTensTask,
  explainViaSwappedCalculation,
  type Explanation,
} from './explanation';
import {
  createCalculationFigure,
  createFrameFigure,
  createJumpFigure,
  createQuantityFigure,
} from './figures';
import { roundDown, splitByPlaceValue } from './numbers';
import { formatAccusativeCount, formatList, formatTensAndOnes } from './wording';

function explainWithCounters(calculation: Calculation): Explanation {
  const { left, operator, right } = calculation;
  const isAddition = operator === '+';
  const figure = createCalculationFigure(calculation);
  const action = isAddition ? `Lege ${right} dazu.` : `Nimm ${right} weg.`;
  return {
    help: [
      { text: `Am Anfang hast du ${left} Plättchen.`, figure: createFrameFigure(left) },
      { text: `${action} Wie viele ${isAddition ? 'sind es jetzt' : 'bleiben übrig'}?`, figure },
    ],
    solution: [`Du hast ${left} Plättchen. ${action}`, formatSolvedEquation(calculation)],
    solutionFigure: figure,
    altRoute:
      right === 1
        ? createNeighborTask(left, isAddition)
        : createResultTask(
            createCalculation(left, operator, right - 1),
            'Rechne zuerst die Nachbaraufgabe.',
          ),
  };
}

/** Stops at `anchor`, which is 5 or a multiple of ten between the left operand and the result. */
function explainViaAnchor(calculation: Calculation, anchor: number): Explanation {
  const { left, operator, right, result } = calculation;
  const firstStep = createStep(left, anchor);
  const secondStep = createStep(anchor, result);
  const verb = operator === '+' ? 'dazurechnen' : 'wegnehmen';
  return {
    help: [
      operator === '+'
        ? `Wie viel fehlt von ${left} bis ${anchor}?`
        : `Gehe von ${left} zuerst zurück bis zur ${anchor}.`,
      {
        text: `${formatEquation(firstStep)}. Wie viel von der ${right} musst du noch ${verb}?`,
        figure: createCalculationFigure(calculation),
      },
    ],
    solution: [
      `Zerlege die ${right} in ${firstStep.right} und ${secondStep.right}.`,
      `${anchor === 5 ? 'Bis zur Fünf' : 'Bis zum Zehner'}: ${formatEquation(firstStep)}`,
      `Dann der Rest: ${formatSolvedEquation(secondStep)}`,
    ],
    solutionFigure:
      anchor > 10
        ? createJumpFigure([firstStep, secondStep])
        : createCalculationFigure(calculation),
    altRoute: createDistanceTask(left, anchor),
  };
}

/** Derives 43 + 5 from 3 + 5, and 40 − 3 from 10 − 3. */
function explainByAnalogy(calculation: Calculation): Explanation {
  const { left, operator, right } = calculation;
  const analogy = createCalculation(left % 10 || 10, operator, right);
  const tensValue = left - analogy.left;
  return {
    help: [
      `Zerlege die ${left} in ${tensValue} und ${analogy.left}.`,
      {
        text: `Rechne die kleine Aufgabe ${formatTerm(analogy)}. Nimm dann die ${tensValue} wieder dazu.`,
        figure: createCalculationFigure(analogy),
      },
    ],
    solution: [
      `Die kleine Aufgabe: ${formatEquation(analogy)}`,
      `Mit ${tensValue} mehr: ${formatSolvedEquation(calculation)}`,
    ],
    solutionFigure: createJumpFigure([calculation]),
    altRoute: createResultTask(analogy, 'Rechne zuerst die kleine Aufgabe.'),
  };
}

/** Explains 40 + 5. */
function explainAppendedOnes(calculation: Calculation): Explanation {
  const { left, right, result } = calculation;
  const figure = createQuantityFigure(result);
  return {
    help: [
      `Die ${left} hat ${formatAccusativeCount(left / 10, 'Zehner')} und noch keine Einer.`,
      { text: `Lege ${formatAccusativeCount(right, 'Einer')} dazu.`, figure },
    ],
    solution: [`Zusammen sind es ${formatTensAndOnes(result)}.`, formatSolvedEquation(calculation)],
    solutionFigure: figure,
    altRoute: createTensTask(left),
  };
}

/** Explains 43 + 20 and 70 − 30. */
function explainWholeTens(calculation: Calculation): Explanation {
  const { left, operator, right } = calculation;
  const tens = createCalculation(Math.floor(left / 10), operator, right / 10);
  const action =
    operator === '+'
      ? `Lege ${formatAccusativeCount(tens.right, 'Zehner')} dazu.`
      : `Nimm ${formatAccusativeCount(tens.right, 'Zehner')} weg.`;
  return {
    help: [
      {
        text: `Die ${left} hat ${formatAccusativeCount(tens.left, 'Zehner')}.`,
        figure: createQuantityFigure(left),
      },
      `${action} An der Einerstelle ändert sich nichts.`,
    ],
    solution: [
      `Rechne mit den Zehnern: ${formatEquation(tens)}`,
      `Die Einerstelle bleibt gleich: ${formatSolvedEquation(calculation)}`,
    ],
    solutionFigure: createJumpFigure([calculation]),
    altRoute: createResultTask(tens, 'Rechne zuerst nur mit den Zehnern.'),
  };
}

/** Explains 38 + 27 as 38 + 20 + 7. */
function explainByPlaceValue(calculation: Calculation): Explanation {
  const { left, right } = calculation;
  const steps = splitIntoSteps(calculation);
  const [firstStep] = steps;
  const splitHint = `Zerlege die ${formatNumber(right)} in ${formatList(steps.map((step) => step.right))}.`;
  return {
    help: [
      splitHint,
      {
        text: `${formatEquation(firstStep)}. Rechne von dort weiter.`,
        figure: createJumpFigure(steps, [left, firstStep.result]),
      },
    ],
    solution: [
      splitHint,
      ...steps.slice(0, -1).map(formatEquation),
      ...steps.slice(-1).map(formatSolvedEquation),
    ],
    solutionFigure: createJumpFigure(steps),
    altRoute: createResultTask(firstStep, 'Rechne zuerst nur den großen Sprung.'),
  };
}

/** Explains 2 + 7 as 7 + 2. */
function explainBySwapping({ left, right }: Calculation): Explanation {
  const swapped = createCalculation(right, '+', left);
  return explainViaSwappedCalculation(swapped, explainAdditiveCalculation(swapped));
}

/** Selects the strategy taught for the operands of an addition or subtraction. */
export function explainAdditiveCalculation(calculation: Calculation): Explanation {
  const { left, operator, right, result } = calculation;
  const min = Math.min(left, result);
  const max = Math.max(left, result);
  if (right < 10 && isCrossingTen(calculation))
    return explainViaAnchor(calculation, roundDown(max, 10));
  if (left < 10 && left < right) return explainBySwapping(calculation);
  if (max <= 10 && min < 5 && max > 5 && right > 2) return explainViaAnchor(calculation, 5);
  if (max <= 10) return explainWithCounters(calculation);
  if (splitByPlaceValue(right).length > 1) return explainByPlaceValue(calculation);
  if (right >= 10) return explainWholeTens(calculation);
  if (operator === '+' && left % 10 === 0) return explainAppendedOnes(calculation);
  return explainByAnalogy(calculation);
}
