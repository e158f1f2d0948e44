import { formatNumber } from '@/content/build/text';
import type { TaskSource } from '@/content/source/exerciseSource';

const RELATION_WORDS = { '<': 'kleiner als', '>': 'größer als', '=': 'gleich' };
type Relation = keyof typeof RELATION_WORDS;

export const RELATION_HINT = 'Ist eine Zahl kleiner, zeigt die Spitze des Zeichens zu ihr.';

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

function createExtremeNumberTask(numbers: number[], extreme: 'min' | 'max'): TaskSource {
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  const [correct, distractor] = extreme === 'min' ? [min, max] : [max, min];
  const [comparative, side] = extreme === 'min' ? ['kleiner', 'links'] : ['größer', 'rechts'];
  return {
    format: 'singleChoice',
    prompt: `Welche der beiden Zahlen ist ${comparative}?`,
    figure: { type: 'numberLine', min, max, labeledValues: [min, max] },
    correct,
    wrong: [distractor],
    help: ['Von links nach rechts werden die Zahlen größer.'],
    solution: [`Die **${formatNumber(correct)}** steht weiter ${side}. Sie ist ${comparative}.`],
  };
}

/** Creates an alternative route that asks for the smaller one of two `numbers`. */
export function createSmallestNumberTask(numbers: number[]): TaskSource {
  return createExtremeNumberTask(numbers, 'min');
}

/** Creates an alternative route that asks for the larger one of two `numbers`. */
export function createLargestNumberTask(numbers: number[]): TaskSource {
  return createExtremeNumberTask(numbers, 'max');
}
