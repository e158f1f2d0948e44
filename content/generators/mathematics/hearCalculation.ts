import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { calculationRangesSchema, drawCalculation } from './shared/calculationRanges';
import { formatCalculationId, formatTerm, listIncorrectResults } from './shared/calculations';
import { explainCalculation } from './shared/strategies';

export default defineGenerator({
  parameters: z.strictObject({ ranges: calculationRangesSchema }),
  generateExercise({ ranges }, random) {
    const calculation = drawCalculation(ranges, random);
    const explanation = explainCalculation(calculation);
    return {
      ...explanation,
      id: formatCalculationId(calculation),
      format: 'listenAndChoose',
      prompt: 'Hör dir die Aufgabe an. Was kommt heraus?',
      listen: `Wie viel ist ${formatTerm(calculation)}?`,
      correct: calculation.result,
      wrong: listIncorrectResults(calculation),
      help: [`Die Aufgabe heißt ${formatTerm(calculation)}.`, ...explanation.help],
    };
  },
});
