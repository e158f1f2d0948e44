import { range } from 'es-toolkit';

import { closeAssignment, createAssignment } from '@/api/assignmentsApi';
import * as classesApi from '@/api/classesApi';
import { MAX_OPEN_ASSIGNMENT_COUNT } from '@/domain/classes/schoolClass';
import { addDays } from '@/domain/dates';

import { uploadSet } from '../../support/api';
import { createEmail, fillField, registerAccount, signIn } from '../../support/auth';
import { pressControl } from '../../support/family';
import { readPack } from '../../support/player';
import {
  addClassMember,
  createClass,
  openTeacherMode,
  signInAsNewTeacher,
} from '../../support/teacher';
import { TODAY, visitDialog, visitScreen, waitForText, waitForToastEnd } from './steps';
import { visitSignInForms } from './teacherAccount';

/** Seeded by dev/server/demo_data.py. The journeys change nothing in this account. */
export const DEMO_TEACHER = { email: 'teacher@example.org', password: 'eulenpfad-demo' };

const LONGEST_CLASS_NAME = 'Förderunterricht Deutsch Jahrgang 2 (Mi)';

function assignTopic(teacher, classId, topicId, daysUntilDue = 7) {
  const dueDate = addDays(TODAY, daysUntilDue);
  return createAssignment(teacher, { classId, topicId, difficulty: 2, dueDate });
}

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
  await pressControl(page, /^Noch nicht/, 'radio');
  await onScreen(page, 'teacher-assignment-filtered');
  await visitDialog(page, onScreen, 'Aufgabe abschließen', 'teacher-assignment-close-dialog');
  await pressControl(page, 'Zurück');

  await pressControl(page, 'Neue Aufgabe');
  await onScreen(page, 'teacher-topics');
  await visitScreen(page, onScreen, /^Plus bis 100,/, 'teacher-assignment-new-repeated');
  await pressControl(page, /^Minus bis 100,/);
  await onScreen(page, 'teacher-assignment-new');
  await visitDialog(page, onScreen, /Anderes Datum/, 'teacher-assignment-date-dialog');
  await pressControl(page, 'Vorschau');
  await waitForText(page, 'nichts wird gespeichert');
  await onScreen(page, 'teacher-preview');
}

export async function visitNewTeacher(page, onScreen) {
  await openTeacherMode(page);
  await visitSignInForms(page, onScreen);

  await page.reload();
  await registerAccount(page, createEmail());
  await waitForText(page, 'Legen Sie Ihre erste Klasse an');
  await onScreen(page, 'teacher-classes-empty');
  await createClass(page, 'Igelklasse');
  await waitForToastEnd(page, 'Klasse gespeichert');
  await onScreen(page, 'teacher-class-empty');
  await pressControl(page, 'Fortschritt', 'radio');
  await onScreen(page, 'teacher-class-progress-empty');
  await pressControl(page, 'Kinder', 'radio');
  await onScreen(page, 'teacher-class-members-empty');
}

/** The states between a new class and a class at the limit of open assignments. */
export async function visitGrowingClass(page, onScreen) {
  const teacher = await signInAsNewTeacher(page);
  await pressControl(page, 'Klasse anlegen');
  await onScreen(page, 'teacher-class-editor-new');
  await pressControl(page, 'Speichern');
  await waitForText(page, 'Bitte geben Sie einen Namen ein.');
  await onScreen(page, 'teacher-class-editor-error');
  await fillField(page, 'Name der Klasse', LONGEST_CLASS_NAME);
  await visitDialog(page, onScreen, 'Zurück', 'teacher-class-editor-discard-dialog');
  await pressControl(page, 'Speichern');
  await waitForToastEnd(page, 'Klasse gespeichert');
  const [schoolClass] = (await classesApi.listClasses(teacher)).classes;

  const families = await Promise.all(range(6).map(() => addClassMember(schoolClass.inviteCode)));
  await waitForText(page, '6 Kinder');
  await onScreen(page, 'teacher-class-no-assignments');
  await pressControl(page, 'Fortschritt', 'radio');
  await onScreen(page, 'teacher-class-progress-no-assignments');
  await pressControl(page, 'Aufgaben', 'radio');

  const topicId = 'german-2-verben';
  const { id: assignmentId } = await assignTopic(teacher, schoolClass.id, topicId);
  for (const { parent, profileId } of families) {
    await uploadSet(parent, { profileId, assignmentId, topicId });
  }
  await pressControl(page, /^Verben,/);
  await waitForText(page, 'Alle sind fertig');
  await onScreen(page, 'teacher-assignment-complete');
  await closeAssignment(teacher, assignmentId);
  await waitForText(page, 'Bei keiner Übung');
  await onScreen(page, 'teacher-assignment-closed-no-help');
  await pressControl(page, 'Zurück');

  const topics = readPack('mathematics-2-full').topics.slice(0, MAX_OPEN_ASSIGNMENT_COUNT);
  for (const [index, topic] of topics.entries()) {
    await assignTopic(teacher, schoolClass.id, topic.id, index + 1);
  }
  await page.clock.setSystemTime(`${addDays(TODAY, topics.length)}T12:00:00Z`);
  await waitForText(page, 'bis heute');
  await onScreen(page, 'teacher-class-overdue');
  await visitDialog(page, onScreen, 'Neue Aufgabe', 'teacher-class-limit-dialog');
  await pressControl(page, /^Zahlen bis 100,/);
  await onScreen(page, 'teacher-assignment-overdue');
  await pressControl(page, 'Aufgabe abschließen');
  await onScreen(page, 'teacher-assignment-close-dialog-few-results');
  await pressControl(page, 'Abschließen');
  await waitForToastEnd(page, 'Aufgabe abgeschlossen');
  await onScreen(page, 'teacher-assignment-closed-few-results');
  await pressControl(page, 'Zurück');
  await pressControl(page, 'Zurück');

  const secondClass = await classesApi.createClass(teacher, { name: '4a', grade: 4 });
  await assignTopic(teacher, secondClass.id, topicId, 14);
  await waitForText(page, '1 offene Aufgabe');
  await onScreen(page, 'teacher-classes-several');
  await pressControl(page, /^4a,/);
  await waitForText(page, 'Einladungscode');
  await onScreen(page, 'teacher-class-no-members');
  await visitScreen(page, onScreen, /^Verben,/, 'teacher-assignment-no-members');
  await classesApi.deleteClass(teacher, secondClass.id);
  await waitForText(page, 'Diese Klasse wurde gelöscht');
  await onScreen(page, 'teacher-class-deleted');
}
