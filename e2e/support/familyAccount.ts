import { expect } from '@playwright/test';

import { fillField, signIn } from './auth';
import { openParentArea, pressControl } from './family';

/** Starts on the profile picker. */
export async function openFamilySignIn(page) {
  await openParentArea(page);
  await pressControl(page, /^Konto/);
  await pressControl(page, 'Anmelden oder registrieren');
}

/** Starts on the profile picker and ends on the account screen after the first sync. */
export async function signInAsFamily(page, email) {
  await openFamilySignIn(page);
  await signIn(page, email);
  await expect(page.getByText('Alles gesichert', { exact: true })).toBeVisible();
}

/** Starts on the parent area's home screen, signed in. */
export async function enterInviteCode(page, inviteCode) {
  await pressControl(page, /^Klasse,/);
  await pressControl(page, 'Code eingeben');
  await fillField(page, 'Einladungscode', inviteCode);
  await pressControl(page, 'Verbinden');
}
