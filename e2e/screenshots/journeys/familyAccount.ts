import { API_URL } from '../../support/addresses';
import { createFamily } from '../../support/api';
import { signIn } from '../../support/auth';
import { openParentArea, pressControl, saveProfile, setUpFirstProfile } from '../../support/family';
import { openFamilySignIn } from '../../support/familyAccount';
import {
  addSibling,
  freezeClock,
  openFamilyDevice,
  openPracticedFamily,
  SIBLINGS,
  visitDialog,
  visitScreen,
  waitForText,
  waitForToastEnd,
} from './steps';

/** The device has one profile and the account four. */
export async function visitProfileLimit(page, onScreen) {
  const { parent, email } = await createFamily(API_URL);
  for (const sibling of SIBLINGS) await addSibling(parent, sibling);
  await addSibling(parent, { pseudonym: 'brave-whale', avatarId: 'whale', grade: 1 });
  await setUpFirstProfile(page, { grade: 3 });
  await page.reload();
  await freezeClock(page);
  await openFamilySignIn(page);
  await signIn(page, email);
  await pressControl(page, /nur auf diesem Gerät/, 'checkbox');
  await onScreen(page, 'parent-sign-in-limit-dialog');
  await pressControl(page, 'Löschen und anmelden');
  await waitForText(page, 'Alles gesichert');

  await page.reload();
  await waitForText(page, 'Wer übt heute?');
  await onScreen(page, 'start-picker-full');
  await openParentArea(page);
  await pressControl(page, /^Profile/);
  await onScreen(page, 'parent-profiles-limit');
  await pressControl(page, /^Mutiger Wal/);
  await onScreen(page, 'parent-profile-edit');
  await pressControl(page, 'Mutiger Panda', 'radio');
  await onScreen(page, 'parent-profile-name-taken');

  await pressControl(page, 'Mutiger Igel', 'radio');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('No space left on device');
    };
  });
  await pressControl(page, 'Speichern');
  await waitForText(page, 'Das Speichern hat nicht geklappt');
  await onScreen(page, 'parent-profile-save-error');
}

export async function visitOfflineAccount(page, onScreen) {
  await openFamilyDevice(page, (await createFamily(API_URL)).email);
  await freezeClock(page);
  await openParentArea(page);
  await page.context().setOffline(true);
  await pressControl(page, /^Klasse,/);
  await visitScreen(page, onScreen, 'Code eingeben', 'parent-classes-join-offline');
  await pressControl(page, 'Zurück');

  await pressControl(page, /^Profile/);
  await onScreen(page, 'parent-profiles-one-child');
  await pressControl(page, /^Flinker Fuchs/);
  await saveProfile(page, { grade: 3 });
  await waitForToastEnd(page, 'Profil gespeichert');
  await pressControl(page, 'Zurück');
  await pressControl(page, /^Konto/);
  await onScreen(page, 'parent-account-offline');
  await visitDialog(page, onScreen, /^Konto und alle/, 'parent-account-delete-offline-dialog');
  await pressControl(page, 'Abmelden');
  await pressControl(page, 'Jetzt abmelden');
  await waitForText(page, 'Noch nicht alles gesichert');
  await onScreen(page, 'parent-account-discard-dialog');
}

/** Rejects the next sync with the error `code` and ends on the parent area's home screen. */
async function endSession(page, code) {
  const rejectRequest = (route) => route.fulfill({ status: 401, json: { code, message: code } });
  await page.route(`${API_URL}/family`, rejectRequest);
  await page.reload();
  await openParentArea(page);
  await waitForText(page, /Erneut anmelden|Kopie entfernen/);
  await page.unroute(`${API_URL}/family`);
}

export async function visitEndedSessions(page, onScreen) {
  const { email } = await openPracticedFamily(page);
  await endSession(page, 'unauthorized');
  await onScreen(page, 'session-expired-home');
  await pressControl(page, 'Erneut anmelden');
  await onScreen(page, 'session-expired-sign-in');
  await signIn(page, (await createFamily(API_URL)).email);
  await waitForText(page, 'Profile eines anderen Kontos');
  await onScreen(page, 'parent-sign-in-other-account-dialog');
  await pressControl(page, 'Schließen');
  await signIn(page, email);
  await waitForText(page, 'Alles gesichert');

  await endSession(page, 'account_deleted');
  await pressControl(page, 'Kopie entfernen');
  await onScreen(page, 'session-deleted-account');
  await visitDialog(page, onScreen, 'Kopie entfernen', 'session-deleted-dialog');
}
