import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import {
  CHART_READING_HINTS,
  chartSchema,
  createChartFigure,
  createChartTask,
  describeEntries,
} from './shared/charts';

export default defineGenerator({
  parameters: z.strictObject({ chart: chartSchema }),
  generateExercise({ chart }, random) {
    const entries = [...chart.entries].sort((first, second) => second.value - first.value);
    const values = entries.map(({ value }) => value);
    return {
      id: chart.title,
      format: 'dragOrder',
      prompt: 'Ordne nach der Anzahl. Beginne mit der größten.',
      figure: createChartFigure(chart),
      order: entries.map(({ label, picture }) => `${label} @${picture}`),
      help: [
        CHART_READING_HINTS[chart.display],
        `Die größte Anzahl ist ${formatNumber(Math.max(...values))}. Wozu gehört sie?`,
      ],
      solution: [
        describeEntries(entries),
        values.map(formatNumber).join(' > '),
        `Die Reihenfolge: **${entries.map(({ label }) => label).join(', ')}**`,
      ],
      altRoute: createChartTask(chart, random.pickItem(entries)),
    };
  },
});
