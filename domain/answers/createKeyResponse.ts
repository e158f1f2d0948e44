import type { Exercise, Item } from '../content/exercise';
import type { ExerciseResponse, IndexPair } from './response';

function findIndex(items: Item[], value: string | undefined): number {
  return items.findIndex((item) => item.value === value);
}

/** Finds an index for each of `values`, using each item at most once. */
function findDistinctIndexes(items: Item[], values: string[]): number[] {
  const indexes: number[] = [];
  for (const value of values) {
    indexes.push(
      items.findIndex((item, index) => item.value === value && !indexes.includes(index)),
    );
  }
  return indexes;
}

function zipIndexes(sourceIndexes: number[], targetIndexes: number[]): IndexPair[] {
  return sourceIndexes.map((sourceIndex, index) => [sourceIndex, targetIndexes[index] ?? -1]);
}

/** Creates the response that enters the key of `exercise`. A value without an item gets index -1. */
export function createKeyResponse(exercise: Exercise): ExerciseResponse {
  switch (exercise.format) {
    case 'singleChoice':
    case 'listenAndChoose':
      return findIndex(exercise.options, exercise.answer);
    case 'multipleChoice':
      return findDistinctIndexes(exercise.options, exercise.answer);
    case 'trueFalse':
    case 'tapImage':
      return exercise.answer;
    case 'numberInput':
      return String(exercise.answer).replace('.', ',');
    case 'clozeSelect':
      return exercise.gapOptions.map((options, index) =>
        findIndex(options, exercise.answer[index]),
      );
    case 'dragOrder':
      return findDistinctIndexes(exercise.items, exercise.answer);
    case 'matchPairs':
      return zipIndexes(
        findDistinctIndexes(
          exercise.leftItems,
          exercise.answer.map(([left]) => left),
        ),
        findDistinctIndexes(
          exercise.rightItems,
          exercise.answer.map(([, right]) => right),
        ),
      );
    case 'sorting':
      return zipIndexes(
        findDistinctIndexes(
          exercise.items,
          exercise.answer.map(([item]) => item),
        ),
        exercise.answer.map(([, category]) => findIndex(exercise.categories, category)),
      );
    case 'sequenceRhythm':
      return exercise.answer.map((value) => findIndex(exercise.pads, value));
  }
}
