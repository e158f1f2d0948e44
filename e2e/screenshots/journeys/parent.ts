import { addDays } from '@/domain/dates';

import { API_URL } from '../../support/addresses';
import { createFamily, uploadSet } from '../../support/api';
import { fillField } from '../../support/auth';
import { openParentArea, pressControl } from '../../support/family';
import {
  FREE_TOPICS,
  freezeClock,
  openFamilyDevice,
  openPracticedFamily,
  TODAY,
  visitDialog,
  visitScreen,
  waitForText,
} from './steps';

export async function visitParentScreens(page, onScreen) {
  await openPracticedFamily(page);
  await freezeClock(page);
  await openParentArea(page);
  await onScreen(page, 'parent-home');
  await visitScreen(page, onScreen, /^Was wir speichern/, 'parent-privacy');

  await pressControl(page, /^Profile/);
  await onScreen(page, 'parent-profiles');
  await pressControl(page, /^Flinker Fuchs/);
  await visitDialog(page, onScreen, 'Profil löschen', 'parent-profile-delete-dialog');
  await pressControl(page, 'Zurück');
  await pressControl(page, 'Zurück');

  await pressControl(page, /^Fortschritt/);
  await onScreen(page, 'parent-progress');
  await visitScreen(page, onScreen, /^Mathe,/, 'parent-progress-subject');
  await pressControl(page, 'Mutiger Panda', 'radio');
  await onScreen(page, 'parent-progress-empty');
  await pressControl(page, 'Zurück');

  await pressControl(page, /^Klasse,/);
  await onScreen(page, 'parent-classes');
  await visitDialog(page, onScreen, 'Verbindung lösen', 'parent-classes-unlink-dialog');
  await pressControl(page, 'Code eingeben');
  await fillField(page, 'Einladungscode', 'ZZZZZZ');
  await pressControl(page, 'Verbinden');
  await waitForText(page, 'Code nicht gefunden');
  await onScreen(page, 'parent-classes-join-error');
  await pressControl(page, 'Zurück');
  await pressControl(page, 'Zurück');

  await pressControl(page, /^Konto/);
  await onScreen(page, 'parent-account');
  await visitDialog(page, onScreen, /^Passwort ändern/, 'parent-account-password-dialog');
  await visitDialog(page, onScreen, 'Abmelden', 'parent-account-sign-out-dialog');
  await visitDialog(page, onScreen, /^Konto und alle Daten/, 'parent-account-delete-dialog');
  await visitScreen(page, onScreen, 'Über die App', 'parent-credits');
}

/** The child has practised every free topic in the last 11 days, some with little success. */
export async function visitLongHistory(page, onScreen) {
  const { parent, email, profileId } = await createFamily(API_URL);
  for (const [index, { id: topicId }] of FREE_TOPICS.entries()) {
    const localDate = addDays(TODAY, -(index % 11));
    await uploadSet(parent, { profileId, topicId, localDate, correctCount: 2 + (index % 4) });
  }
  await openFamilyDevice(page, email);
  await freezeClock(page);
  await openParentArea(page);
  await pressControl(page, /^Fortschritt/);
  await onScreen(page, 'parent-progress-many-reviews');
  await visitScreen(page, onScreen, /^Mathe,/, 'parent-progress-subject-advice');
  await pressControl(page, /^Alle \d+ anzeigen/);
  await onScreen(page, 'parent-progress-all-reviews');
}
