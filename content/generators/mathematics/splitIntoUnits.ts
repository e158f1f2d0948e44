import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { createStep, formatEquation } from './shared/calculations';
import {
  createWholeUnitTask,
  describeUnit,
  formatConversion,
  formatMeasure,
  measureParametersSchema,
  UNIT_CONVERSIONS,
} from './shared/measures';
import { selectDistractors } from './shared/numbers';
import { drawNumber, drawUntil } from './shared/ranges';

/** Converts 135 min to 2 h 15 min. `amounts` lie above one large unit. */
export default defineGenerator({
  parameters: measureParametersSchema.omit({ notation: true }),
  generateExercise({ unit, amounts }, random) {
    const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
    const amount = drawUntil(
      () => drawNumber(amounts, random),
      (value) => value % factor > 0,
    );
    const unitCount = Math.floor(amount / factor);
    const remainder = amount % factor;
    const confusedFactor = factor === 100 ? 10 : 100;
    return {
      id: `${amount}-${smallUnit}`,
      format: 'clozeSelect',
      prompt: 'Schreibe mit zwei Einheiten.',
      text: `${formatMeasure(amount, unit)} = _ ${unit} _ ${smallUnit}`,
      gaps: [
        [
          unitCount,
          ...selectDistractors(unitCount, [
            Math.floor(amount / confusedFactor),
            unitCount + 1,
            unitCount - 1,
          ]),
        ],
        [
          remainder,
          ...selectDistractors(remainder, [
            amount % confusedFactor,
            factor - remainder,
            10 * remainder,
            remainder + 10,
          ]),
        ],
      ],
      help: [
        describeUnit(unit),
        `Wie oft passt ${factor} ganz in ${formatNumber(amount)}? Der Rest bleibt in der kleinen Einheit.`,
      ],
      solution: [
        formatConversion(unitCount * factor, unit),
        `Übrig bleibt: ${formatEquation(createStep(amount, remainder))}`,
        `${formatMeasure(amount, unit)} = **${formatMeasure(amount, unit, 'mixed')}**`,
      ],
      altRoute: createWholeUnitTask(amount, unit),
    };
  },
});
