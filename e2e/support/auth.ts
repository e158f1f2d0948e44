import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import { pressControl } from './family';

export const PASSWORD = 'ein-langes-passwort';

export function createEmail() {
  return `${randomUUID()}@example.org`;
}

export async function fillField(page, label, text) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Starts on the sign-in form of either role, as do `signIn` and `resetPassword`. */
export async function registerAccount(page, email) {
  await pressControl(page, 'Registrieren', 'radio');
  await fillField(page, 'E-Mail-Adresse', email);
  await fillField(page, 'Passwort', PASSWORD);
  await pressControl(page, 'Konto erstellen');
}

export async function signIn(page, email, password = PASSWORD) {
  await fillField(page, 'E-Mail-Adresse', email);
  await fillField(page, 'Passwort', password);
  await pressControl(page, 'Anmelden');
}

async function readResetCode(page, email) {
  const response = await page.request.get(`${API_URL}/dev/outbox`, { params: { email } });
  const { messages } = await response.json();
  return messages[0]?.code;
}

export async function resetPassword(page, email, newPassword) {
  await fillField(page, 'E-Mail-Adresse', email);
  await pressControl(page, 'Passwort vergessen?');
  await pressControl(page, 'Code senden');
  await expect.poll(() => readResetCode(page, email)).toBeDefined();
  await fillField(page, 'Code aus der E-Mail', await readResetCode(page, email));
  await fillField(page, 'Neues Passwort', newPassword);
  await pressControl(page, 'Speichern und anmelden');
}

/** Starts on the account screen of either role. */
export async function deleteAccount(page) {
  await pressControl(page, 'Konto und alle Daten löschen');
  await fillField(page, /^Zur Bestätigung/, 'DELETE');
  await pressControl(page, 'Endgültig löschen');
}
