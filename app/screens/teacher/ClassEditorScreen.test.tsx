import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/renderApp';
import { fillField, renderClass, renderTeacherMode } from '@/test/renderTeacherMode';

async function renderNewClass() {
  const { server } = await renderTeacherMode({ responses: { 'GET /classes': { classes: [] } } });
  await pressControl('Klasse anlegen');
  return server;
}

test('takes the grade of a new class from its name', async () => {
  const server = await renderNewClass();
  await fillField('Name der Klasse', '3b');

  await pressControl('Speichern');

  expect(server.requests['POST /classes']).toEqual({ name: '3b', grade: 3 });
});

test('prefers a chosen grade to the one in the name', async () => {
  const server = await renderNewClass();
  await pressControl('Klasse 1', 'radio');
  await fillField('Name der Klasse', 'Gruppe 3');

  await pressControl('Speichern');

  expect(server.requests['POST /classes']).toEqual({ name: 'Gruppe 3', grade: 1 });
});

test('keeps the grade of a class that is renamed', async () => {
  const { server } = await renderClass();
  await pressControl('Klasse bearbeiten');
  await fillField('Name der Klasse', 'Gruppe 3');

  await pressControl('Speichern');

  expect(server.requests['PATCH /classes/class-1']).toEqual({ name: 'Gruppe 3', grade: 2 });
});

test('asks before discarding a changed grade', async () => {
  await renderNewClass();
  await pressControl('Klasse 4', 'radio');

  await pressControl('Zurück');

  expect(screen.getByText('Änderungen verwerfen?')).toBeOnTheScreen();
});
