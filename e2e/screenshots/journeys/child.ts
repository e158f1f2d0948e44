import { expect } from '@playwright/test';
import { chunk } from 'es-toolkit';
import { nanoid } from 'nanoid';

import { uploadAttempts } from '@/api/attemptsApi';
import { addDays } from '@/domain/dates';
import { OUTFIT_THRESHOLDS } from '@/domain/outfits';
import { SUBJECTS } from '@/domain/subjects';
import { common } from '@/locales/de/common';
import { createSetAttempts } from '@/test/factories';

import { API_URL } from '../../support/addresses';
import { createFamily, uploadSet } from '../../support/api';
import {
  getControl,
  openToday,
  openWorld,
  pressControl,
  setUpFirstProfile,
} from '../../support/family';
import { solveUntilSummary } from '../../support/player';
import {
  FREE_TOPICS,
  holdRequests,
  openFamilyDevice,
  openPracticedFamily,
  TODAY,
  visitScreen,
  waitForText,
} from './steps';

const STARS_PER_SET = 15;
const UPLOAD_BATCH_SIZE = 500;

async function visitTabs(page, onScreen, prefix) {
  await expect(page.getByTestId('plan-card').first()).toBeVisible();
  await onScreen(page, `${prefix}-today`);
  await pressControl(page, 'Sterne', 'tab');
  await onScreen(page, `${prefix}-stars`);
  await pressControl(page, 'Fächer', 'tab');
  await onScreen(page, `${prefix}-subjects`);
}

export async function visitChildScreens(page, onScreen) {
  await openPracticedFamily(page);
  await waitForText(page, 'Wer übt heute?');
  await onScreen(page, 'start-picker');
  await openToday(page);
  await visitTabs(page, onScreen, 'child');
  await openWorld(page, 'Zahlenberge');
  await onScreen(page, 'child-world');
  await visitScreen(page, onScreen, 'Mit Geld rechnen, Elternbereich', 'child-locked-topic');
}

export async function visitWorlds(page, onScreen) {
  await openPracticedFamily(page);
  await openToday(page, 'Mutiger Panda');
  await pressControl(page, 'Fächer', 'tab');
  for (const subject of SUBJECTS) {
    await visitScreen(page, onScreen, new RegExp(common.worlds[subject]), `world-${subject}`);
  }
}

export async function visitCalmScreens(page, onScreen) {
  await openPracticedFamily(page);
  await openToday(page, 'Neugierige Schildkröte');
  await visitTabs(page, onScreen, 'calm');
  await openWorld(page, 'Zahlenberge');
  await onScreen(page, 'calm-world');
  await pressControl(page, /^Zahlen bis/);
  await expect(page.getByTestId(/^exercise-/)).toBeVisible();
  await onScreen(page, 'calm-task');
  await solveUntilSummary(page);
  await expect(getControl(page, 'Weiter')).toBeEnabled();
  await onScreen(page, 'calm-summary');
}

export async function visitUnavailableTopic(page, onScreen) {
  await setUpFirstProfile(page);
  await page.reload();
  await openToday(page);
  const abortRequests = await holdRequests(page, /generated.*packs/);
  await pressControl(page, /^Neu, Zahlen bis 100/);
  await onScreen(page, 'player-loading');
  await abortRequests();
  await waitForText(page, 'lassen sich gerade nicht öffnen');
  await onScreen(page, 'player-error');
}

/** The child owns every outfit and has one review left in today's plan. */
export async function visitFinishedDay(page, onScreen) {
  const { parent, email, profileId } = await createFamily(API_URL);
  const [dueTopic, ...topics] = FREE_TOPICS;
  const roundCount = Math.ceil(OUTFIT_THRESHOLDS.crown / (topics.length * STARS_PER_SET));
  const attempts = Array(roundCount)
    .fill(topics)
    .flat()
    .flatMap(({ id: topicId }) =>
      createSetAttempts({ setId: nanoid(), profileId, topicId, localDate: TODAY }),
    )
    .map((attempt) => ({ ...attempt, id: nanoid() }));
  for (const batch of chunk(attempts, UPLOAD_BATCH_SIZE)) {
    await uploadAttempts(parent, { attempts: batch });
  }
  await uploadSet(parent, { profileId, topicId: dueTopic.id, localDate: addDays(TODAY, -3) });

  await openFamilyDevice(page, email);
  await openToday(page);
  await pressControl(page, /^Wiederholen/);
  await solveUntilSummary(page);
  await expect(getControl(page, 'Weiter')).toBeEnabled();
  await onScreen(page, 'player-summary');
  await pressControl(page, 'Weiter');
  await waitForText(page, 'Alles geschafft!');
  await onScreen(page, 'child-today-complete');
  await pressControl(page, 'Sterne', 'tab');
  await pressControl(page, 'Königin', 'radio');
  await onScreen(page, 'child-stars-complete');
}
