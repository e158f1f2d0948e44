import type { Exercise, ExerciseFormat } from '../content/exercise';

export type IndexPair = [number, number];

/** What the child has entered so far. Indexes refer to the item lists of the shuffled exercise. */
export interface ResponseByFormat {
  singleChoice: number | null;
  listenAndChoose: number | null;
  multipleChoice: number[];
  trueFalse: boolean | null;
  /** The typed characters, with a decimal comma. */
  numberInput: string;
  /** The chosen option of each gap. */
  clozeSelect: (number | null)[];
  /** All item indexes in their current order. */
  dragOrder: number[];
  /** Left index and right index of each connection. */
  matchPairs: IndexPair[];
  /** Item index and category index of each sorted item. */
  sorting: IndexPair[];
  /** Region ids. */
  tapImage: string[];
  /** Pad indexes in the order of tapping. */
  sequenceRhythm: number[];
}

export type ExerciseResponse = ResponseByFormat[ExerciseFormat];

export function createInitialResponse(exercise: Exercise): ExerciseResponse {
  switch (exercise.format) {
    case 'singleChoice':
    case 'listenAndChoose':
    case 'trueFalse':
      return null;
    case 'numberInput':
      return '';
    case 'clozeSelect':
      return exercise.gapOptions.map(() => null);
    case 'dragOrder':
      return exercise.items.map((_, index) => index);
    case 'multipleChoice':
    case 'matchPairs':
    case 'sorting':
    case 'tapImage':
    case 'sequenceRhythm':
      return [];
  }
}

const ARRANGEMENT_FORMATS: ExerciseFormat[] = ['dragOrder', 'matchPairs', 'sorting'];

/** After a wrong answer an arrangement stays, while a selection or typed number clears. */
export function createRetryResponse(
  exercise: Exercise,
  response: ExerciseResponse,
): ExerciseResponse {
  return ARRANGEMENT_FORMATS.includes(exercise.format) ? response : createInitialResponse(exercise);
}
