import { API_URL } from '../../support/addresses';
import { fillField, signIn } from '../../support/auth';
import { openParentArea, pressControl, setUpFirstProfile } from '../../support/family';
import { holdRequests, openPracticedFamily, visitDialog, visitScreen, waitForText } from './steps';

export async function visitParentScreens(page, onScreen) {
  await openPracticedFamily(page);
  // The adult check would otherwise expire while the variants are captured.
  await page.clock.setFixedTime(new Date());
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

export async function visitStoreScreens(page, onScreen) {
  await page.route(`${API_URL}/packs/german-*/file*`, (route) => route.abort());
  await holdRequests(page, `${API_URL}/packs/generalStudies-*/file*`);
  await setUpFirstProfile(page);
  await page.reload();
  await openParentArea(page);
  await pressControl(page, /^Downloads/);
  await waitForText(page, /Alle laden.*MB/);
  await onScreen(page, 'downloads-empty');
  await pressControl(page, 'Mathematik, Klasse 2 herunterladen');
  await pressControl(page, 'Deutsch, Klasse 2 herunterladen');
  await waitForText(page, 'bitte erneut versuchen');
  await pressControl(page, 'Sachunterricht, Klasse 2 herunterladen');
  await onScreen(page, 'downloads-mixed');
  await visitDialog(page, onScreen, 'Mathematik, Klasse 2 entfernen', 'downloads-remove-dialog');

  await page.context().setOffline(true);
  await waitForText(page, 'Keine Verbindung');
  await onScreen(page, 'downloads-offline');
  await pressControl(page, 'Zurück');
  await pressControl(page, /^Abo/);
  await onScreen(page, 'subscription-offline');
  await page.context().setOffline(false);
  await page.getByText('Ihr Tarif gilt auch ohne Internet.').waitFor({ state: 'hidden' });
  await onScreen(page, 'subscription-free');
  await pressControl(page, 'Vollversion abonnieren');
  await waitForText(page, 'Die Vollversion ist aktiv');
  await onScreen(page, 'subscription-full');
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
  await signIn(page, email);
  await waitForText(page, 'Alles gesichert');

  await endSession(page, 'account_deleted');
  await visitScreen(page, onScreen, 'Kopie entfernen', 'session-deleted-account');
}
