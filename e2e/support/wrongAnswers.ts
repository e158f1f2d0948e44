import { expect, type Page } from '@playwright/test';

import type { Exercise, Item } from '../../domain/content/exercise';
import { listFigureRegions } from '../../domain/figures/regions';
import { getControl } from './family';
import { enterKey, readCardValues, readCurrentExercise } from './player';

function findOtherValue(items: Item[], correctValues: (string | undefined)[]) {
  return items.find(({ value }) => !correctValues.includes(value))?.value;
}

/** Arrangements never start solved, so their order on screen is a wrong answer. */
async function createWrongAnswer(page: Page, exercise: Exercise) {
  switch (exercise.format) {
    case 'singleChoice':
    case 'listenAndChoose':
    case 'multipleChoice':
      return findOtherValue(exercise.options, [exercise.answer].flat());
    case 'trueFalse':
      return !exercise.answer;
    case 'numberInput':
      return Math.floor(exercise.answer) + 1;
    case 'clozeSelect':
      return exercise.gapOptions.map((options, index) =>
        findOtherValue(options, [exercise.answer[index]]),
      );
    case 'sequenceRhythm':
      return exercise.answer.map((value) => findOtherValue(exercise.pads, [value]));
    case 'tapImage':
      return listFigureRegions(exercise.figure).map(({ id }) => id);
    case 'dragOrder':
      await expect(page.getByTestId(/^card-/)).toHaveCount(exercise.items.length);
      return readCardValues(page);
    case 'matchPairs': {
      const rightValues = await readCardValues(page, 'right');
      return exercise.leftItems.map(({ value }, index) => [value, rightValues[index]]);
    }
    case 'sorting': {
      const isSorted = (await readCardValues(page)).length === 0;
      return isSorted
        ? []
        : exercise.items.map(({ value }) => [value, exercise.categories[0]?.value]);
    }
  }
}

export async function submitWrongAnswer(page: Page) {
  const exercise = await readCurrentExercise(page);
  await enterKey(page, {
    ...exercise,
    answer: await createWrongAnswer(page, exercise),
  } as Exercise);
  await getControl(page, 'Fertig').click();
}
