import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { selectDistractors } from './shared/numbers';
import { explainMissingPart } from './shared/quantities';

export default defineGenerator({
  parameters: z.strictObject({
    plural: z.string(),
    picture: pictureIdSchema,
    total: z.int().max(10),
    visibleCount: z.int().min(2),
  }),
  generateExercise({ plural, picture, total, visibleCount }) {
    const hiddenCount = total - visibleCount;
    const explanation = explainMissingPart(total, visibleCount);
    return {
      ...explanation,
      id: `${plural}-${total}-${visibleCount}`,
      format: 'singleChoice',
      prompt: `Zusammen sind es ${total} ${plural}. Wie viele sind versteckt?`,
      figure: { type: 'pictureGroups', label: plural, groups: [{ picture, count: visibleCount }] },
      correct: hiddenCount,
      wrong: selectDistractors(hiddenCount, [visibleCount, hiddenCount + 1, total]),
      help: [`Zähle zuerst die ${plural}, die du siehst.`, ...explanation.help],
      solution: [
        `Du siehst ${visibleCount} ${plural}. Der Rest bis zur ${total} ist versteckt.`,
        `${visibleCount} + **${hiddenCount}** = ${total}`,
      ],
    };
  },
});
