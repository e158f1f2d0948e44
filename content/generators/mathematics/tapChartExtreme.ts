import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { chartSchema, createChartFigure, createChartTask, describeEntries } from './shared/charts';

/** For bar and tally charts; tables have no tap regions. */
export default defineGenerator({
  parameters: z.strictObject({ chart: chartSchema, extreme: z.enum(['max', 'min']) }),
  generateExercise({ chart, extreme }) {
    const isMax = extreme === 'max';
    const entry = chart.entries.reduce((best, next) =>
      next.value > best.value === isMax ? next : best,
    );
    const superlative = isMax ? 'meisten' : 'wenigsten';
    const isBarChart = chart.display === 'barChart';
    return {
      id: `${chart.title}-${extreme}`,
      format: 'tapImage',
      prompt: `Wovon gibt es am ${superlative}? Tippe auf die ${isBarChart ? 'Säule' : 'Zeile'}.`,
      figure: createChartFigure(chart),
      answer: [entry.label],
      help: [
        isBarChart
          ? `Welche Säule ist am ${isMax ? 'höchsten' : 'niedrigsten'}?`
          : `In welcher Zeile stehen die ${superlative} Striche?`,
        `Die ${isMax ? 'größte' : 'kleinste'} Anzahl ist ${entry.value}. Wo findest du sie?`,
      ],
      solution: [describeEntries(chart.entries), `Am ${superlative} gibt es **${entry.label}**.`],
      altRoute: createChartTask(chart, entry),
    };
  },
});
