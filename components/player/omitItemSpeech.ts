import type { Exercise, Item } from '@/domain/content/exercise';

function omitAudioFiles(items: Item[]): Item[] {
  return items.map((item) => ({ ...item, audioFile: undefined }));
}

/** Removes the clips that read items aloud. Sounds that are part of the task stay. */
export function omitItemSpeech(exercise: Exercise): Exercise {
  switch (exercise.format) {
    case 'singleChoice':
    case 'multipleChoice':
    case 'listenAndChoose':
      return { ...exercise, options: omitAudioFiles(exercise.options) };
    case 'clozeSelect':
      return { ...exercise, gapOptions: exercise.gapOptions.map(omitAudioFiles) };
    case 'dragOrder':
      return { ...exercise, items: omitAudioFiles(exercise.items) };
    case 'matchPairs':
      return {
        ...exercise,
        leftItems: omitAudioFiles(exercise.leftItems),
        rightItems: omitAudioFiles(exercise.rightItems),
      };
    case 'sorting':
      return {
        ...exercise,
        items: omitAudioFiles(exercise.items),
        categories: omitAudioFiles(exercise.categories),
      };
    case 'sequenceRhythm':
      return { ...exercise, pads: omitAudioFiles(exercise.pads) };
    case 'trueFalse':
    case 'numberInput':
    case 'tapImage':
      return exercise;
  }
}
