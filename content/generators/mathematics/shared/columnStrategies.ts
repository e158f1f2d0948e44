import {
  type Calculation,
  createCalculation,
  formatEquation,
  formatSolvedEquation,
  formatTerm,
} from './calculations';
import {
  type Column,
  createColumnFigure,
  createOnesCalculation,
  createOnesTask,
  createSolvedColumnFigure,
  formatCarryRow,
  listCarryColumns,
  listColumns,
} from './columns';
import type { Explanation } from './explanation';
import { listSequence } from './numbers';
import { countTrailingZeros, getDigit, getLeadingExponent, getPlaceValue } from './placeValues';
import { formatSum } from './wording';

type Guidance = Pick<Explanation, 'help' | 'solution'>;

function formatHeading({ exponent }: Column): string {
  return `Bei den ${getPlaceValue(exponent).dativePlural}:`;
}

export function describeAdditionColumn(column: Column): string {
  const { leftDigit, rightDigit, carryIn, carryOut, resultDigit } = column;
  const sum = formatSum(carryIn > 0 ? [leftDigit, rightDigit, carryIn] : [leftDigit, rightDigit]);
  return `${formatHeading(column)} ${sum}.${carryOut > 0 ? ` Schreibe ${resultDigit}, übertrage ${carryOut}.` : ''}`;
}

export function describeProductColumn(column: Column): string {
  const product = createCalculation(column.rightDigit, '·', column.leftDigit);
  const carry =
    column.carryIn > 0
      ? ` Dazu die gemerkte Zahl: ${formatSum([product.result, column.carryIn])}.`
      : '';
  return `${formatHeading(column)} ${formatEquation(product)}.${carry}`;
}

/** Names the unit to unbundle, or a chain of units when the next digits of `minuend` are zero. */
function describeUnbundling(minuend: number, exponent: number): string {
  const zeroCount = countTrailingZeros(Math.floor(minuend / 10 ** (exponent + 1)));
  const units = listSequence(exponent + 1 + zeroCount, -1, zeroCount + 1).map(
    (unitExponent) => `einen ${getPlaceValue(unitExponent).plural}`,
  );
  return `Entbündle ${units.join(', dann ')}.`;
}

/** "Abziehen mit Entbündeln". */
function describeDecompositionColumn(minuend: number, column: Column): string {
  const { exponent, leftDigit, rightDigit, carryIn, carryOut, resultDigit } = column;
  const sentences = [formatHeading(column)];
  if (carryIn > 0) sentences.push(`Oben steht jetzt eine ${(leftDigit + 9) % 10}.`);
  if (carryOut > 0 && leftDigit >= carryIn) sentences.push(describeUnbundling(minuend, exponent));
  return [
    ...sentences,
    `Rechne ${rightDigit + resultDigit} − ${rightDigit} = ${resultDigit}.`,
  ].join(' ');
}

/** "Ergänzen". */
function describeComplementColumn(column: Column): string {
  const { rightDigit, carryIn, carryOut, resultDigit } = column;
  const start = carryIn > 0 ? `${rightDigit} + ${carryIn}` : rightDigit;
  return `${formatHeading(column)} ${start} + **${resultDigit}** = ${rightDigit + carryIn + resultDigit}${carryOut > 0 ? ', übertrage 1' : ''}.`;
}

function listSubtractionHints(calculation: Calculation): Guidance['help'] {
  const { left } = calculation;
  const [column] = listCarryColumns(calculation);
  if (!column) {
    const ones = createOnesCalculation(calculation);
    return [
      'Beginne rechts bei den Einern. Gehe dann Spalte für Spalte nach links.',
      `Du kannst abziehen: ${formatTerm(ones)}. Oder du ergänzt von ${ones.right} bis ${ones.left}.`,
    ];
  }
  const { exponent, leftDigit, rightDigit } = column;
  return [
    `Beginne rechts. Bei den ${getPlaceValue(exponent).dativePlural} reicht die ${leftDigit} oben nicht aus. Nimm den Weg, den du aus der Schule kennst.`,
    `**Abziehen:** ${describeUnbundling(left, exponent)} Rechne dann ${leftDigit + 10} − ${rightDigit}.`,
    {
      text: `**Ergänzen:** Wie viel fehlt von ${rightDigit} bis ${leftDigit + 10}? Rechne den Übertrag in der nächsten Spalte unten dazu.`,
      figure: createColumnFigure(calculation, { carries: '1'.padEnd(exponent + 2) }),
    },
  ];
}

function explainSubtraction(calculation: Calculation): Guidance {
  const columns = listColumns(calculation);
  return {
    help: listSubtractionHints(calculation),
    solution: [
      [
        '**So geht es mit Abziehen.**',
        ...columns.map((column) => describeDecompositionColumn(calculation.left, column)),
      ].join('\n'),
      ['**So geht es mit Ergänzen.**', ...columns.map(describeComplementColumn)].join('\n'),
      `Auf beiden Wegen: ${formatSolvedEquation(calculation)}`,
    ],
  };
}

function explainAddition(calculation: Calculation): Guidance {
  const [column] = listCarryColumns(calculation);
  return {
    help: [
      `Beginne rechts bei den Einern: ${formatTerm(createOnesCalculation(calculation))}.`,
      column
        ? {
            text: `Bei den ${getPlaceValue(column.exponent).dativePlural} entsteht ein Übertrag. Rechne ihn in der nächsten Spalte mit.`,
            figure: createColumnFigure(calculation, { carries: formatCarryRow(calculation) }),
          }
        : 'Gehe dann Spalte für Spalte nach links. Hier entsteht kein Übertrag.',
    ],
    solution: [
      ...listColumns(calculation).map(describeAdditionColumn),
      formatSolvedEquation(calculation),
    ],
  };
}

function explainMultiplication(calculation: Calculation): Guidance {
  const { left, right } = calculation;
  const steps = listColumns(calculation).map((column) => {
    const { exponent, carryOut, resultDigit } = column;
    const isCarried = carryOut > 0 && exponent < getLeadingExponent(left);
    return `${describeProductColumn(column)} Schreibe ${isCarried ? `${resultDigit}, merke ${carryOut}` : 10 * carryOut + resultDigit}.`;
  });
  return {
    help: [
      `Beginne bei den Einern: ${right} · ${left % 10}. Gehe dann Ziffer für Ziffer nach links.`,
      listCarryColumns(calculation).length > 0
        ? 'Ist ein Teilergebnis zweistellig, merke dir die vordere Ziffer. Addiere sie nach dem nächsten Malnehmen.'
        : `Als Nächstes kommt ${right} · ${getDigit(left, 1)}. Schreibe das Ergebnis von rechts nach links.`,
    ],
    solution: [...steps, formatSolvedEquation(calculation)],
  };
}

function explainColumns(calculation: Calculation): Guidance {
  if (calculation.operator === '+') return explainAddition(calculation);
  return calculation.operator === '−'
    ? explainSubtraction(calculation)
    : explainMultiplication(calculation);
}

/** Explains a written calculation. A subtraction is explained with both methods that schools teach. */
export function explainColumnCalculation(calculation: Calculation): Explanation {
  return {
    ...explainColumns(calculation),
    solutionFigure: createSolvedColumnFigure(calculation),
    altRoute: createOnesTask(calculation),
  };
}
