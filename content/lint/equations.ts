import { sum } from 'es-toolkit';

import { decomposeFractions, joinDigitGroups } from '../speech/quantities';
import { createWordPattern, UNITS } from '../speech/units';

const UNIT_FACTORS = new Map(
  Object.entries(UNITS).flatMap(([symbol, { singular, plural, factor }]) =>
    [symbol, singular, plural].map((name): [string, number] => [name, factor]),
  ),
);

const UNIT = createWordPattern([...UNIT_FACTORS.keys()]);
const NUMBER = String.raw`\d+(?:[,/]\d+)?`;
/** "7", "1 1/2 l" or "1 m 20 cm". */
const QUANTITY = String.raw`${NUMBER}(?: \d+/\d+)?(?: ?${UNIT}(?: ${NUMBER} ?${UNIT})*)?`;
const EXPRESSION = `${QUANTITY}(?: [+−·:] ${QUANTITY})*`;
const EQUATION_PATTERN = new RegExp(
  String.raw`(${EXPRESSION}(?: [=<>] ${EXPRESSION})+)(?:,? \(?(?:mit )?(?:Rest|R) ?(\d+))?`,
  'gu',
);
const PARENTHESES_PATTERN = new RegExp(
  String.raw`(?<=[+−·:=] )\((${EXPRESSION})\)|\((${EXPRESSION})\)(?= [+−·:=])`,
  'gu',
);
const AMOUNT_PATTERN = new RegExp(String.raw`(?:(\d+) (?=\d+/))?(${NUMBER}) ?(${UNIT})?`, 'gu');

/** Beside these, the match is only a part of the equation: "_ + 3 = 5", "die Hälfte von 8 = 4". */
const OPEN_START_PATTERN = /(?:[+−·_?…]| :| [-–x]|von|mal|plus|minus|durch) $|\d[:.]$|[_?\p{L}]$/u;
/** After these, a lone quantity continues a sum in words: "30 und 4 = 34", "1 Tag 2 h = 26 h". */
const ENUMERATION_PATTERN = /(?:und|Rest|\d \p{L}+) $/u;
const OPEN_END_PATTERN = /^(?: [+−·:] | (?:und|plus|minus|mal) \d+(?! ?[\d+−·:=])|[:.]\d|[_?]\d|_)/;
const TOLERANCE = 1e-6;

function parseNumber(text: string): number {
  const [numerator = 0, denominator = 1] = text.replace(',', '.').split('/').map(Number);
  return numerator / denominator;
}

function evaluateQuantity(quantity: string, hasUnits: boolean): number {
  return sum(
    [...quantity.matchAll(AMOUNT_PATTERN)].map(
      ([, whole = '0', number = '', unit = '']) =>
        (Number(whole) + parseNumber(number)) * ((hasUnits && UNIT_FACTORS.get(unit)) || 1),
    ),
  );
}

function evaluateProduct(term: string, hasUnits: boolean): number {
  return term.split(/ (?=[·:])/).reduce((product, factor) => {
    const value = evaluateQuantity(factor, hasUnits);
    return factor.startsWith(':') ? product / value : product * value;
  }, 1);
}

function evaluateExpression(expression: string, hasUnits: boolean): number {
  return sum(
    expression
      .split(/ (?=[+−])/)
      .map((term) => (term.startsWith('−') ? -1 : 1) * evaluateProduct(term, hasUnits)),
  );
}

function getRelation(difference: number): string {
  if (Math.abs(difference) < TOLERANCE) return '=';
  return difference < 0 ? '<' : '>';
}

function isTrueEquation(equation: string): boolean {
  const sides = equation.split(/ [=<>] /);
  const relations = equation.match(/[=<>]/g) ?? [];
  return relations.every((relation, index) => {
    const [left = '', right = ''] = sides.slice(index);
    const isTrue = (hasUnits: boolean): boolean =>
      getRelation(evaluateExpression(left, hasUnits) - evaluateExpression(right, hasUnits)) ===
      relation;
    // "3 · 5 = 15 €" names the unit on one side only.
    const hasBareSide = [left, right].some((side) => !/[\p{L}€]/u.test(side));
    return isTrue(true) || (hasBareSide && isTrue(false));
  });
}

function isTrueDivision(equation: string, remainder: number): boolean {
  const [, dividend, divisor, quotient] =
    /^(\d+) : (\d+) = (\d+)$/.exec(equation)?.map(Number) ?? [];
  if (divisor === undefined || quotient === undefined)
    return equation.includes(':') || isTrueEquation(equation);
  return remainder < divisor && quotient * divisor + remainder === dividend;
}

/** Lists the complete equations and inequalities in `plainText` that do not hold. */
export function findFalseEquations(plainText: string): string[] {
  const text = decomposeFractions(joinDigitGroups(plainText)).replace(
    PARENTHESES_PATTERN,
    (match) => String(evaluateExpression(match.slice(1, -1), false)).replace('.', ','),
  );
  return [...text.matchAll(EQUATION_PATTERN)]
    .filter(({ 0: match, 1: equation = '', 2: remainder, index }) => {
      const precedingText = text.slice(0, index);
      const followingText = text.slice(index + match.length);
      if (OPEN_START_PATTERN.test(precedingText) || OPEN_END_PATTERN.test(followingText))
        return false;
      if (ENUMERATION_PATTERN.test(precedingText) && /^[^+−·:]*[=<>]/.test(equation)) return false;
      // "24 h = 1 Tag" and "12 = 3 Vierer" convert to a unit that is not in the table.
      if (/^ \p{L}/u.test(followingText) && /^[^+−·:]*= \d+$/.test(equation)) return false;
      return remainder === undefined
        ? !isTrueEquation(equation)
        : !isTrueDivision(equation, Number(remainder));
    })
    .map(([match]) => match);
}
