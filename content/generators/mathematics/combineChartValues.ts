import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import {
  createCalculation,
  formatCalculationId,
  formatSolvedEquation,
  formatTerm,
  operatorSchema,
} from './shared/calculations';
import {
  createChartFigure,
  createChartTask,
  describeEntries,
  entryPairSchema,
  findEntryPair,
} from './shared/charts';

/** Asks for the sum or the difference of two entries. */
export default defineGenerator({
  parameters: entryPairSchema.extend({ operator: operatorSchema.extract(['+', '−']) }),
  generateExercise({ chart, labels, operator }) {
    const [first, second] = findEntryPair(chart, labels);
    const calculation = createCalculation(first.value, operator, second.value);
    const isSum = operator === '+';
    return {
      id: `${chart.title}-${formatCalculationId(calculation)}`,
      format: 'numberInput',
      prompt: isSum
        ? `Wie viele ${first.label} und ${second.label} sind es zusammen?`
        : `Es sind mehr ${first.label} als ${second.label}. Wie viele mehr?`,
      figure: createChartFigure(chart),
      answer: calculation.result,
      help: [
        `Lies zuerst ab: Wie viele ${first.label} sind es? Wie viele ${second.label}?`,
        isSum
          ? `Rechne ${formatTerm(calculation)}.`
          : `Wie viel fehlt von ${formatNumber(second.value)} bis ${formatNumber(first.value)}?`,
      ],
      solution: [
        describeEntries([first, second]),
        `${isSum ? 'Zusammen' : 'Der Unterschied'}: ${formatSolvedEquation(calculation)}`,
      ],
      altRoute: createChartTask(chart, first),
    };
  },
});
