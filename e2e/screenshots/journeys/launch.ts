import { API_URL } from '../../support/addresses';
import { signIn } from '../../support/auth';
import { answerAdultCheck, passAdultCheck, pressControl } from '../../support/family';
import { openTeacherMode } from '../../support/teacher';
import { visitDialog, visitScreen, waitForText } from './steps';
import { DEMO_TEACHER } from './teacher';

export async function visitFirstLaunch(page, onScreen) {
  await page.goto('/');
  await waitForText(page, 'Willkommen!');
  await onScreen(page, 'start-welcome');
  await pressControl(page, /^Familie/);
  await onScreen(page, 'start-picker-empty');
  await pressControl(page, 'Elternbereich');
  await onScreen(page, 'start-adult-check');
  await passAdultCheck(page);

  await visitScreen(page, onScreen, /^Fortschritt/, 'parent-progress-no-profile');
  await visitScreen(page, onScreen, /^Klasse,/, 'parent-classes-empty');
  await pressControl(page, /^Konto/);
  await onScreen(page, 'parent-account-signed-out');
  await visitScreen(page, onScreen, 'Anmelden oder registrieren', 'parent-sign-in');
  await pressControl(page, 'Zurück');
  await pressControl(page, /^Profile/);
  await onScreen(page, 'parent-profiles-empty');
  await pressControl(page, 'Profil hinzufügen');
  await onScreen(page, 'parent-profile-new');
  await pressControl(page, 'Anderer Name');
  await visitDialog(page, onScreen, 'Zurück', 'parent-profile-discard-dialog');
  await visitDialog(page, onScreen, 'Speichern', 'parent-download-offer-dialog');

  await page.reload();
  await pressControl(page, 'Elternbereich');
  await answerAdultCheck(page, 999);
  await onScreen(page, 'start-adult-check-wrong');
  await answerAdultCheck(page, 999);
  await answerAdultCheck(page, 999);
  await waitForText(page, 'gesperrt');
  await onScreen(page, 'start-adult-check-locked');
}

export async function visitRecoveryScreens(page, onScreen) {
  await page.route(`${API_URL}/classes`, (route) => route.fulfill({ json: { classes: [null] } }));
  await openTeacherMode(page);
  await signIn(page, DEMO_TEACHER.email, DEMO_TEACHER.password);
  await waitForText(page, 'Ulla hat sich verflogen');
  await onScreen(page, 'start-recovery-render');

  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('I/O error');
    };
  });
  await page.reload();
  await waitForText(page, 'nicht an ihre Notizen');
  await onScreen(page, 'start-recovery-storage');
}
