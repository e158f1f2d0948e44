import { compact } from 'es-toolkit';

import type { Exercise, Item } from '@/domain/content/exercise';
import { listFigureRegions } from '@/domain/figures/regions';

import type { AudioClips } from '../build/AudioClips';
import { OPTION_LETTERS } from './checkAnswers';
import { describeFigure, describePicture } from './describeFigure';

function describeSound(audioFile: string, { speech, tones }: AudioClips): string {
  const spokenText = speech
    .get(audioFile)
    ?.map((segment) => ('text' in segment ? segment.text : '…'))
    .join(' ');
  const phrases = tones
    .get(audioFile)
    ?.map(({ instrument, notes, tempo }) =>
      compact([instrument, tempo && `${tempo}bpm`, notes]).join(' '),
    );
  return `{hear ${spokenText ?? phrases?.join(', then ')}}`;
}

/** Leaves out the label of a figure or sound card, which the child does not see. */
function describeItem(
  { value, text, picture, figure, listenAudioFile }: Item,
  clips: AudioClips,
): string {
  return compact([
    (text ?? picture) && describePicture({ label: value, text, picture }),
    figure && describeFigure(figure),
    listenAudioFile && describeSound(listenAudioFile, clips),
  ]).join(' ');
}

function describeAnswerArea(exercise: Exercise, clips: AudioClips): string[] {
  const listLettered = (items: Item[]): string =>
    items.map((item, index) => `${OPTION_LETTERS[index]}) ${describeItem(item, clips)}`).join('  ');
  const listNumbered = (items: Item[]): string =>
    items.map((item, index) => `${index + 1}) ${describeItem(item, clips)}`).join('  ');
  switch (exercise.format) {
    case 'singleChoice':
    case 'multipleChoice':
    case 'listenAndChoose':
      return [listLettered(exercise.options)];
    case 'trueFalse':
      return [];
    case 'numberInput':
      return [exercise.equation];
    case 'clozeSelect':
      return [exercise.text, ...exercise.gapOptions.map(listLettered)];
    case 'dragOrder':
      return [listLettered(exercise.items)];
    case 'matchPairs':
      return [listNumbered(exercise.leftItems), listLettered(exercise.rightItems)];
    case 'sorting':
      return [listNumbered(exercise.items), listLettered(exercise.categories)];
    case 'tapImage':
      return [
        listFigureRegions(exercise.figure)
          .map(({ value }, index) => `${index + 1}) ${value}`)
          .join('  '),
      ];
    case 'sequenceRhythm':
      return [`${exercise.answer.length} taps: ${listLettered(exercise.pads)}`];
  }
}

/** Returns the lines that describe what the child sees and hears, without key, help or solution. */
export function describeQuestion(exercise: Exercise, clips: AudioClips): string[] {
  const { format, difficulty, isAltRoute, prompt, figure, listenAudioFile } = exercise;
  return compact([
    `${format} ${isAltRoute ? 'alt' : `d${difficulty}`}: ${prompt}`,
    figure && describeFigure(figure),
    listenAudioFile && describeSound(listenAudioFile, clips),
    ...describeAnswerArea(exercise, clips),
  ]);
}

export function describeSolution({
  answer,
  helpSteps,
  helpFigures,
  solutionPath,
  solutionFigure,
}: Exercise): string[] {
  const helpLines = helpSteps.map((step, index) => {
    const figure = helpFigures?.[index];
    return compact(['help:', step, figure && describeFigure(figure)]).join(' ');
  });
  return compact([
    `key: ${JSON.stringify(answer)}`,
    ...helpLines,
    `solution: ${solutionPath.join(' | ')}`,
    solutionFigure && describeFigure(solutionFigure),
  ]);
}
