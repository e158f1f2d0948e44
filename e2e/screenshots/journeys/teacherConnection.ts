import { API_URL } from '../../support/addresses';
import { signIn } from '../../support/auth';
import { pressControl } from '../../support/family';
import { openTeacherMode } from '../../support/teacher';
import { holdRequests, visitDialog, waitForText } from './steps';
import { DEMO_TEACHER } from './teacher';

export async function visitUnavailableServer(page, onScreen) {
  const abortRequests = await holdRequests(page, `${API_URL}/classes`);
  await openTeacherMode(page);
  await signIn(page, DEMO_TEACHER.email, DEMO_TEACHER.password);
  await waitForText(page, 'Meine Klassen');
  await onScreen(page, 'teacher-classes-loading');

  await abortRequests();
  await waitForText(page, 'Das hat nicht geklappt');
  await onScreen(page, 'teacher-classes-error');

  await page.context().setOffline(true);
  await waitForText(page, 'Sobald Sie wieder online sind');
  await onScreen(page, 'teacher-classes-offline');
}

/** Presses `controlName` and reports the screen while requests to `url` wait, then after they fail. */
async function visitFailingQuery(page, onScreen, { controlName, url, namePrefix }) {
  const abortRequests = await holdRequests(page, url);
  await pressControl(page, controlName);
  await onScreen(page, `${namePrefix}-loading`);
  await abortRequests();
  await waitForText(page, 'Erneut versuchen');
  await onScreen(page, `${namePrefix}-error`);
}

async function visitOfflineRequest(page, onScreen, controlName, name) {
  await pressControl(page, controlName);
  await waitForText(page, 'Bitte prüfen Sie Ihren Internetzugang.');
  await onScreen(page, name);
}

export async function visitLostConnection(page, onScreen) {
  await openTeacherMode(page);
  await signIn(page, DEMO_TEACHER.email, DEMO_TEACHER.password);
  await visitFailingQuery(page, onScreen, {
    controlName: /^Eulenklasse 2b/,
    url: `${API_URL}/classes/**`,
    namePrefix: 'teacher-class',
  });
  await page.unrouteAll();
  await pressControl(page, 'Erneut versuchen');

  await pressControl(page, 'Neue Aufgabe');
  await pressControl(page, 'Mathe', 'radio');
  await pressControl(page, /^Die Uhr,/);
  await visitFailingQuery(page, onScreen, {
    controlName: 'Vorschau',
    url: `${API_URL}/topics/**`,
    namePrefix: 'teacher-preview',
  });
  await page.context().setOffline(true);
  await waitForText(page, 'Sobald Sie wieder online sind');
  await onScreen(page, 'teacher-preview-offline');
  await pressControl(page, 'Zurück');
  await visitOfflineRequest(page, onScreen, 'Aufgabe stellen', 'teacher-assignment-new-offline');
  await pressControl(page, 'Zurück');
  await pressControl(page, 'Zurück');

  await onScreen(page, 'teacher-class-offline');
  await pressControl(page, 'Code erneuern');
  await visitOfflineRequest(page, onScreen, 'Erneuern', 'teacher-class-code-dialog-offline');
  await pressControl(page, 'Abbrechen');
  await pressControl(page, 'Klasse bearbeiten');
  await visitOfflineRequest(page, onScreen, 'Speichern', 'teacher-class-editor-offline');
  await pressControl(page, 'Zurück');
  await pressControl(page, 'Zurück');

  await pressControl(page, 'Konto');
  await visitOfflineRequest(page, onScreen, /^Daten exportieren/, 'teacher-account-offline');
  await visitDialog(page, onScreen, /^Konto und alle/, 'teacher-account-delete-dialog-offline');
  await pressControl(page, 'Zurück');

  await page.route(`${API_URL}/classes`, (route) => route.abort());
  await page.context().setOffline(false);
  await waitForText(page, 'Erneut versuchen');
  await onScreen(page, 'teacher-classes-stale');
}
