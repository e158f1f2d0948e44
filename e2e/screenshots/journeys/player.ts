import { expect } from '@playwright/test';

import { EXERCISE_FORMATS } from '@/domain/content/exercise';

import { readPack } from '../../support/player';

const STATES = ['help', 'altRoute', 'solution', 'explained'];

/** Changes the gallery's address without loading the page again. */
async function openExercise(page, { id }, state = 'task') {
  await page.evaluate((query) => {
    window.history.pushState(null, '', query);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, `?exercise=${id}&state=${state}&speakers`);
  await expect(page.getByTestId(/^(exercise|solution)-mathematics/)).toBeVisible();
}

export async function visitPlayerScreens(page, onScreen) {
  const tasks = readPack('mathematics-2-free').exercises.filter(({ isAltRoute }) => !isAltRoute);
  const illustratedTask = tasks.find(
    ({ format, figure }) => format === 'singleChoice' && figure?.type === 'numberLine',
  );
  await page.goto('/?gallery');
  for (const format of EXERCISE_FORMATS) {
    await openExercise(
      page,
      tasks.find((task) => task.format === format),
    );
    await onScreen(page, `format-${format}`);
  }
  for (const state of STATES) {
    await openExercise(page, illustratedTask, state);
    await onScreen(page, `player-${state}`);
  }
}
