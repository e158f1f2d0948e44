import type { ExerciseFormat, ExerciseOf, Item } from '../content/exercise';
import type { IndexPair, ResponseByFormat } from './response';

type Evaluation = 'incomplete' | 'correct' | 'incorrect';

type Evaluators = {
  [Format in ExerciseFormat]: (
    exercise: ExerciseOf<Format>,
    response: ResponseByFormat[Format],
  ) => Evaluation;
};

function compareSequences(actual: unknown[], expected: unknown[]): Evaluation {
  return JSON.stringify(actual) === JSON.stringify(expected) ? 'correct' : 'incorrect';
}

function compareMultisets(actual: unknown[], expected: unknown[]): Evaluation {
  return compareSequences([...actual].sort(), [...expected].sort());
}

function getValues(items: Item[], indexes: number[]): (string | undefined)[] {
  return indexes.map((index) => items[index]?.value);
}

function evaluateChoice(
  exercise: ExerciseOf<'singleChoice' | 'listenAndChoose'>,
  optionIndex: number | null,
): Evaluation {
  if (optionIndex === null) return 'incomplete';
  return compareSequences(getValues(exercise.options, [optionIndex]), [exercise.answer]);
}

function evaluatePairs(
  sources: Item[],
  targets: Item[],
  pairs: IndexPair[],
  answer: [string, string][],
): Evaluation {
  if (pairs.length < sources.length) return 'incomplete';
  const valuePairs = pairs.map(([source, target]) => [
    sources[source]?.value,
    targets[target]?.value,
  ]);
  return compareMultisets(valuePairs, answer);
}

function sumCents(cents: number[], regionIds: string[]): number {
  return regionIds.reduce((sum, regionId) => sum + (cents[Number(regionId) - 1] ?? 0), 0);
}

const EVALUATORS: Evaluators = {
  singleChoice: evaluateChoice,
  listenAndChoose: evaluateChoice,
  multipleChoice: (exercise, optionIndexes) => {
    if (optionIndexes.length === 0) return 'incomplete';
    return compareMultisets(getValues(exercise.options, optionIndexes), exercise.answer);
  },
  trueFalse: (exercise, isTrue) => {
    if (isTrue === null) return 'incomplete';
    return compareSequences([isTrue], [exercise.answer]);
  },
  numberInput: (exercise, typedText) => {
    if (!/\d/.test(typedText)) return 'incomplete';
    return compareSequences([Number(typedText.replace(',', '.'))], [exercise.answer]);
  },
  clozeSelect: (exercise, optionIndexes) => {
    const values = exercise.gapOptions.map(
      (options, gapIndex) => options.find((_, index) => index === optionIndexes[gapIndex])?.value,
    );
    if (values.includes(undefined)) return 'incomplete';
    return compareSequences(values, exercise.answer);
  },
  dragOrder: (exercise, itemIndexes) =>
    compareSequences(getValues(exercise.items, itemIndexes), exercise.answer),
  matchPairs: (exercise, pairs) =>
    evaluatePairs(exercise.leftItems, exercise.rightItems, pairs, exercise.answer),
  sorting: (exercise, pairs) =>
    evaluatePairs(exercise.items, exercise.categories, pairs, exercise.answer),
  tapImage: ({ figure, answer }, regionIds) => {
    if (regionIds.length === 0) return 'incomplete';
    // Any choice of coins and notes with the expected total is correct.
    if (figure.type === 'money') {
      return compareSequences(
        [sumCents(figure.cents, regionIds)],
        [sumCents(figure.cents, answer)],
      );
    }
    return compareMultisets(regionIds, answer);
  },
  sequenceRhythm: (exercise, padIndexes) => {
    if (padIndexes.length < exercise.answer.length) return 'incomplete';
    return compareSequences(getValues(exercise.pads, padIndexes), exercise.answer);
  },
};

/** Compares by item value, so items that look the same are interchangeable. */
export function evaluateResponse<Format extends ExerciseFormat>(
  exercise: ExerciseOf<Format> & { format: Format },
  response: ResponseByFormat[Format],
): Evaluation {
  const evaluate: Evaluators[Format] = EVALUATORS[exercise.format];
  return evaluate(exercise, response);
}
