import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createSmallestNumberTask,
  describeRelation,
  getRelation,
  listRelationOptions,
  RELATION_HINT,
} from './shared/comparisons';
import { selectDistractors, splitTensAndOnes, swapTensAndOnes } from './shared/numbers';
import { drawNumber, rangeSchema } from './shared/ranges';

/** Gives the reason why `smaller` is less than `larger`: counting up to 20, place values above. */
function describeOrder(smaller: number, larger: number): string {
  if (larger <= 20) return `Beim Zählen kommt die ${smaller} vor der ${larger}.`;
  return splitTensAndOnes(smaller).tens === splitTensAndOnes(larger).tens
    ? `Beide Zahlen haben gleich viele Zehner. Die ${larger} hat mehr Einer.`
    : `Die ${larger} hat mehr Zehner als die ${smaller}.`;
}

/** Compares a number with a close one or, where `numbers` contains it, with its swapped digits. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema }),
  generateExercise({ numbers }, random) {
    const [min, max] = numbers;
    const left = drawNumber(numbers, random);
    const candidates = [
      swapTensAndOnes(left),
      left + random.pickItem([-3, -2, 2, 3]),
      left - 1,
      left + 1,
    ];
    const right = random.pickItem(
      selectDistractors(
        left,
        candidates.filter((value) => value >= min && value <= max),
      ),
    );
    const smaller = Math.min(left, right);
    const larger = Math.max(left, right);
    const strategy =
      larger > 20
        ? `Vergleiche bei ${left} und ${right} zuerst die Zehner, dann die Einer.`
        : `Was kommt beim Zählen zuerst: ${left} oder ${right}?`;
    return {
      id: `${left}-${right}`,
      format: 'clozeSelect',
      prompt: 'Vergleiche die Zahlen. Welches Zeichen passt?',
      figure:
        larger > 10
          ? undefined
          : {
              type: 'pictureGroups',
              label: 'Plättchen',
              groups: [
                { picture: 'blue-circle', count: left },
                { picture: 'orange-circle', count: right },
              ],
            },
      text: `${left} _ ${right}`,
      gaps: [listRelationOptions(left, right)],
      help: [strategy, RELATION_HINT],
      solution: [
        describeOrder(smaller, larger),
        describeRelation(left, right),
        `${left} **${getRelation(left, right)}** ${right}`,
      ],
      altRoute: createSmallestNumberTask([left, right]),
    };
  },
});
