import type { Grade } from '@/domain/subjects';

import { defineTaskRule } from '../rule';
import { countWords } from '../taskTexts';

const MAX_WORD_COUNTS: Record<Grade, number> = { 1: 10, 2: 14, 3: Infinity, 4: Infinity };

export const promptLength = defineTaskRule('prompt-length', ({ task }, { topic }) => {
  const wordCount = countWords(task.prompt);
  const maxWordCount = MAX_WORD_COUNTS[topic.grade];
  if (wordCount <= maxWordCount) return [];
  return [
    {
      path: ['prompt'],
      message: `"${task.prompt}" has ${wordCount} words. Shorten it to ${maxWordCount}.`,
    },
  ];
});
