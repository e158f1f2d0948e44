import { formatNumber } from '@/content/build/text';
import type { TaskSource } from '@/content/source/exerciseSource';

const RELATION_WORDS = { '<': 'kleiner als', '>': 'größer als', '=': 'gleich' };
type Relation = keyof typeof RELATION_WORDS;

export const RELATION_HINT = 'Die Spitze des Zeichens zeigt immer zur kleineren Zahl.';

export function getRelation(left: number, right: number): Relation {
  if (left === right) return '=';
  return left < right ? '<' : '>';
}

/** Lists the options of a gap between `left` and `right`, the correct one first. */
export function listRelationOptions(left: number, right: number): string[] {
  return [...new Set([getRelation(left, right), ...Object.keys(RELATION_WORDS)])];
}

export function describeRelation(left: number, right: number): string {
  return `${formatNumber(left)} ist ${RELATION_WORDS[getRelation(left, right)]} ${formatNumber(right)}.`;
}

/** Creates an alternative route that asks for the smaller one of two `numbers`. */
export function createSmallestNumberTask(numbers: number[]): TaskSource {
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  return {
    format: 'singleChoice',
    prompt: 'Welche der beiden Zahlen ist kleiner?',
    figure: { type: 'numberLine', min, max, labeledValues: [min, max] },
    correct: min,
    wrong: [max],
    help: ['Am Rechenstrich werden die Zahlen nach rechts größer.'],
    solution: [`Die **${formatNumber(min)}** steht weiter links. Sie ist kleiner.`],
  };
}
