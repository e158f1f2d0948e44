import { defineGenerator } from '@/content/source/generator';

import {
  describeRelation,
  getRelation,
  listRelationOptions,
  RELATION_HINT,
} from './shared/comparisons';
import {
  createWholeUnitTask,
  describeUnit,
  formatConversion,
  formatMeasure,
  measureParametersSchema,
  UNIT_CONVERSIONS,
} from './shared/measures';
import { drawNumber } from './shared/ranges';

export default defineGenerator({
  parameters: measureParametersSchema,
  generateExercise({ unit, amounts, notation }, random) {
    const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
    const left = drawNumber(amounts, random);
    const offsets = [0, factor / 10, -factor / 10, factor / 2, -factor / 2];
    const right = left + random.pickItem(offsets.filter((offset) => left + offset > 0));
    const leftText = formatMeasure(left, unit, notation);
    const rightText = formatMeasure(right, unit);
    return {
      id: `${left}-${smallUnit}`,
      format: 'clozeSelect',
      prompt: 'Vergleiche. Achte auf die Einheiten.',
      text: `${leftText} _ ${rightText}`,
      gaps: [listRelationOptions(left, right)],
      help: [
        `Wandle zuerst ${leftText} in die kleinere Einheit um.`,
        describeUnit(unit),
        RELATION_HINT,
      ],
      solution: [
        formatConversion(left, unit, notation),
        describeRelation(left, right),
        `${leftText} **${getRelation(left, right)}** ${rightText}`,
      ],
      altRoute: createWholeUnitTask(left, unit),
    };
  },
});
