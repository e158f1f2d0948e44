import { defineGenerator } from '@/content/source/generator';

import { drawNumber, drawUntil, rangeSchema } from './shared/ranges';
import {
  createRulerFigure,
  drawPencil,
  explainMeasurement,
  pencilRangesSchema,
} from './shared/rulers';
import { formatChange } from './shared/wording';

export default defineGenerator({
  parameters: pencilRangesSchema.extend({ differencesCm: rangeSchema }),
  generateExercise({ differencesCm, ...ranges }, random) {
    const pencil = drawPencil(ranges, random);
    const { start, length } = pencil;
    const difference = drawUntil(
      () => drawNumber(differencesCm, random),
      (value) => value < length && 2 * value !== length,
    );
    const change = random.pickItem([-difference, difference]);
    const { help, altRoute } = explainMeasurement(pencil);
    return {
      id: `${length}-${length + change}`,
      format: 'singleChoice',
      prompt: `Ein Faden ist ${difference} cm ${change > 0 ? 'länger' : 'kürzer'} als dieser Stift. Wie lang ist der Faden?`,
      figure: createRulerFigure(pencil),
      correct: `${length + change} cm`,
      wrong: [`${length - change} cm`, `${length} cm`],
      help: [
        ...help,
        change > 0 ? `Rechne dann ${difference} cm dazu.` : `Ziehe dann ${difference} cm ab.`,
      ],
      solution: [
        `Der Stift reicht von ${start} bis ${start + length}. Er ist ${length} cm lang.`,
        `${length} cm ${formatChange(change)} cm = **${length + change} cm**`,
      ],
      altRoute,
    };
  },
});
