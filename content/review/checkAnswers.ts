import { evaluateResponse } from '@/domain/answers/evaluateResponse';
import type { ExerciseResponse, IndexPair } from '@/domain/answers/response';
import type { Exercise } from '@/domain/content/exercise';
import { listFigureRegions } from '@/domain/figures/regions';

import { type ReviewItem, selectReviewSample } from './reviewItems';

export const OPTION_LETTERS = 'abcdefgh';

export const ANSWER_INSTRUCTIONS = `# Answer with one line per task: <code> <answer>. Text after " #" is a comment.
# singleChoice, listenAndChoose: b | multipleChoice: ac | trueFalse: t or f | numberInput: 2,5 | tapImage: 2 5
# clozeSelect: a letter per gap | matchPairs, sorting: a letter per numbered item | dragOrder, sequenceRhythm: letters in order`;

const BOOLEANS: Record<string, boolean> = { t: true, true: true, f: false, false: false };

export interface AnswerCheck {
  disagreements: { item: ReviewItem; answer: string }[];
  unknownCodes: string[];
  unansweredCodes: string[];
  sampleSize: number;
}

function parseResponse(exercise: Exercise, answer: string): ExerciseResponse {
  const indexes = (answer.match(/[a-z]/g) ?? []).map((letter) => OPTION_LETTERS.indexOf(letter));
  switch (exercise.format) {
    case 'singleChoice':
    case 'listenAndChoose':
      return indexes.length === 1 ? (indexes[0] ?? null) : null;
    case 'trueFalse':
      return BOOLEANS[answer] ?? null;
    case 'numberInput':
      return answer.replaceAll(' ', '');
    case 'matchPairs':
    case 'sorting':
      return indexes.map((targetIndex, sourceIndex): IndexPair => [sourceIndex, targetIndex]);
    case 'tapImage':
      return (answer.match(/\d+/g) ?? []).map(
        (position) => listFigureRegions(exercise.figure)[Number(position) - 1]?.id ?? '',
      );
    default:
      return indexes;
  }
}

/** Returns the answers by code. A later line replaces an earlier one. */
function parseAnswers(answersText: string): Map<string, string> {
  const lines = answersText.split('\n').map((line) =>
    line
      .replace(/(^|\s)#.*/, '')
      .trim()
      .toLowerCase(),
  );
  return new Map(
    lines.filter(Boolean).map((line) => {
      const [code = '', ...words] = line.split(/[\s:]+/);
      return [code, words.join(' ')];
    }),
  );
}

export function checkAnswers(items: ReviewItem[], answersText: string): AnswerCheck {
  const answers = parseAnswers(answersText);
  const knownCodes = new Set(items.map(({ code }) => code));
  const sampleCodes = selectReviewSample(items).map(({ code }) => code);
  return {
    disagreements: items.flatMap((item) => {
      const answer = answers.get(item.code);
      if (answer === undefined) return [];
      return evaluateResponse(item.exercise, parseResponse(item.exercise, answer)) === 'correct'
        ? []
        : { item, answer };
    }),
    unknownCodes: [...answers.keys()].filter((code) => !knownCodes.has(code)),
    unansweredCodes: sampleCodes.filter((code) => !answers.has(code)),
    sampleSize: sampleCodes.length,
  };
}
