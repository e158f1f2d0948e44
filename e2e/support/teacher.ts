import { expect } from '@playwright/test';

import { joinClass } from '@/api/membershipsApi';

import { API_URL } from './addresses';
import { createFamily, registerByApi } from './api';
import { createEmail, fillField, registerAccount, signIn } from './auth';
import { getControl, pressControl } from './family';

/** Opens a fresh install and ends on the teacher's sign-in form. */
export async function openTeacherMode(page) {
  await page.goto('/');
  await pressControl(page, /^Lehrkraft/);
}

/** Opens a fresh install, ends on the empty class list and returns the new account's address. */
export async function registerTeacher(page) {
  const email = createEmail();
  await openTeacherMode(page);
  await registerAccount(page, email);
  await expect(getControl(page, 'Klasse anlegen')).toBeVisible();
  return email;
}

/** Like `registerTeacher`, but returns a request sender for the new account. */
export async function signInAsNewTeacher(page) {
  const { credentials, sendRequest } = await registerByApi(API_URL, 'teacher');
  await openTeacherMode(page);
  await signIn(page, credentials.email);
  return sendRequest;
}

/** Registers a family whose "Flinker Fuchs" joins the class. */
export async function addClassMember(inviteCode) {
  const family = await createFamily(API_URL);
  await joinClass(family.parent, { profileId: family.profileId, inviteCode });
  return family;
}

/** Starts on the class list, ends on the class's screen and returns its invitation code. */
export async function createClass(page, name, grade = 2) {
  await pressControl(page, 'Klasse anlegen');
  await fillField(page, 'Name der Klasse', name);
  await pressControl(page, `Klasse ${grade}`, 'radio');
  await pressControl(page, 'Speichern');
  return page.getByTestId('invite-code').textContent();
}

/** Starts and ends on the class's screen. `subject` is the short name, such as "Mathe". */
export async function createAssignment(page, { subject, topic }) {
  await pressControl(page, 'Neue Aufgabe');
  await pressControl(page, subject, 'radio');
  await pressControl(page, new RegExp(`^${topic},`));
  await pressControl(page, 'Aufgabe stellen');
  await expect(getControl(page, new RegExp(`^${topic}, ${subject}`))).toBeVisible();
}
