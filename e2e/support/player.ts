import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { Exercise } from '../../domain/content/exercise';
import type { Pack } from '../../domain/content/pack';
import { pressControl } from './family';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content/dist');

export function readPack(packId: string): Pack {
  return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, packId, 'pack.json'), 'utf8'));
}

/** Reads the task or alternative route on screen from the built content. */
export async function readCurrentExercise(page: Page): Promise<Exercise> {
  const testId = await page.getByTestId(/^exercise-/).getAttribute('data-testid');
  const exerciseId = String(testId).replace('exercise-', '');
  const packId = `${exerciseId.split('-', 2).join('-')}-full`;
  const exercise = readPack(packId).exercises.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error(`Pack "${packId}" has no exercise "${exerciseId}"`);
  return exercise;
}

/** Lists, in order, the values of the cards whose test id is `<kind>-<value>`. */
export async function readCardValues(page: Page, kind = 'card'): Promise<string[]> {
  const testIds = await page
    .getByTestId(new RegExp(`^${kind}-`))
    .evaluateAll((cards) => cards.map((card) => String(card.dataset.testid)));
  return testIds.map((testId) => testId.replace(`${kind}-`, ''));
}

async function swapCardsIntoOrder(page: Page, expectedValues: string[]) {
  const cards = page.getByTestId(/^card-/);
  await expect(cards).toHaveCount(expectedValues.length);
  for (const [index, value] of expectedValues.entries()) {
    const currentIndex = (await readCardValues(page)).indexOf(value, index);
    if (currentIndex === index) continue;
    await cards.nth(index).click();
    await expect(cards.nth(index)).toBeChecked();
    await cards.nth(currentIndex).click();
    await expect(cards.nth(index)).toHaveAttribute('data-testid', `card-${value}`);
  }
}

async function connectPairs(page: Page, pairs: [string, string][]) {
  const testIds = pairs.flatMap(([left, right]) => [`left-${left}`, `right-${right}`]);
  for (const [index, testId] of testIds.entries()) {
    const earlierUseCount = testIds.slice(0, index).filter((id) => id === testId).length;
    await page.getByTestId(testId).nth(earlierUseCount).click();
  }
}

async function sortCards(page: Page, pairs: [string, string][]) {
  const categoryByItem = new Map(pairs);
  for (const index of pairs.keys()) {
    const [value = ''] = await readCardValues(page);
    await page.getByTestId(`basket-${categoryByItem.get(value)}`).click();
    await expect(page.getByTestId('sorted-card')).toHaveCount(index + 1);
  }
}

async function pressEach(page: Page, testIds: string[]) {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

/** Enters the key of `exercise` without submitting it. */
export async function enterKey(page: Page, exercise: Exercise) {
  switch (exercise.format) {
    case 'singleChoice':
    case 'listenAndChoose':
    case 'trueFalse':
    case 'multipleChoice':
      return pressEach(
        page,
        [exercise.answer].flat().map((value) => `option-${value}`),
      );
    case 'clozeSelect':
      return pressEach(
        page,
        exercise.answer.flatMap((value, index) => [`gap-${index}`, `option-${value}`]),
      );
    case 'tapImage':
      return pressEach(
        page,
        exercise.answer.map((regionId) => `region-${regionId}`),
      );
    case 'sequenceRhythm':
      return pressEach(
        page,
        exercise.answer.map((value) => `pad-${value}`),
      );
    case 'dragOrder':
      return swapCardsIntoOrder(page, exercise.answer);
    case 'matchPairs':
      return connectPairs(page, exercise.answer);
    case 'sorting':
      return sortCards(page, exercise.answer);
    case 'numberInput':
      for (const character of String(exercise.answer)) {
        await pressControl(page, character === '.' ? 'Komma' : character);
      }
  }
}

/** Answers the task or alternative route on screen correctly and waits for the solution path. */
export async function solveCurrentExercise(page: Page) {
  await enterKey(page, await readCurrentExercise(page));
  await pressControl(page, 'Fertig');
  await expect(page.getByTestId(/^solution-/)).toBeVisible();
}

/** Leaves the solution path for the next task or the summary. */
export async function leaveSolution(page: Page) {
  await pressControl(page, 'Weiter');
  await expect(page.getByTestId(/^solution-/)).toBeHidden();
}

/** Solves the remaining exercises of the open set and stops on its summary. */
export async function solveUntilSummary(page: Page) {
  while (!(await page.getByTestId('set-summary').isVisible())) {
    await solveCurrentExercise(page);
    await leaveSolution(page);
  }
}

/** Solves the remaining exercises of the open set and leaves its summary. */
export async function finishSet(page: Page) {
  await solveUntilSummary(page);
  await pressControl(page, 'Weiter');
}
