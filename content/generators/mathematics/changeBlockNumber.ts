import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import {
  createCalculation,
  formatCalculationId,
  formatTerm,
  listIncorrectResults,
} from './shared/calculations';
import { selectDistractors, splitTensAndOnes } from './shared/numbers';
import { explainCalculation } from './shared/strategies';
import { formatAccusativeCount } from './shared/wording';

/** Adds or removes base-ten blocks. `ranges.right` holds either ones or whole tens. */
export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawCalculation(ranges, random);
    const { left, operator, right, result } = calculation;
    const blocks =
      right < 10
        ? formatAccusativeCount(right, 'Einer')
        : formatAccusativeCount(right / 10, 'Zehner');
    const action =
      operator === '+' ? `Lege in Gedanken ${blocks} dazu.` : `Nimm in Gedanken ${blocks} weg.`;
    const placeValueError = createCalculation(left, operator, right < 10 ? right * 10 : right / 10);
    const candidates = [placeValueError.result, ...listIncorrectResults(calculation)];
    const explanation = explainCalculation(calculation);
    return {
      ...explanation,
      id: formatCalculationId(calculation),
      format: 'singleChoice',
      prompt: `${action} Welche Zahl ist es dann?`,
      figure: { type: 'baseTenBlocks', ...splitTensAndOnes(left) },
      correct: result,
      wrong: selectDistractors(
        result,
        candidates.filter((value) => value !== left && value <= ranges.result[1]),
      ),
      help: [`Im Bild liegt die ${left}. Rechne ${formatTerm(calculation)}.`, ...explanation.help],
    };
  },
});
