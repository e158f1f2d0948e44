import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createWholeUnitTask,
  describeUnit,
  formatConversion,
  formatMeasure,
  measureParametersSchema,
  UNIT_CONVERSIONS,
} from './shared/measures';
import { roundDown } from './shared/numbers';
import { getLeadingExponent } from './shared/placeValues';
import { drawNumber, drawUntil } from './shared/ranges';
import { formatSum } from './shared/wording';

function describeApproach(
  amount: number,
  { unit, notation }: z.infer<typeof measureParametersSchema>,
): string {
  const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
  const unitCount = Math.floor(amount / factor);
  if (amount % factor === 0) return `Rechne ${unitCount} · ${factor}.`;
  if (notation === 'mixed')
    return `Wandle zuerst ${unitCount} ${unit} um. Rechne dann ${amount % factor} ${smallUnit} dazu.`;
  if (notation === 'fraction')
    return `Teile ${factor} ${smallUnit} in ${(2 * amount) % factor === 0 ? 2 : 4} gleiche Teile. Wie viele solche Teile brauchst du?`;
  if (notation === 'shortDecimal')
    return `Fülle nach dem Komma mit Nullen auf ${getLeadingExponent(factor)} Stellen auf. Das Komma trennt die beiden Einheiten.`;
  return 'Vor dem Komma steht die große Einheit, dahinter die kleine. Wandle um und rechne beides zusammen.';
}

export default defineGenerator({
  parameters: measureParametersSchema,
  generateExercise(parameters, random) {
    const { unit, amounts, notation } = parameters;
    const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
    const amount = drawUntil(
      () => drawNumber(amounts, random),
      (value) => value !== factor,
    );
    const parts = [roundDown(amount, factor), amount % factor];
    const sumSteps = parts.includes(0)
      ? []
      : [`Beide Teile in der kleineren Einheit: ${formatSum(parts)}`];
    return {
      id: `${amount}-${smallUnit}`,
      format: 'numberInput',
      prompt: 'Wandle in die kleinere Einheit um.',
      equation: `${formatMeasure(amount, unit, notation)} = _ ${smallUnit}`,
      answer: amount,
      help: [describeUnit(unit), describeApproach(amount, parameters)],
      solution: [
        describeUnit(unit),
        ...sumSteps,
        formatConversion(amount, unit, notation),
        `Es sind **${formatMeasure(amount, unit)}**.`,
      ],
      altRoute: createWholeUnitTask(amount, unit),
    };
  },
});
