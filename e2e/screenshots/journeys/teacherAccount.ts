import { changePassword, deleteAccount } from '@/api/accountApi';

import { API_URL } from '../../support/addresses';
import { createApiSender, registerByApi } from '../../support/api';
import { createEmail, fillField, PASSWORD, registerAccount, signIn } from '../../support/auth';
import { pressControl } from '../../support/family';
import { openTeacherMode } from '../../support/teacher';
import { holdRequests, visitDialog, waitForText } from './steps';

const OTHER_PASSWORD = 'ein-anderes-passwort';

/** Starts on the sign-in form and ends on the form for the reset code. */
export async function visitSignInForms(page, onScreen) {
  await onScreen(page, 'teacher-sign-in');
  await pressControl(page, 'Registrieren', 'radio');
  await onScreen(page, 'teacher-register');
  await pressControl(page, 'Anmelden', 'radio');
  await pressControl(page, 'Anmelden');
  await waitForText(page, 'Bitte geben Sie Ihr Passwort ein.');
  await onScreen(page, 'teacher-sign-in-error');
  await fillField(page, 'E-Mail-Adresse', createEmail());
  await pressControl(page, 'Passwort vergessen?');
  await onScreen(page, 'teacher-reset-request');
  await pressControl(page, 'Code senden');
  await waitForText(page, 'Schauen Sie in Ihr Postfach');
  await onScreen(page, 'teacher-reset-password');
}

export async function visitAccountStates(page, onScreen) {
  const { credentials, sendRequest: otherDevice } = await registerByApi(API_URL, 'teacher');
  await openTeacherMode(page);
  await registerAccount(page, credentials.email);
  await waitForText(page, 'gibt es schon ein Konto');
  await onScreen(page, 'teacher-register-email-taken');
  await pressControl(page, 'Anmelden', 'radio');
  await signIn(page, credentials.email, OTHER_PASSWORD);
  await waitForText(page, 'passen nicht zusammen');
  await onScreen(page, 'teacher-sign-in-rejected');

  await signIn(page, credentials.email);
  await pressControl(page, 'Konto');
  await visitDialog(page, onScreen, /^Konto und alle Daten/, 'teacher-account-delete-dialog');
  await pressControl(page, /^Passwort ändern/);
  await onScreen(page, 'teacher-account-password-dialog');
  await fillField(page, 'Aktuelles Passwort', OTHER_PASSWORD);
  await fillField(page, 'Neues Passwort', OTHER_PASSWORD);
  await pressControl(page, 'Speichern');
  await waitForText(page, 'Das aktuelle Passwort stimmt nicht.');
  await onScreen(page, 'teacher-account-password-dialog-error');
  await pressControl(page, 'Abbrechen');

  const { token } = await changePassword(otherDevice, {
    currentPassword: PASSWORD,
    newPassword: OTHER_PASSWORD,
  });
  await pressControl(page, /^Daten exportieren/);
  await waitForText(page, 'Ihre Anmeldung ist abgelaufen');
  await onScreen(page, 'teacher-sign-in-expired');

  await signIn(page, credentials.email, OTHER_PASSWORD);
  await waitForText(page, 'Legen Sie Ihre erste Klasse an');
  await deleteAccount(createApiSender(API_URL, token));
  await page.reload();
  await waitForText(page, 'Dieses Konto wurde gelöscht.');
  await onScreen(page, 'teacher-sign-in-deleted');

  const abortRequests = await holdRequests(page, `${API_URL}/auth/login`);
  await signIn(page, credentials.email);
  await onScreen(page, 'teacher-sign-in-loading');
  await abortRequests();
  await waitForText(page, 'Keine Verbindung');
  await onScreen(page, 'teacher-sign-in-offline');

  await pressControl(page, 'Passwort vergessen?');
  await pressControl(page, 'Ich habe schon einen Code');
  await fillField(page, 'Code aus der E-Mail', '1234 5678');
  await fillField(page, 'Neues Passwort', OTHER_PASSWORD);
  await pressControl(page, 'Speichern und anmelden');
  await waitForText(page, 'Der Code stimmt nicht');
  await onScreen(page, 'teacher-reset-password-error');
}
