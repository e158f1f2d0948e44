import { uniq } from 'es-toolkit';

import { defineGenerator } from '@/content/source/generator';

import { formatCalculationId } from './shared/calculations';
import {
  columnParametersSchema,
  createColumnFigure,
  drawColumnCalculation,
} from './shared/columns';
import { explainColumnCalculation } from './shared/columnStrategies';
import { sortAscending } from './shared/numbers';
import { listDigits } from './shared/placeValues';

/** The child taps the digits of a written calculation in the order in which they arise. */
export default defineGenerator({
  parameters: columnParametersSchema,
  generateExercise(parameters, random) {
    const calculation = drawColumnCalculation(parameters, random);
    const answer = listDigits(calculation.result).reverse();
    const carryError = calculation.operator === '−' ? 1 : 9;
    const distractors = answer.map((digit) => (digit + carryError) % 10);
    return {
      id: formatCalculationId(calculation),
      format: 'sequenceRhythm',
      prompt: 'Rechne schriftlich. Tippe die Ziffern des Ergebnisses an, **die Einer zuerst**.',
      figure: createColumnFigure(calculation, { result: '?'.repeat(answer.length) }),
      pads: sortAscending(uniq([...answer, ...distractors]).slice(0, 6)),
      answer,
      ...explainColumnCalculation(calculation),
    };
  },
});
