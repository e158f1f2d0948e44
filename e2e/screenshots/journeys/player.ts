import { expect } from '@playwright/test';

import { EXERCISE_FORMATS } from '@/domain/content/exercise';

import { readPack } from '../../support/player';

const STATES = ['help', 'altRoute', 'solution', 'explained'];

/** Changes the gallery's address without loading the page again. */
async function openExercise(page, { id, altRouteExerciseId }, state) {
  await page.evaluate(
    (parameters) => {
      const url = new URL(window.location.href);
      for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
      window.history.pushState(null, '', url);
      window.dispatchEvent(new PopStateEvent('popstate'));
    },
    { exercise: id, state },
  );
  const task = page.getByTestId(`exercise-${state === 'altRoute' ? altRouteExerciseId : id}`);
  await expect(task.or(page.getByTestId(`solution-${id}`))).toBeVisible();
}

async function visitFormatsAndStates(page, onScreen, namePrefix) {
  const tasks = readPack('mathematics-2-free').exercises.filter(({ isAltRoute }) => !isAltRoute);
  const illustratedTask = tasks.find(
    ({ format, figure }) => format === 'singleChoice' && figure?.type === 'numberLine',
  );
  for (const format of EXERCISE_FORMATS) {
    const task = tasks.find((candidate) => candidate.format === format);
    await openExercise(page, task, 'task');
    await onScreen(page, `${namePrefix}format-${format}`);
  }
  for (const state of STATES) {
    await openExercise(page, illustratedTask, state);
    await onScreen(page, `${namePrefix}player-${state}`);
  }
}

export async function visitPlayerScreens(page, onScreen) {
  await page.goto('/?gallery&speakers');
  await visitFormatsAndStates(page, onScreen, '');
}

export async function visitCalmPlayerScreens(page, onScreen) {
  await page.goto('/?gallery&speakers&calm');
  await visitFormatsAndStates(page, onScreen, 'calm-');
}
