import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  CHART_READING_HINTS,
  createChartFigure,
  createChartTask,
  describeEntries,
  entryPairSchema,
  findEntryPair,
} from './shared/charts';

export default defineGenerator({
  parameters: entryPairSchema.extend({ relation: z.enum(['mehr', 'weniger']) }),
  generateExercise({ chart, labels, relation }) {
    const [first, second] = findEntryPair(chart, labels);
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
