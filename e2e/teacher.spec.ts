import { listFamilyAssignments } from '@/api/assignmentsApi';

import { uploadSet } from './support/api';
import { deleteAccount, fillField, resetPassword, signIn } from './support/auth';
import { getControl, pressControl } from './support/family';
import {
  addClassMember,
  createAssignment,
  createClass,
  openTeacherMode,
  registerTeacher,
} from './support/teacher';
import { expect, test } from './support/test';

const ASSIGNMENT = { subject: 'Mathe', topic: 'Plus bis 100' };

/** Uploads five attempts at one exercise, each with a help step. */
async function completeAssignmentByApi({ parent, profileId }) {
  const { assignments } = await listFamilyAssignments(parent);
  const [{ id: assignmentId, topicId }] = assignments;
  const exerciseId = `${topicId}.sticker-geschenkt`;
  await uploadSet(parent, { profileId, assignmentId, topicId, exerciseId, helpStepsUsed: 1 });
}

test('a join appears without a reload', async ({ page }) => {
  await registerTeacher(page);
  const inviteCode = await createClass(page, 'Igelklasse');
  await pressControl(page, 'Kinder', 'radio');

  await addClassMember(inviteCode);

  await expect(page.getByTestId('member-row')).toHaveText([/Flinker Fuchs/]);
});

async function closeAssignmentWithResults(page, resultCount) {
  await registerTeacher(page);
  const inviteCode = await createClass(page, 'Igelklasse');
  await createAssignment(page, ASSIGNMENT);
  for (let count = 0; count < resultCount; count += 1) {
    const family = await addClassMember(inviteCode);
    await completeAssignmentByApi(family);
  }
  await pressControl(page, /^Plus bis 100/);
  await pressControl(page, 'Aufgabe abschließen');
  await pressControl(page, 'Abschließen');
}

test('closing with 5 results shows the most helped exercise', async ({ page }) => {
  await closeAssignmentWithResults(page, 5);

  await expect(page.getByText('25 von 25 brauchten Hilfe')).toBeVisible();
  await expect(getControl(page, /^Ausprobieren: .*Sticker/)).toBeVisible();
});

test('closing with 4 results shows no figures', async ({ page }) => {
  await closeAssignmentWithResults(page, 4);

  await expect(page.getByText('Beim Abschließen waren weniger als 5 Kinder fertig.')).toBeVisible();
  await expect(page.getByText('der Übungen gelöst')).toBeHidden();
});

test('a namesake keeps its number when the first child is removed', async ({ page }) => {
  await registerTeacher(page);
  const inviteCode = await createClass(page, 'Igelklasse');
  await addClassMember(inviteCode);
  await addClassMember(inviteCode);
  await pressControl(page, 'Kinder', 'radio');

  await pressControl(page, 'Flinker Fuchs entfernen');
  await pressControl(page, 'Entfernen');

  await expect(page.getByTestId('member-row')).toHaveText([/Flinker Fuchs 2/]);
});

test('the preview downloads a full-tier topic', async ({ page }) => {
  await registerTeacher(page);
  await createClass(page, 'Igelklasse');
  await pressControl(page, 'Neue Aufgabe');
  await pressControl(page, /^Teilen.*, Zahl und Operation/);

  await pressControl(page, 'Vorschau');

  await expect(page.getByTestId(/^exercise-mathematics-2-teilen\./)).toBeVisible();
});

test('a renewed code replaces the old one', async ({ page }) => {
  await registerTeacher(page);
  const inviteCode = await createClass(page, 'Igelklasse');

  await pressControl(page, 'Code erneuern');
  await pressControl(page, 'Erneuern');

  await expect(page.getByTestId('invite-code')).not.toHaveText(inviteCode);
});

test('the class list shows a changed name and grade', async ({ page }) => {
  await registerTeacher(page);
  await createClass(page, '2b');

  await pressControl(page, 'Klasse bearbeiten');
  await fillField(page, 'Name der Klasse', '3b');
  await pressControl(page, 'Klasse 3', 'radio');
  await pressControl(page, 'Speichern');
  await expect(getControl(page, '3b', 'heading')).toBeVisible();
  await pressControl(page, 'Zurück');

  await expect(getControl(page, /^3b, Klassenstufe 3/)).toBeVisible();
});

test('a deleted class leaves the list', async ({ page }) => {
  await registerTeacher(page);
  await createClass(page, '2b');

  await pressControl(page, 'Klasse bearbeiten');
  await pressControl(page, 'Klasse löschen');
  await pressControl(page, 'Löschen');

  await expect(page.getByText('Legen Sie Ihre erste Klasse an')).toBeVisible();
});

async function signOut(page) {
  await pressControl(page, 'Konto');
  await pressControl(page, /^Abmelden/);
}

test('a mailed code sets a new password', async ({ page }) => {
  const email = await registerTeacher(page);
  await signOut(page);

  await resetPassword(page, email, 'ein-neues-passwort');
  await signOut(page);
  await signIn(page, email, 'ein-neues-passwort');

  await expect(getControl(page, 'Meine Klassen', 'heading')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page }) => {
  const email = await registerTeacher(page);
  await pressControl(page, 'Konto');

  await deleteAccount(page);
  await signIn(page, email);

  await expect(page.getByText('E-Mail-Adresse und Passwort passen nicht zusammen.')).toBeVisible();
});

test('the switch to family mode survives a restart', async ({ page }) => {
  await openTeacherMode(page);

  await pressControl(page, 'Zum Familienmodus');
  await expect(getControl(page, 'Im Elternbereich einrichten')).toBeVisible();
  await page.reload();

  await expect(getControl(page, 'Im Elternbereich einrichten')).toBeVisible();
});
