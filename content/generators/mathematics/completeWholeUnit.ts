import { defineGenerator } from '@/content/source/generator';

import { formatMeasure, measureParametersSchema, UNIT_CONVERSIONS } from './shared/measures';
import { roundDown, splitByPlaceValue } from './shared/numbers';
import { drawNumber, drawUntil } from './shared/ranges';
import { explainDistance } from './shared/strategies';

/** Asks for the difference to the next whole large unit, as in 650 g + _ g = 1 kg. */
export default defineGenerator({
  parameters: measureParametersSchema,
  generateExercise({ unit, amounts, notation }, random) {
    const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
    // A difference with two non-zero digits takes more than one jump.
    const amount = drawUntil(
      () => drawNumber(amounts, random),
      (value) => splitByPlaceValue(factor - (value % factor)).length > 1,
    );
    const target = roundDown(amount, factor) + factor;
    const { help, solution, ...explanation } = explainDistance(amount, target);
    const approach = `Ergänze in der kleineren Einheit: von ${formatMeasure(amount, unit)} bis ${formatMeasure(target, unit)}.`;
    const targetText = formatMeasure(target, unit, 'mixed');
    return {
      ...explanation,
      id: `${amount}-${smallUnit}`,
      format: 'numberInput',
      prompt: `Wie viel fehlt bis zu ${targetText}?`,
      equation: `${formatMeasure(amount, unit, notation)} + _ ${smallUnit} = ${targetText}`,
      answer: target - amount,
      help: [approach, ...help],
      solution: [
        approach,
        ...solution.slice(0, -1),
        `Es fehlen **${formatMeasure(target - amount, unit)}**.`,
      ],
    };
  },
});
