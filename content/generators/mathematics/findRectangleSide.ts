import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatEquation } from './shared/calculations';
import { createRectangleFigure, rectangleRangesSchema } from './shared/drawings';
import { createResultTask } from './shared/explanation';
import { drawNumber } from './shared/ranges';
import { formatSum } from './shared/wording';

export default defineGenerator({
  parameters: rectangleRangesSchema,
  generateExercise({ lengths, widths, unit }, random) {
    const length = drawNumber(lengths, random);
    const width = drawNumber(widths, random);
    const perimeter = 2 * (length + width);
    const remainder = createCalculation(perimeter, '−', 2 * length);
    return {
      id: `${length}-${width}`,
      format: 'numberInput',
      prompt: `Das Rechteck hat ${perimeter} ${unit} Umfang. Wie lang ist die Seite mit dem Fragezeichen?`,
      equation: `_ ${unit}`,
      figure: createRectangleFigure(length, width, [`${length} ${unit}`, '?']),
      answer: width,
      help: [
        `Zwei Seiten sind je ${length} ${unit} lang. Ziehe beide vom Umfang ab.`,
        'Der Rest verteilt sich gleichmäßig auf die beiden anderen Seiten.',
      ],
      solution: [
        `Die bekannten Seiten: ${formatSum([length, length])}`,
        `Es bleiben: ${formatEquation(remainder)}`,
        `Für eine Seite: ${2 * width} ${unit} : 2 = **${width} ${unit}**`,
      ],
      altRoute: createResultTask(remainder, 'Ziehe die beiden bekannten Seiten vom Umfang ab.'),
    };
  },
});
