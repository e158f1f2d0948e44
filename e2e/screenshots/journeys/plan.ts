import { expect } from '@playwright/test';

import { createAssignment } from '@/api/assignmentsApi';
import { addDays } from '@/domain/dates';

import { API_URL } from '../../support/addresses';
import { createClassWithMember, createFamily, uploadSet } from '../../support/api';
import {
  getControl,
  openToday,
  openWorld,
  pressControl,
  setUpFirstProfile,
} from '../../support/family';
import { finishSet, leaveSolution, solveCurrentExercise } from '../../support/player';
import {
  FREE_TOPICS,
  openFamilyDevice,
  setDevSwitches,
  TODAY,
  visitScreen,
  waitForText,
} from './steps';

export async function visitReadAloudScreens(page, onScreen) {
  await setUpFirstProfile(page, { grade: 1, readAloud: true });
  await page.reload();
  await openToday(page);
  await onScreen(page, 'child-today-read-aloud');
  await visitScreen(page, onScreen, /^Soll ich dir/, 'child-download-needed');
  await pressControl(page, 'Sterne', 'tab');
  await onScreen(page, 'child-stars-empty');
  await openWorld(page, 'Hello-Hafen');
  await onScreen(page, 'child-world-read-aloud');
}

/** The plan holds homework that is not on the device, a review and a foundation. */
export async function visitStartedDay(page, onScreen) {
  const { parent, teacher, email, profileId, schoolClass } = await createClassWithMember(API_URL);
  await uploadSet(parent, {
    profileId,
    topicId: 'mathematics-2-zahlen-bis-100',
    localDate: addDays(TODAY, -1),
  });
  await createAssignment(teacher, {
    classId: schoolClass.id,
    topicId: 'mathematics-2-mit-geld-rechnen',
    difficulty: 1,
    dueDate: addDays(TODAY, 2),
  });
  await page.route(`${API_URL}/topics/**`, (route) => route.abort());
  await openFamilyDevice(page, email);
  await setDevSwitches(page, { adMode: 'available' });
  await openToday(page);
  await waitForText(page, 'Grundlage');
  await onScreen(page, 'child-today-all-sources');

  await page.context().setOffline(true);
  await pressControl(page, /^Aus deiner Klasse/);
  await waitForText(page, 'Diese Aufgaben muss ich erst holen');
  await onScreen(page, 'child-homework-offline');
  await pressControl(page, 'Zurück');
  await page.context().setOffline(false);

  await pressControl(page, /^Wiederholen/);
  await finishSet(page);
  await expect(getControl(page, 'Werbung', 'heading')).toBeVisible();
  await onScreen(page, 'child-ad-break');
  await pressControl(page, 'Schließen');

  await pressControl(page, /^Grundlage, Plus bis 100/);
  await solveCurrentExercise(page);
  await leaveSolution(page);
  await solveCurrentExercise(page);
  await pressControl(page, 'Übung schließen');
  await onScreen(page, 'child-today-started');
  await openWorld(page, 'Zahlenberge');
  await onScreen(page, 'child-world-started');
}

/** Every free topic is mastered and was reviewed yesterday. */
export async function visitEmptyPlan(page, onScreen) {
  const { parent, email, profileId } = await createFamily(API_URL);
  for (const { id: topicId } of FREE_TOPICS) {
    await uploadSet(parent, { profileId, topicId, localDate: addDays(TODAY, -2) });
    await uploadSet(parent, { profileId, topicId, localDate: addDays(TODAY, -1), isReview: true });
  }
  await openFamilyDevice(page, email);
  await openToday(page);
  await waitForText(page, 'Ullas Vorschlag');
  await onScreen(page, 'child-today-empty');
}
