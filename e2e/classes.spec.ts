import * as assignmentsApi from '@/api/assignmentsApi';
import { addDays, formatLocalDate } from '@/domain/dates';

import { API_URL } from './support/addresses';
import { createClassWithMember, createFamily, uploadSet } from './support/api';
import {
  getControl,
  openParentArea,
  openToday,
  pressControl,
  startAsFamily,
} from './support/family';
import { enterInviteCode, signInAsFamily } from './support/familyAccount';
import { finishSet } from './support/player';
import { createAssignment, createClass, registerTeacher } from './support/teacher';
import { expect, test } from './support/test';

const TODAY = formatLocalDate(new Date());

test('acceptance 4: Today shows the assignment first and the review second', async ({ page }) => {
  const { teacher, parent, email, profileId, schoolClass } = await createClassWithMember(API_URL);
  await uploadSet(parent, {
    profileId,
    topicId: 'mathematics-2-zahlen-bis-100',
    localDate: addDays(TODAY, -3),
  });
  await assignmentsApi.createAssignment(teacher, {
    classId: schoolClass.id,
    topicId: 'german-2-verben',
    difficulty: 1,
    dueDate: addDays(TODAY, 2),
  });
  await startAsFamily(page);
  await signInAsFamily(page, email);
  await page.reload();

  await openToday(page);

  const cards = page.getByTestId('plan-card');
  await expect(cards.nth(0)).toHaveAccessibleName(/^Aus deiner Klasse, Verben/);
  await expect(cards.nth(1)).toHaveAccessibleName(/^Wiederholen, Zahlen bis 100/);
});

test.describe('with a teacher and a family on separate devices', () => {
  /** Ends with the teacher on the class screen and the child on Today. */
  test.beforeEach(async ({ page, otherPage: teacherPage }) => {
    await registerTeacher(teacherPage);
    const inviteCode = await createClass(teacherPage, 'Klasse 2b');
    await startAsFamily(page);
    await signInAsFamily(page, (await createFamily(API_URL)).email);
    await pressControl(page, 'Zurück');
    await enterInviteCode(page, inviteCode.toLowerCase());
    await expect(page.getByText('Dabei als Flinker Fuchs')).toBeVisible();
    await page.reload();
    await openToday(page);
  });

  test('acceptance 9: joining brings the assignment and unlinking removes it', async ({
    page,
    otherPage: teacherPage,
  }) => {
    const assignmentCard = getControl(page, /^Aus deiner Klasse, Plus bis 100/);
    const getTeacherText = (text) =>
      teacherPage.getByText(text, { exact: true }).filter({ visible: true });
    await createAssignment(teacherPage, { subject: 'Mathe', topic: 'Plus bis 100' });
    await expect(assignmentCard).toBeVisible();
    await expect(getTeacherText('1 Kind')).toBeVisible();

    await pressControl(page, 'Profil wechseln');
    await openParentArea(page);
    await pressControl(page, /^Klasse,/);
    await pressControl(page, 'Verbindung lösen');
    await pressControl(page, 'Klasse verlassen');

    await expect(getTeacherText('0 Kinder')).toBeVisible();
    await page.reload();
    await openToday(page);
    await expect(page.getByTestId('plan-card').first()).toHaveAccessibleName(/^Neu/);
    await expect(assignmentCard).toHaveCount(0);
  });

  test('homework on a locked topic is playable and its result arrives live', async ({
    page,
    otherPage: teacherPage,
  }) => {
    await createAssignment(teacherPage, { subject: 'Mathe', topic: 'Die Uhr' });

    await pressControl(page, /^Aus deiner Klasse, Die Uhr/);
    await finishSet(page);

    await expect(getControl(teacherPage, /^Die Uhr, .*1 von 1/)).toBeVisible();
  });
});
