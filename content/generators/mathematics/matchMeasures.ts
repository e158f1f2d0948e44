import { defineGenerator } from '@/content/source/generator';

import {
  createWholeUnitTask,
  describeUnit,
  formatConversion,
  formatMeasure,
  measureParametersSchema,
  UNIT_CONVERSIONS,
} from './shared/measures';
import { sortAscending } from './shared/numbers';
import { drawDistinct, drawNumber, drawUntil } from './shared/ranges';

/** Matches two notations of three measures that lie within one large unit of each other. */
export default defineGenerator({
  parameters: measureParametersSchema,
  generateExercise({ unit, amounts, notation }, random) {
    const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
    const values = drawUntil(
      () => drawDistinct(3, () => drawNumber(amounts, random)),
      (candidates) => Math.max(...candidates) - Math.min(...candidates) <= factor,
    );
    return {
      id: `${sortAscending(values).join('-')}-${smallUnit}`,
      format: 'matchPairs',
      prompt: 'Was ist gleich viel? Verbinde.',
      pairs: values.map((value) => [
        formatMeasure(value, unit, notation),
        formatMeasure(value, unit),
      ]),
      help: [
        describeUnit(unit),
        `Wandle zuerst ${formatMeasure(values[0], unit, notation)} in die kleinere Einheit um.`,
      ],
      solution: values.map((value) => formatConversion(value, unit, notation)),
      altRoute: createWholeUnitTask(values[0], unit),
    };
  },
});
