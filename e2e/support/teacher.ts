import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createProfileSettings, createSetAttempts } from '../../test/factories';
import { API_URL } from './addresses';
import { createEmail, fillField, PASSWORD, registerAccount } from './auth';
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

function createId() {
  return randomUUID().slice(0, 21);
}

/** Registers a family through the API and links one child. Returns that child's API actions. */
export async function joinClassByApi(request, inviteCode, pseudonym = 'swift-fox') {
  const registration = await request.post(`${API_URL}/auth/register`, {
    data: { email: createEmail(), password: PASSWORD, role: 'parent' },
    failOnStatusCode: true,
  });
  const headers = { Authorization: `Bearer ${(await registration.json()).token}` };
  const profileId = createId();
  const now = new Date().toISOString();

  async function sendRequest(method, path, data) {
    const response = await request.fetch(`${API_URL}${path}`, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return response.json();
  }

  await sendRequest('PUT', `/profiles/${profileId}`, {
    ...createProfileSettings({ pseudonym }),
    outfitId: 'scarf',
    createdAt: now,
  });
  await sendRequest('POST', '/memberships', { profileId, inviteCode });

  return {
    /** Solves the first open assignment, with one help step on `helpedExerciseId`. */
    async completeAssignment(helpedExerciseId) {
      const { assignments } = await sendRequest('GET', '/assignments');
      const [{ id: assignmentId, topicId }] = assignments;
      const attempts = createSetAttempts({
        profileId,
        topicId,
        assignmentId,
        setId: createId(),
      }).map((attempt) => ({ ...attempt, id: createId() }));
      attempts[0] = { ...attempts[0], exerciseId: helpedExerciseId, helpStepsUsed: 1 };
      await sendRequest('POST', '/attempts/batch', { attempts });
    },
  };
}
