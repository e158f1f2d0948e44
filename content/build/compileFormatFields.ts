import { uniq } from 'es-toolkit';

import type { Exercise, ExerciseFormat, ExerciseOf, Item } from '@/domain/content/exercise';
import { GAP_MARKER } from '@/domain/content/markup';
import type { Figure } from '@/domain/figures/figure';
import { listFigureRegions } from '@/domain/figures/regions';

import type { ItemSource, TaskSource } from '../source/exerciseSource';
import { type CompileContext, compileItem, getItemValue } from './compileItem';
import { compileMarkup, getPlainText } from './text';

type CommonField = Exclude<keyof Exercise, 'format' | 'answer'>;
type FormatFields = {
  [Format in ExerciseFormat]: Omit<ExerciseOf<Format>, CommonField>;
}[ExerciseFormat];

/** A pentatonic scale sounds consonant in every order. */
const PAD_PITCHES = ['C5', 'D5', 'E5', 'G5', 'A5', 'C6'];

function findRegionIds(figure: Figure | undefined, answer: string | number): string[] {
  const regions = figure ? listFigureRegions(figure) : [];
  const answerValues = [String(answer), getItemValue(answer)];
  const matches = regions.filter(
    ({ id, value }) => answer === `#${id}` || answerValues.includes(getPlainText(value)),
  );
  if (matches.length > 0) return matches.map(({ id }) => id);
  const values = uniq(regions.map(({ value }) => value)).join(', ');
  throw new Error(
    `The figure has no tap region "${answer}". ${values ? `Use one of: ${values}.` : 'Use a figure with regions.'}`,
  );
}

/** Compiles the items and the key of `task`, whose compiled figure is `figure`. */
export function compileFormatFields(
  task: TaskSource,
  figure: Figure | undefined,
  context: CompileContext,
): FormatFields {
  const compileItems = (sources: ItemSource[]): Item[] =>
    sources.map((source) => compileItem(source, task.isReadingTask ?? false, context));
  const { format } = task;

  switch (format) {
    case 'singleChoice':
    case 'listenAndChoose':
      return {
        format,
        options: compileItems([task.correct, ...task.wrong]),
        answer: getItemValue(task.correct),
      };
    case 'multipleChoice':
      return {
        format,
        options: compileItems([...task.correct, ...task.wrong]),
        answer: task.correct.map(getItemValue),
      };
    case 'trueFalse':
      return { format, answer: task.answer };
    case 'numberInput':
      return {
        format,
        equation: compileMarkup(task.equation ?? GAP_MARKER),
        hasDecimalKey: task.hasDecimalKey === true || !Number.isInteger(task.answer),
        answer: task.answer,
      };
    case 'clozeSelect':
      return {
        format,
        text: compileMarkup(task.text),
        gapOptions: task.gaps.map(compileItems),
        answer: task.gaps.flatMap((options) => options.slice(0, 1)).map(getItemValue),
      };
    case 'dragOrder':
      return { format, items: compileItems(task.order), answer: task.order.map(getItemValue) };
    case 'matchPairs':
      return {
        format,
        leftItems: compileItems(task.pairs.map(([left]) => left)),
        rightItems: compileItems(task.pairs.map(([, right]) => right)),
        answer: task.pairs.map(([left, right]) => [getItemValue(left), getItemValue(right)]),
      };
    case 'sorting':
      return {
        format,
        items: compileItems(task.groups.flatMap(({ items }) => items)),
        categories: compileItems(task.groups.map(({ category }) => category)),
        answer: task.groups.flatMap(({ category, items }) =>
          items.map((item): [string, string] => [getItemValue(item), getItemValue(category)]),
        ),
      };
    case 'tapImage':
      return {
        format,
        answer: uniq(task.answer.flatMap((answer) => findRegionIds(figure, answer))),
      };
    case 'sequenceRhythm':
      return {
        format,
        pads: compileItems(task.pads).map((pad, index) => ({
          ...pad,
          listenAudioFile:
            pad.listenAudioFile ??
            context.clips.addSound({
              instrument: 'glockenspiel',
              notes: `${PAD_PITCHES[index]}/8`,
            }),
        })),
        answer: task.answer.map(getItemValue),
      };
  }
}
