import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  CHART_READING_HINTS,
  chartSchema,
  createChartFigure,
  createChartTask,
  describeEntries,
  findEntry,
} from './shared/charts';

export default defineGenerator({
  parameters: z.strictObject({
    chart: chartSchema,
    labels: z.tuple([z.string(), z.string()]),
    relation: z.enum(['mehr', 'weniger']),
  }),
  generateExercise({ chart, labels, relation }) {
    const first = findEntry(chart, labels[0]);
    const second = findEntry(chart, labels[1]);
    const actualRelation = first.value > second.value ? 'mehr' : 'weniger';
    return {
      id: `${chart.title}-${labels.join('-')}`,
      format: 'trueFalse',
      prompt: `Es gibt ${relation} ${first.label} als ${second.label}.`,
      figure: createChartFigure(chart),
      answer: relation === actualRelation,
      help: [
        CHART_READING_HINTS[chart.display],
        `${describeEntries([first])} Wie viele ${second.label} sind es?`,
      ],
      solution: [
        describeEntries([first, second]),
        `Also gibt es **${actualRelation}** ${first.label} als ${second.label}.`,
      ],
      altRoute: createChartTask(chart, second),
    };
  },
});
