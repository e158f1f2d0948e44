import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import {
  type Chart,
  CHART_READING_HINTS,
  type ChartEntry,
  chartSchema,
  createChartFigure,
  createChartTask,
  findEntry,
} from './shared/charts';
import { listSequence } from './shared/numbers';
import { formatList } from './shared/wording';

function describeReading({ display, axisStep }: Chart, { label, value }: ChartEntry): string[] {
  const halfStep = axisStep / 2;
  if (display === 'barChart' && value % axisStep === halfStep)
    return [
      `Die Säule endet genau in der Mitte zwischen ${formatList([value - halfStep, value + halfStep])}.`,
    ];
  if (display === 'barChart')
    return [`Die Säule für die ${label} reicht bis zur ${formatNumber(value)}.`];
  if (display === 'table')
    return [`In der Zeile für die ${label} steht die ${formatNumber(value)}.`];
  if (value <= 5) return [`In der Zeile für die ${label} stehen ${value} Striche.`];
  const parts = [...listSequence(5, 0, Math.floor(value / 5)), value % 5].filter(
    (part) => part > 0,
  );
  return ['Jedes Bündel hat 5 Striche.', `${parts.join(' + ')} = ${value}`];
}

export default defineGenerator({
  parameters: z.strictObject({ chart: chartSchema, label: z.string() }),
  generateExercise({ chart, label }) {
    const entry = findEntry(chart, label);
    return {
      id: `${chart.title}-${label}`,
      format: 'numberInput',
      prompt: `Wie viele ${label} wurden gezählt?`,
      figure: createChartFigure(chart),
      answer: entry.value,
      help: [
        `Suche die ${chart.display === 'barChart' ? 'Säule' : 'Zeile'} für die ${label}.`,
        CHART_READING_HINTS[chart.display],
      ],
      solution: [
        ...describeReading(chart, entry),
        `Es sind **${formatNumber(entry.value)}** ${label}.`,
      ],
      altRoute: createChartTask(chart, entry),
    };
  },
});
