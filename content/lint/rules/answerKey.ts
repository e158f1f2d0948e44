import { createKeyResponse } from '@/domain/answers/createKeyResponse';
import { evaluateResponse } from '@/domain/answers/evaluateResponse';
import type { ExerciseResponse } from '@/domain/answers/response';
import type { Exercise } from '@/domain/content/exercise';

import { listChoices } from '../choices';
import { defineTaskRule } from '../rule';

const MAX_DECIMAL_PLACES = 3;

/** Creates the key response with the option at `optionIndex` in place of one key. */
function createDistractorResponse(
  exercise: Exercise,
  choiceIndex: number,
  optionIndex: number,
): ExerciseResponse {
  switch (exercise.format) {
    case 'clozeSelect':
      return exercise.answer.map((_, gapIndex) => (gapIndex === choiceIndex ? optionIndex : 0));
    case 'multipleChoice':
      return exercise.answer.map((_, keyIndex) => (keyIndex === 0 ? optionIndex : keyIndex));
    default:
      return optionIndex;
  }
}

export const answerKey = defineTaskRule('answer-key', ({ exercise }) => {
  const isAccepted = (response: ExerciseResponse): boolean =>
    evaluateResponse(exercise, response) === 'correct';
  if (!isAccepted(createKeyResponse(exercise))) {
    return [
      `The app does not accept the key ${JSON.stringify(exercise.answer)}. Use the values of the task's items.`,
    ];
  }
  if (
    exercise.format === 'numberInput' &&
    Number(exercise.answer.toFixed(MAX_DECIMAL_PLACES)) !== exercise.answer
  ) {
    return [
      `A child cannot type the key ${exercise.answer}. Round it to at most ${MAX_DECIMAL_PLACES} decimal places.`,
    ];
  }
  return listChoices(exercise).flatMap(({ keys, distractors }, choiceIndex) =>
    distractors
      .filter((_, index) =>
        isAccepted(createDistractorResponse(exercise, choiceIndex, keys.length + index)),
      )
      .map(({ value }) => `The app accepts the distractor "${value}". Replace it.`),
  );
});
