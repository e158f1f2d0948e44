import { listItems } from '@/domain/content/exercise';

import { defineTaskRule } from '../rule';
import { isUnspokenWord } from './nonReaderAnswers';

export const earlyEnglish = defineTaskRule('early-english', ({ task, exercise }, { topic }) => {
  if (topic.subject !== 'english' || topic.grade > 2 || !task.isReadingTask) return [];
  const hasWordsToRead =
    exercise.format === 'clozeSelect' || listItems(exercise).some(isUnspokenWord);
  if (!hasWordsToRead) return [];
  return [
    {
      path: ['isReadingTask'],
      message: 'English in grades 1 and 2 is listening and pictures only. Remove isReadingTask.',
    },
  ];
});
