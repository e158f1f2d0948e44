import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createPairedFigure,
  createPairingTask,
  describeParity,
  PARITY_HINT,
} from './shared/doubles';
import { sortAscending } from './shared/numbers';
import { drawDistinct, drawNumber, rangeSchema } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ halves: rangeSchema }),
  generateExercise({ halves }, random) {
    const evenNumbers = drawDistinct(2, () => 2 * drawNumber(halves, random));
    const oddNumbers = drawDistinct(2, () => 2 * drawNumber(halves, random) - 1);
    const numbers = sortAscending([...evenNumbers, ...oddNumbers]);
    const example = random.pickItem(numbers);
    return {
      id: numbers.join('-'),
      format: 'sorting',
      prompt: 'Ist die Zahl gerade oder ungerade? Sortiere.',
      groups: [
        { category: 'gerade', items: evenNumbers },
        { category: 'ungerade', items: oddNumbers },
      ],
      help: [
        PARITY_HINT,
        {
          text: `Hier liegt die ${example}. Sind beide Reihen gleich lang?`,
          figure: createPairedFigure(example),
        },
      ],
      solution: numbers.map(describeParity),
      altRoute: createPairingTask(example),
    };
  },
});
