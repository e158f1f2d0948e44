import type { Exercise, Item } from '@/domain/content/exercise';

interface Choice {
  keys: Item[];
  distractors: Item[];
}

/** The compiler puts the keys before the distractors. */
function splitOptions(options: Item[], keyCount: number): Choice {
  return { keys: options.slice(0, keyCount), distractors: options.slice(keyCount) };
}

/** Lists each group of options that the child chooses from; empty for other formats. */
export function listChoices(exercise: Exercise): Choice[] {
  switch (exercise.format) {
    case 'singleChoice':
    case 'listenAndChoose':
      return [splitOptions(exercise.options, 1)];
    case 'multipleChoice':
      return [splitOptions(exercise.options, exercise.answer.length)];
    case 'clozeSelect':
      return exercise.gapOptions.map((options) => splitOptions(options, 1));
    default:
      return [];
  }
}
