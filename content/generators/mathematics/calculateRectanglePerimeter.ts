import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatTerm } from './shared/calculations';
import { createRectangleFigure, rectangleRangesSchema } from './shared/drawings';
import { createResultTask } from './shared/explanation';
import { selectDistractors } from './shared/numbers';
import { drawNumber } from './shared/ranges';

export default defineGenerator({
  parameters: rectangleRangesSchema,
  generateExercise({ lengths, widths, unit }, random) {
    const length = drawNumber(lengths, random);
    const width = drawNumber(widths, random);
    const half = createCalculation(length, '+', width);
    return {
      id: `${length}-${width}`,
      format: 'singleChoice',
      prompt: 'Wie groß ist der Umfang des Rechtecks?',
      figure: createRectangleFigure(length, width, [`${length} ${unit}`, `${width} ${unit}`]),
      correct: `${2 * half.result} ${unit}`,
      wrong: selectDistractors(
        2 * half.result,
        random.shuffleItems([half.result, length * width, half.result + length, 4 * length]),
      ).map((value) => `${value} ${unit}`),
      help: [
        'Zum Umfang gehören alle vier Seiten. Gegenüberliegende Seiten sind gleich lang.',
        `Mit ${formatTerm(half)} bist du erst halb um das Rechteck herum.`,
      ],
      solution: [
        `Länge und Breite: ${length} ${unit} + ${width} ${unit} = ${half.result} ${unit}`,
        `Beide gibt es zweimal: 2 · ${half.result} ${unit} = **${2 * half.result} ${unit}**`,
      ],
      altRoute: createResultTask(half, 'Rechne zuerst eine Länge und eine Breite zusammen.'),
    };
  },
});
