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
import { drawDistinct, drawNumber } from './shared/ranges';
import { formatList } from './shared/wording';

/** Orders four measures, two in `notation` and two in the smaller unit. */
export default defineGenerator({
  parameters: measureParametersSchema,
  generateExercise({ unit, amounts, notation }, random) {
    const values = drawDistinct(4, () => drawNumber(amounts, random));
    const convertedValues = values.slice(0, 2);
    const formatValue = (value: number): string =>
      formatMeasure(value, unit, convertedValues.includes(value) ? notation : 'small');
    const sorted = sortAscending(values);
    return {
      id: `${sorted.join('-')}-${UNIT_CONVERSIONS[unit].smallUnit}`,
      format: 'dragOrder',
      prompt: 'Ordne die Angaben. Beginne mit der kleinsten.',
      order: sorted.map(formatValue),
      help: [
        `Wandle ${formatList(convertedValues.map(formatValue))} in die kleinere Einheit um.`,
        `${describeUnit(unit)} Bei gleicher Einheit kannst du die Zahlen vergleichen.`,
      ],
      solution: [
        ...convertedValues.map((value) => formatConversion(value, unit, notation)),
        `**${sorted.map(formatValue).join(' < ')}**`,
      ],
      altRoute: createWholeUnitTask(values[0], unit),
    };
  },
});
