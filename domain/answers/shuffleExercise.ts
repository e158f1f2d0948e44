import type { Exercise } from '../content/exercise';
import { createRandom, type Random } from '../random';
import { evaluateResponse } from './evaluateResponse';
import type { IndexPair } from './response';

/** Bounds the search for exercises in which every order is a solution. */
const MAX_SHUFFLE_COUNT = 50;

function shuffleItemLists(exercise: Exercise, random: Random): Exercise {
  switch (exercise.format) {
    case 'singleChoice':
    case 'multipleChoice':
    case 'listenAndChoose':
      return { ...exercise, options: random.shuffleItems(exercise.options) };
    case 'clozeSelect':
      return {
        ...exercise,
        gapOptions: exercise.gapOptions.map((options) => random.shuffleItems(options)),
      };
    case 'dragOrder':
    case 'sorting':
      return { ...exercise, items: random.shuffleItems(exercise.items) };
    case 'matchPairs':
      return { ...exercise, rightItems: random.shuffleItems(exercise.rightItems) };
    case 'sequenceRhythm':
      // Pads keep their order, like the bars of an instrument, unless it spells the answer.
      return isInKeyOrder(exercise)
        ? { ...exercise, pads: random.shuffleItems(exercise.pads) }
        : exercise;
    case 'trueFalse':
    case 'numberInput':
    case 'tapImage':
      return exercise;
  }
}

function isInKeyOrder(exercise: Exercise): boolean {
  switch (exercise.format) {
    case 'dragOrder':
    case 'sequenceRhythm':
      return (
        evaluateResponse(
          exercise,
          exercise.answer.map((_, index) => index),
        ) === 'correct'
      );
    case 'matchPairs': {
      const adjacentPairs = exercise.leftItems.map((_, index): IndexPair => [index, index]);
      return evaluateResponse(exercise, adjacentPairs) === 'correct';
    }
    default:
      return false;
  }
}

/** Puts the items in display order. The same `seed` gives the same order, which is never the key. */
export function shuffleExercise(exercise: Exercise, seed: string): Exercise {
  const random = createRandom(seed);
  let shuffled = shuffleItemLists(exercise, random);
  for (let count = 1; count < MAX_SHUFFLE_COUNT && isInKeyOrder(shuffled); count += 1) {
    shuffled = shuffleItemLists(exercise, random);
  }
  return shuffled;
}
