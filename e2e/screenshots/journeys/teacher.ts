import { API_URL } from '../../support/addresses';
import { createEmail, fillField, registerAccount, signIn } from '../../support/auth';
import { pressControl } from '../../support/family';
import { createClass, openTeacherMode } from '../../support/teacher';
import { holdRequests, visitDialog, visitScreen, waitForText } from './steps';

/** Seeded by dev/server/demo_data.py. The journeys change nothing in this account. */
export const DEMO_TEACHER = { email: 'teacher@example.org', password: 'eulenpfad-demo' };

export async function visitDemoClass(page, onScreen) {
  await openTeacherMode(page);
  await signIn(page, DEMO_TEACHER.email, DEMO_TEACHER.password);
  await waitForText(page, 'Eulenklasse 2b');
  await onScreen(page, 'teacher-classes');
  await visitScreen(page, onScreen, 'Konto', 'teacher-account');
  await pressControl(page, /^Eulenklasse 2b/);
  await waitForText(page, 'Einladungscode');
  await onScreen(page, 'teacher-class');
  await visitDialog(page, onScreen, 'Code erneuern', 'teacher-class-code-dialog');
  await pressControl(page, 'Klasse bearbeiten');
  await onScreen(page, 'teacher-class-editor');
  await visitDialog(page, onScreen, 'Klasse löschen', 'teacher-class-delete-dialog');
  await pressControl(page, 'Zurück');
  await pressControl(page, 'Fortschritt', 'radio');
  await onScreen(page, 'teacher-class-progress');
  await pressControl(page, 'Kinder', 'radio');
  await onScreen(page, 'teacher-class-members');
  await visitDialog(page, onScreen, 'Flinker Fuchs entfernen', 'teacher-class-member-dialog');

  await pressControl(page, 'Aufgaben', 'radio');
  await pressControl(page, /^Zahlen bis 100, Mathe/);
  await waitForText(page, 'brauchten Hilfe');
  await onScreen(page, 'teacher-assignment-closed');
  await pressControl(page, 'Zurück');
  await pressControl(page, /^Plus bis 100, Mathe/);
  await onScreen(page, 'teacher-assignment-open');
  await visitDialog(page, onScreen, 'Aufgabe abschließen', 'teacher-assignment-close-dialog');
  await pressControl(page, 'Zurück');

  await pressControl(page, 'Neue Aufgabe');
  await onScreen(page, 'teacher-topics');
  await pressControl(page, /^Plus bis 100,/);
  await onScreen(page, 'teacher-assignment-new');
  await visitDialog(page, onScreen, /Anderes Datum/, 'teacher-assignment-date-dialog');
  await pressControl(page, 'Vorschau');
  await waitForText(page, 'nichts wird gespeichert');
  await onScreen(page, 'teacher-preview');
}

export async function visitNewTeacher(page, onScreen) {
  const email = createEmail();
  await openTeacherMode(page);
  await onScreen(page, 'teacher-sign-in');
  await pressControl(page, 'Anmelden');
  await waitForText(page, 'Bitte geben Sie Ihr Passwort ein.');
  await onScreen(page, 'teacher-sign-in-error');
  await fillField(page, 'E-Mail-Adresse', email);
  await pressControl(page, 'Passwort vergessen?');
  await onScreen(page, 'teacher-reset-request');
  await pressControl(page, 'Code senden');
  await waitForText(page, 'Schauen Sie in Ihr Postfach');
  await onScreen(page, 'teacher-reset-password');

  await page.reload();
  await registerAccount(page, email);
  await waitForText(page, 'Legen Sie Ihre erste Klasse an');
  await onScreen(page, 'teacher-classes-empty');
  await createClass(page, 'Igelklasse');
  await onScreen(page, 'teacher-class-empty');
  await pressControl(page, 'Fortschritt', 'radio');
  await onScreen(page, 'teacher-class-progress-empty');
  await pressControl(page, 'Kinder', 'radio');
  await onScreen(page, 'teacher-class-members-empty');
}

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
