import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { createStep, formatSolvedEquation } from './shared/calculations';
import { roundDown } from './shared/numbers';
import { createDigitTask, createPlaceValueFigure, getPlaceValue } from './shared/placeValues';
import { createNeighborFigure, drawUnroundedNumber, roundingSchema } from './shared/rounding';

/** "Nachbarzehner", "Nachbarhunderter" and so on. */
export default defineGenerator({
  parameters: roundingSchema,
  generateExercise(parameters, random) {
    const number = drawUnroundedNumber(parameters, random);
    const unit = 10 ** parameters.exponent;
    const lower = roundDown(number, unit);
    const upper = lower + unit;
    const { plural } = getPlaceValue(parameters.exponent);
    return {
      id: `${number}-${unit}`,
      format: 'clozeSelect',
      prompt: `Finde die beiden Nachbar${plural.toLowerCase()}.`,
      text: `_ < ${formatNumber(number)} < _`,
      gaps: [
        [lower, lower - unit, upper],
        [upper, upper + unit, lower],
      ],
      help: [
        {
          text: `Suche die ${plural}stelle. Mache alle Ziffern rechts davon zu Nullen.`,
          figure: createPlaceValueFigure(number),
        },
        `So findest du den kleineren Nachbarn. Der andere ist um ${formatNumber(unit)} größer.`,
      ],
      solution: [
        `Zurück: ${formatSolvedEquation(createStep(number, lower))}`,
        `Vorwärts: ${formatSolvedEquation(createStep(number, upper))}`,
      ],
      solutionFigure: createNeighborFigure(number, unit),
      altRoute: createDigitTask(number, parameters.exponent),
    };
  },
});
