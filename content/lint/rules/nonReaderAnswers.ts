import { type Item, listItems } from '@/domain/content/exercise';

import { defineTaskRule } from '../rule';

/** True for an item that only a reader understands. Up to three letters count as letters: "Sch". */
export function isUnspokenWord({
  value,
  picture,
  figure,
  audioFile,
  listenAudioFile,
}: Item): boolean {
  return /\p{L}{4}/u.test(value) && !(picture ?? figure ?? audioFile ?? listenAudioFile);
}

export const nonReaderAnswers = defineTaskRule(
  'non-reader-answers',
  ({ task, exercise }, { topic }) => {
    if (topic.grade > 1 || task.isReadingTask) return [];
    return listItems(exercise)
      .filter(isUnspokenWord)
      .map(
        ({ value }) =>
          `"${value}" is neither pictured nor spoken. Let it be spoken, or set isReadingTask.`,
      );
  },
);
