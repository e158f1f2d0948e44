import { formatNumber } from '@/content/build/text';
import type { FigureSource } from '@/content/source/exerciseSource';

import { type Calculation, createCalculation, formatEquation, formatTerm } from './calculations';
import { splitByPlaceValue } from './numbers';
import { countTrailingZeros, getLeadingExponent, getPlaceValue } from './placeValues';
import { formatList, formatSum } from './wording';

/** Whether `calculation` is a product or quotient outside the times tables up to 10 · 10. */
export function isBeyondTimesTables({ left, operator, right, result }: Calculation): boolean {
  if (operator === '·') return Math.max(left, right) > 10;
  return operator === ':' && Math.max(result, right) > 10;
}

/** 6 · 47 gives 6 · 40 and 6 · 7; 84 : 6 gives 60 : 6 and 24 : 6. */
export function listPartialCalculations({
  left,
  operator,
  right,
  result,
}: Calculation): Calculation[] {
  if (operator === ':')
    return splitByPlaceValue(result).map((part) => createCalculation(part * right, ':', right));
  if (splitByPlaceValue(right).length > 1)
    return splitByPlaceValue(right).map((part) => createCalculation(left, '·', part));
  return splitByPlaceValue(left).map((part) => createCalculation(part, '·', right));
}

function removeTrailingZeros(number: number): number {
  return number / 10 ** countTrailingZeros(number);
}

/** 6 · 40 gives 6 · 4; 300 : 6 gives 30 : 6. */
function reduceToBasicFact({ left, operator, right, result }: Calculation): Calculation {
  const basicRight = removeTrailingZeros(right);
  const basicLeft =
    operator === ':' ? removeTrailingZeros(result) * basicRight : removeTrailingZeros(left);
  return createCalculation(basicLeft, operator, basicRight);
}

/** How a product or quotient beyond the times tables is reduced to simpler calculations. */
interface Reduction {
  firstStep: Calculation;
  hints: [approach: string, continuation: string];
  /** The solution steps before the final equation. */
  steps: string[];
  figure: FigureSource;
}

function describeScaling(
  calculation: Calculation,
  basicFact: Calculation,
): { hint: string; step: string } {
  const factor = calculation.result / basicFact.result;
  if (factor === 1) {
    const rule = `Beide Zahlen sind ${calculation.right / basicFact.right}-mal so groß. Darum bleibt das Ergebnis gleich.`;
    return { hint: rule, step: rule };
  }
  const { plural } = getPlaceValue(getLeadingExponent(factor));
  return {
    hint: `Die kleine Aufgabe verrät, wie viele ${plural} herauskommen.`,
    step: `Die große Aufgabe ergibt ${basicFact.result} ${plural}.`,
  };
}

function reduceByScaling(calculation: Calculation): Reduction {
  const basicFact = reduceToBasicFact(calculation);
  const { hint, step } = describeScaling(calculation, basicFact);
  return {
    firstStep: basicFact,
    hints: [`Die kleine Aufgabe ${formatTerm(basicFact)} hilft dir.`, hint],
    steps: [`Die kleine Aufgabe: ${formatEquation(basicFact)}`, step],
    figure: {
      type: 'table',
      rows: [
        ['Aufgabe', 'Ergebnis'],
        [formatTerm(basicFact), ''],
        [formatTerm(calculation), '?'],
      ],
    },
  };
}

/** Selects the strategy taught for a product or quotient beyond the times tables. */
export function reduceCalculation(calculation: Calculation): Reduction {
  const parts = listPartialCalculations(calculation);
  const [firstStep = calculation] = parts;
  if (parts.length === 1) return reduceByScaling(calculation);
  const operand = firstStep.left === calculation.left ? 'right' : 'left';
  const approach = `Zerlege die ${formatNumber(calculation[operand])} in ${formatList(parts.map((part) => part[operand]))}.`;
  return {
    firstStep,
    hints: [approach, `Beginne mit ${formatTerm(firstStep)}. Addiere am Ende die Teilergebnisse.`],
    steps: [approach, ...parts.map(formatEquation), formatSum(parts.map(({ result }) => result))],
    figure: {
      type: 'table',
      rows: [
        ['Aufgabe', 'Ergebnis'],
        ...parts.map((part) => [formatTerm(part), '']),
        ['zusammen', '?'],
      ],
    },
  };
}
