import { expect } from '@playwright/test';

import { solveAdultQuestion } from '../../test/solveAdultQuestion';

/** Screens below the top one stay mounted, so only visible controls count. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

export async function pressControl(page, name, role = 'button') {
  await getControl(page, name, role).click();
}

export async function answerAdultCheck(page, answer) {
  for (const digit of String(answer)) await pressControl(page, digit);
  await pressControl(page, 'Bestätigen');
}

export async function passAdultCheck(page) {
  const question = await page.getByTestId('adult-question').textContent();
  await answerAdultCheck(page, solveAdultQuestion(question));
}

/** Opens a fresh install and ends on the empty profile picker. */
export async function startAsFamily(page) {
  await page.goto('/');
  await pressControl(page, /^Familie/);
}

/** Starts on the profile picker. */
export async function openParentArea(page) {
  await pressControl(page, 'Elternbereich');
  const question = page.getByTestId('adult-question');
  await expect(question.or(getControl(page, 'Elternbereich', 'heading'))).toBeVisible();
  if (await question.isVisible()) await passAdultCheck(page);
}

/** Fills in the open profile editor, saves it and declines the download offer. */
export async function saveProfile(page, { grade = 2, calmMode = false, readAloud = false } = {}) {
  await pressControl(page, `Klasse ${grade}`, 'radio');
  await getControl(page, /^Ruhemodus/, 'switch').setChecked(calmMode);
  await getControl(page, /^Vorlesen/, 'switch').setChecked(readAloud);
  await pressControl(page, 'Speichern');
  if (readAloud) await pressControl(page, 'Später');
}

/** Replaces the random suggestion of the open profile editor with "Flinker Fuchs". */
async function chooseTestPseudonym(page) {
  await pressControl(page, / Fuchs$/, 'radio');
  const foxOption = getControl(page, / Fuchs$/, 'radio');
  while ((await foxOption.getAttribute('aria-label')) !== 'Flinker Fuchs') {
    await pressControl(page, 'Anderer Name');
  }
}

/** Opens a fresh install, adds "Flinker Fuchs" and ends on the profile picker. */
export async function setUpFirstProfile(page, settings = {}) {
  await startAsFamily(page);
  await pressControl(page, 'Im Elternbereich einrichten');
  await passAdultCheck(page);
  await chooseTestPseudonym(page);
  await saveProfile(page, settings);
}

/** Starts on the profile picker. */
export async function openToday(page, name = 'Flinker Fuchs') {
  await pressControl(page, new RegExp(`^${name}, Klasse`));
  await expect(getControl(page, 'Heute', 'tab')).toBeVisible();
}

/** Starts on any child tab. */
export async function openWorld(page, worldName) {
  await pressControl(page, 'Fächer', 'tab');
  await pressControl(page, new RegExp(worldName));
}
