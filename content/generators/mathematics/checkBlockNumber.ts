import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createTensTask } from './shared/explanation';
import { splitTensAndOnes, swapTensAndOnes } from './shared/numbers';
import { drawSwappableNumber, rangeSchema } from './shared/ranges';
import { formatTensAndOnes, formatTruthValue } from './shared/wording';

/** A false claim has its tens and ones swapped. */
export default defineGenerator({
  parameters: z.strictObject({ numbers: rangeSchema, isTrue: z.boolean() }),
  generateExercise({ numbers, isTrue }, random) {
    const number = drawSwappableNumber(numbers, random);
    const claim = isTrue ? number : swapTensAndOnes(number);
    return {
      id: String(number),
      format: 'trueFalse',
      prompt: `Das Bild zeigt die Zahl ${claim}.`,
      figure: { type: 'baseTenBlocks', ...splitTensAndOnes(number) },
      answer: isTrue,
      help: [
        'Zähle erst die Zehnerstangen und dann die kleinen Würfel.',
        `Zur ${claim} gehören ${formatTensAndOnes(claim)}.`,
      ],
      solution: [
        `Im Bild liegen ${formatTensAndOnes(number)}.`,
        `Das ist die **${number}**. ${formatTruthValue(isTrue)}`,
      ],
      altRoute: createTensTask(number, 'Wie viele Zehnerstangen siehst du?'),
    };
  },
});
