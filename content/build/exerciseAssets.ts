import { type Exercise, type Item, listItems } from '@/domain/content/exercise';
import type { Figure } from '@/domain/figures/figure';
import { SET_SIZE } from '@/domain/progress/attempt';
import { listPlayableExercises } from '@/domain/sets/selectExercises';
import { DIFFICULTIES } from '@/domain/subjects';

import type { CompiledTopic } from './compileTopic';
import { getPlainText } from './text';

interface PictureUse {
  pictureId: string;
  /** The words that the picture stands for. */
  label: string;
}

export function isItemIllustrated({ picture, figure }: Item): boolean {
  return picture !== undefined || figure !== undefined;
}

export function listFigures(exercise: Exercise): Figure[] {
  const itemFigures = listItems(exercise).map(({ figure }) => figure);
  const figures = [
    exercise.figure,
    ...itemFigures,
    ...(exercise.helpFigures ?? []),
    exercise.solutionFigure,
  ];
  return figures.flatMap((figure) => figure ?? []);
}

function createUses(pictureId: string | undefined, label: string): PictureUse[] {
  return pictureId ? [{ pictureId, label }] : [];
}

function listFigurePictureUses(figure: Figure): PictureUse[] {
  switch (figure.type) {
    case 'picture':
    case 'diagram':
      return createUses(figure.picture, figure.label);
    case 'scene':
      return figure.rows
        .flat()
        .flatMap((cell) => (cell ? createUses(cell.picture, cell.label) : []));
    case 'pictureGroups':
      return figure.groups.flatMap(({ picture }) => createUses(picture, figure.label));
    case 'barChart':
      return figure.bars.flatMap(({ picture, label }) => createUses(picture, label));
    case 'tallyChart':
      return figure.rows.flatMap(({ picture, label }) => createUses(picture, label));
    case 'text':
      return createUses(figure.picture, getPlainText(figure.title ?? figure.text));
    case 'wordCards':
      return createUses(figure.picture, figure.words.join(' '));
    case 'syllableArcs':
      return createUses(figure.picture, figure.syllables.join(''));
    default:
      return [];
  }
}

export function listPictureUses(exercise: Exercise): PictureUse[] {
  return [
    ...listItems(exercise).flatMap(({ picture, value }) => createUses(picture, value)),
    ...listFigures(exercise).flatMap(listFigurePictureUses),
  ];
}

export function listTopicPictureUses({ topic, tasks }: CompiledTopic): PictureUse[] {
  return [
    ...createUses(topic.picture, topic.title),
    ...tasks.flatMap(({ exercise }) => listPictureUses(exercise)),
  ];
}

/** True when each difficulty fills a set with the bundled tones alone. */
export function isPlayableWithoutSpeech({ tasks, clips }: CompiledTopic): boolean {
  const exercises = tasks.map(({ exercise }) => exercise);
  return DIFFICULTIES.every(
    (difficulty) =>
      listPlayableExercises(exercises, difficulty, (audioFile) => clips.tones.has(audioFile))
        .length >= SET_SIZE,
  );
}
