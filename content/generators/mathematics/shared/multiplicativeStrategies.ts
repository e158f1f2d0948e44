import type { FigureSource } from '@/content/source/exerciseSource';

import {
  type Calculation,
  createCalculation,
  createStep,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
  invertCalculation,
} from './calculations';
import { createResultTask, explainViaSwappedCalculation, type Explanation } from './explanation';
import { createCalculationFigure } from './figures';
import { listSequence } from './numbers';

/** 3 · 4 gives "4 + 4 + 4". */
export function formatRepeatedSum({ left, right }: Calculation): string {
  return Array(left).fill(right).join(' + ');
}

function explainByRepeatedSum(product: Calculation): Explanation {
  const { left, right, result } = product;
  const figure = createCalculationFigure(product);
  return {
    help: [
      { text: `${formatTerm(product)} sind ${left} Reihen mit je ${right} Punkten.`, figure },
      `Rechne die Plusaufgabe ${formatRepeatedSum(product)}.`,
    ],
    solution: [
      `Als Plusaufgabe: ${formatRepeatedSum(product)} = ${result}`,
      formatSolvedEquation(product),
    ],
    solutionFigure: figure,
    altRoute: createResultTask(
      createCalculation(right, '+', right),
      'Rechne zuerst zwei Reihen zusammen.',
    ),
  };
}

/** Explains products whose left factor is 5 or 10. */
function explainBySkipCounting(product: Calculation): Explanation {
  const { left, right } = product;
  const figure = createCalculationFigure(product);
  const countingHint = `Zähle in ${left === 5 ? 'Fünferschritten' : 'Zehnerschritten'}`;
  return {
    help: [
      { text: `Im Punktefeld stehen immer ${left} Punkte untereinander.`, figure },
      `${countingHint}. Du brauchst ${right} Schritte.`,
    ],
    solution: [
      `Im Punktefeld stehen ${right}-mal ${left} Punkte untereinander.`,
      `${countingHint}: ${listSequence(left, left, right).join(', ')}.`,
      formatSolvedEquation(product),
    ],
    solutionFigure: figure,
    altRoute: createResultTask(
      createCalculation(left, '+', left),
      'Rechne zuerst zwei Schritte zusammen.',
    ),
  };
}

/** Derives products whose left factor is 6 to 9 from the core fact with 5 or 10. */
function explainFromCoreFact(product: Calculation): Explanation {
  const { left, right, result } = product;
  const coreFact = createCalculation(left < 8 ? 5 : 10, '·', right);
  const correction = `${Math.abs(left - coreFact.left) === 1 ? 'einmal' : 'zweimal'} die ${right}`;
  const action = left < 8 ? `Rechne noch ${correction} dazu` : `Nimm ${correction} weg`;
  const figure: FigureSource = {
    type: 'dotArray',
    rowCount: Math.max(left, coreFact.left),
    columnCount: right,
    splitAfterRow: Math.min(left, coreFact.left),
  };
  return {
    help: [
      `Die Kernaufgabe ${formatTerm(coreFact)} hilft dir.`,
      { text: `${formatEquation(coreFact)}. ${action}.`, figure },
    ],
    solution: [
      `Die Kernaufgabe: ${formatEquation(coreFact)}`,
      `${action}.`,
      formatEquation(createStep(coreFact.result, result)),
      formatSolvedEquation(product),
    ],
    solutionFigure: figure,
    altRoute: createResultTask(coreFact, 'Rechne zuerst die Kernaufgabe.'),
  };
}

/** Explains 9 · 2 as 2 · 9 and 7 · 10 as 10 · 7. */
function explainBySwapping(product: Calculation): Explanation {
  const swapped = createCalculation(product.right, '·', product.left);
  return explainViaSwappedCalculation(swapped, explainProduct(swapped));
}

/** Selects the strategy taught for a product of two factors from 2 to 10. */
export function explainProduct(product: Calculation): Explanation {
  if (product.left < 5) return explainByRepeatedSum(product);
  if (product.left < 10 && [2, 10].includes(product.right)) return explainBySwapping(product);
  return product.left % 5 === 0 ? explainBySkipCounting(product) : explainFromCoreFact(product);
}

export function explainQuotient(quotient: Calculation): Explanation {
  const { left, right, result } = quotient;
  const figure = createCalculationFigure(quotient);
  return {
    help: [
      `Denke an die Malaufgabe: Wie oft passt die ${right} in die ${left}?`,
      {
        text: `Hier sind ${left} Punkte, immer ${right} in einer Reihe. Zähle die Reihen.`,
        figure,
      },
    ],
    solution: [
      `Die Umkehraufgabe: ${formatEquation(invertCalculation(quotient))}`,
      formatSolvedEquation(quotient),
    ],
    solutionFigure: figure,
    altRoute: {
      format: 'numberInput',
      prompt: `Wie viele Reihen mit je ${right} Punkten siehst du?`,
      figure,
      answer: result,
      help: ['Zähle die Reihen von oben nach unten.'],
      solution: [`Die ${left} Punkte liegen in **${result}** Reihen.`],
    },
  };
}
