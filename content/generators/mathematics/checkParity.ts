import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createPairedFigure,
  createPairingTask,
  describeParity,
  PARITY_HINT,
} from './shared/doubles';
import { formatTruthValue } from './shared/wording';

export default defineGenerator({
  parameters: z.strictObject({
    number: z.int().min(3).max(20),
    claim: z.enum(['gerade', 'ungerade']),
  }),
  generateExercise({ number, claim }) {
    const isTrue = (number % 2 === 0) === (claim === 'gerade');
    return {
      id: `${number}-${claim}`,
      format: 'trueFalse',
      prompt: `Die ${number} ist eine ${claim} Zahl.`,
      figure: createPairedFigure(number),
      answer: isTrue,
      help: [PARITY_HINT, `Hat jedes der ${number} Plättchen einen Partner in der anderen Reihe?`],
      solution: [describeParity(number), formatTruthValue(isTrue)],
      altRoute: createPairingTask(number),
    };
  },
});
