import { expect } from '@playwright/test';
import { nanoid } from 'nanoid';

import { createAssignment } from '@/api/assignmentsApi';
import { saveProfile } from '@/api/familyApi';
import { addDays, formatLocalDate } from '@/domain/dates';
import { SUBJECTS } from '@/domain/subjects';
import { createProfileSettings } from '@/test/factories';

import { API_URL } from '../../support/addresses';
import { createClassWithMember, uploadSet } from '../../support/api';
import { createStorageState } from '../../support/devSwitches';
import { pressControl, startAsFamily } from '../../support/family';
import { signInAsFamily } from '../../support/familyAccount';
import { readPack } from '../../support/player';

export const TODAY = formatLocalDate(new Date());

/** The free topics of grade 2. */
export const FREE_TOPICS = SUBJECTS.flatMap((subject) => readPack(`${subject}-2-free`).topics);
export const SIBLINGS = [
  { pseudonym: 'brave-panda', avatarId: 'panda', grade: 4 },
  { pseudonym: 'curious-turtle', avatarId: 'turtle', grade: 3, calmMode: true },
];
const PRACTICED_SETS = [
  { packId: 'mathematics-2-free', daysAgo: 4 },
  { packId: 'mathematics-2-free', daysAgo: 1 },
  { packId: 'german-2-free', daysAgo: 3, helpStepsUsed: 1, correctCount: 4 },
  { packId: 'generalStudies-2-free', daysAgo: 3, correctCount: 4 },
  { packId: 'religionEthics-2-free', daysAgo: 0 },
];

export async function waitForText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function waitForToastEnd(page, text) {
  const toast = page.getByRole('status').filter({ hasText: text });
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
}

/** Keeps the adult check from expiring while the variants are captured. */
export async function freezeClock(page) {
  await page.clock.setFixedTime(new Date());
}

/** Replaces the switches of the fake services and restarts the app. */
export async function setDevSwitches(page, switches) {
  const [origin] = createStorageState({ isPanelHidden: true, ...switches }).origins;
  await page.evaluate(
    ([{ name, value }]) => localStorage.setItem(name, value),
    origin.localStorage,
  );
  await page.reload();
}

/** Leaves requests to `url` unanswered. Resolves to a function that makes them fail from then on. */
export async function holdRequests(page, url) {
  const pendingRoutes = [];
  await page.route(url, (route) => pendingRoutes.push(route));
  return async () => {
    await page.route(url, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}

/** Presses `controlName`, reports the screen that opens as `name`, and goes back. */
export async function visitScreen(page, onScreen, controlName, name) {
  await pressControl(page, controlName);
  await onScreen(page, name);
  await pressControl(page, 'Zurück');
}

/** Presses `controlName`, reports the dialog that opens as `name`, and closes it. */
export async function visitDialog(page, onScreen, controlName, name) {
  await pressControl(page, controlName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await onScreen(page, name);
  await page.getByRole('dialog').getByRole('button').last().click();
}

/** Ends on the profile picker. */
export async function openFamilyDevice(page, email) {
  await startAsFamily(page);
  await signInAsFamily(page, email);
  await page.reload();
}

export async function addSibling(parent, settings) {
  await saveProfile(parent, nanoid(), {
    ...createProfileSettings(settings),
    outfitId: 'scarf',
    createdAt: new Date().toISOString(),
  });
}

/** Signs in a family of three, whose "Flinker Fuchs" has a class, homework and some practice. */
export async function openPracticedFamily(page) {
  const family = await createClassWithMember(API_URL);
  const { parent, teacher, profileId, schoolClass } = family;
  for (const sibling of SIBLINGS) await addSibling(parent, sibling);
  for (const { packId, daysAgo, ...result } of PRACTICED_SETS) {
    const topicId = readPack(packId).topics[0].id;
    await uploadSet(parent, { profileId, topicId, localDate: addDays(TODAY, -daysAgo), ...result });
  }
  await createAssignment(teacher, {
    classId: schoolClass.id,
    topicId: 'mathematics-2-plus-bis-100',
    difficulty: 1,
    dueDate: addDays(TODAY, 2),
  });
  await openFamilyDevice(page, family.email);
  return family;
}
