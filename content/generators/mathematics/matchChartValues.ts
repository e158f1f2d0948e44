import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import {
  CHART_READING_HINTS,
  chartSchema,
  createChartFigure,
  createChartTask,
} from './shared/charts';

export default defineGenerator({
  parameters: z.strictObject({ chart: chartSchema }),
  generateExercise({ chart }, random) {
    const example = random.pickItem(chart.entries);
    return {
      id: chart.title,
      format: 'matchPairs',
      prompt: 'Verbinde jedes Bild mit seiner Anzahl.',
      figure: createChartFigure(chart),
      pairs: chart.entries.map(({ label, picture, value }) => [`(${label}) @${picture}`, value]),
      help: [
        `Suche zuerst die ${example.label}. Wie viele sind es?`,
        CHART_READING_HINTS[chart.display],
      ],
      solution: chart.entries.map(
        ({ label, value }) => `Es sind **${formatNumber(value)}** ${label}.`,
      ),
      altRoute: createChartTask(chart, example),
    };
  },
});
