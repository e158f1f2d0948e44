import { escapeRegExp } from 'es-toolkit';

import type { Exercise } from '@/domain/content/exercise';
import { listFigureRegions } from '@/domain/figures/regions';

import { formatNumber, getPlainText } from '../../build/text';
import { listChoices } from '../choices';
import { defineTaskRule } from '../rule';

interface Answer {
  keys: string[];
  distractors: string[];
}

/** Letters and function words occur in any sentence without giving anything away. */
const COMMON_WORD_PATTERN =
  /^(\D{1,3}|eine[mnrs]?|nicht|sind|wird|dann|wenn|oder|aber|nach|mehr|viele|wann|hast|kann|wort|satz|zahl)$/i;

function listAnswers(exercise: Exercise): Answer[] {
  if (exercise.format === 'numberInput')
    return [{ keys: [formatNumber(exercise.answer)], distractors: [] }];
  if (exercise.format === 'tapImage') {
    const regions = listFigureRegions(exercise.figure);
    const listValues = (isKey: boolean): string[] =>
      regions
        .filter(({ id }) => exercise.answer.includes(id) === isKey)
        .map(({ value }) => getPlainText(value));
    return [{ keys: listValues(true), distractors: listValues(false) }];
  }
  return listChoices(exercise).map(({ keys, distractors }) => ({
    keys: keys.map(({ value }) => value),
    distractors: distractors.map(({ value }) => value),
  }));
}

/** Puts a space around each word and symbol, so that `includes` matches whole words only. */
function separateWords(text: string): string {
  return ` ${
    text
      .toLowerCase()
      .match(/[\p{L}\d]+|[^\s.!?]/gu)
      ?.join(' ') ?? text
  } `;
}

function containsValue(text: string, value: string): boolean {
  return separateWords(text).includes(separateWords(value));
}

/** A number counts only as a result, since the same number may be an operand of a step. */
function statesValue(text: string, value: string): boolean {
  if (!containsValue(text, value)) return false;
  if (!/^\d/.test(value)) return !COMMON_WORD_PATTERN.test(value);
  return new RegExp(`(=|ist|sind|ergibt|lautet|heißt) ${escapeRegExp(value)}([.!]( |$)|$)`).test(
    text,
  );
}

export const helpRevealsAnswer = defineTaskRule('help-reveals-answer', ({ exercise }) => {
  const question = getPlainText(
    [
      exercise.prompt,
      'text' in exercise ? exercise.text : '',
      'equation' in exercise ? exercise.equation : '',
    ].join(' '),
  );
  const answers = listAnswers(exercise).filter(
    ({ keys }) => !keys.some((key) => containsValue(question, key)),
  );
  return exercise.helpSteps.map(getPlainText).flatMap((step, index) =>
    answers
      // A step that also names a distractor contrasts the options.
      .filter(
        ({ keys, distractors }) =>
          keys.every((key) => statesValue(step, key)) &&
          !distractors.some((value) => containsValue(step, value)),
      )
      .map(({ keys }) => ({
        path: ['help', index],
        message: `"${step}" states the answer "${keys.join(', ')}". Lead to it without naming it.`,
      })),
  );
});
