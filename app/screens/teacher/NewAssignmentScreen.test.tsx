import { screen } from '@testing-library/react-native';

import { createClassAssignment } from '@/test/classFactories';
import { pressControl } from '@/test/renderApp';
import { renderClass } from '@/test/renderTeacherMode';

test('sends the chosen topic, difficulty and calendar date', async () => {
  const { server } = await renderClass();
  await pressControl('Neue Aufgabe');
  await pressControl('Klasse 1', 'radio');
  await pressControl('Zahlen bis 10, Zahl und Operation');
  await pressControl('Knifflig', 'radio');
  await pressControl(/Anderes Datum/);
  await pressControl('Mittwoch, 27. Januar', 'radio');

  await pressControl('Aufgabe stellen');

  expect(server.requests['POST /assignments']).toEqual({
    classId: 'class-1',
    topicId: 'mathematics-1-zahlen',
    difficulty: 3,
    dueDate: '2027-01-27',
  });
});

test('sends a calendar date in the next month', async () => {
  const { server } = await renderClass();
  await pressControl('Neue Aufgabe');
  await pressControl(/^Minus bis 100/);
  await pressControl(/Anderes Datum/);
  await pressControl('Nächster Monat');
  await pressControl('Mittwoch, 3. Februar', 'radio');

  await pressControl('Aufgabe stellen');

  expect(server.requests['POST /assignments'].dueDate).toBe('2027-02-03');
});

test('disables calendar dates in the past', async () => {
  await renderClass();
  await pressControl('Neue Aufgabe');
  await pressControl(/^Minus bis 100/);

  await pressControl(/Anderes Datum/);

  expect(screen.getByRole('radio', { name: 'Freitag, 1. Januar' })).toBeDisabled();
});

test('preselects the subject of the latest assignment', async () => {
  const latestAssignment = createClassAssignment({
    id: 'assignment-2',
    topicId: 'german-2-nomen',
    createdAt: '2027-01-10T10:00:00.000Z',
  });
  await renderClass({ assignments: [latestAssignment, createClassAssignment()] });

  await pressControl('Neue Aufgabe');

  expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

test('preselects the difficulty of the latest assignment', async () => {
  await renderClass({ assignments: [createClassAssignment({ difficulty: 3 })] });
  await pressControl('Neue Aufgabe');

  await pressControl(/^Minus bis 100/);

  expect(screen.getByRole('radio', { name: 'Knifflig' })).toBeChecked();
});

test('points out an open assignment of the same topic', async () => {
  await renderClass();
  await pressControl('Neue Aufgabe');

  await pressControl('Plus bis 100, Zahl und Operation, Aufgabe läuft');

  expect(screen.getByText('Zu diesem Thema ist noch eine Aufgabe offen.')).toBeOnTheScreen();
});

test('explains a preview whose download fails', async () => {
  await renderClass();
  await pressControl('Neue Aufgabe');
  await pressControl(/^Die Uhr/);

  await pressControl('Vorschau');

  expect(await screen.findByText('Das Thema ließ sich nicht laden')).toBeOnTheScreen();
});

test('stores nothing when an exercise is solved in the preview', async () => {
  const { services } = await renderClass();
  await pressControl('Neue Aufgabe');
  await pressControl(/^Minus bis 100/);
  await pressControl('Vorschau');
  await pressControl('12', 'radio');
  const storedValues = new Map(services.keyValueStorage.values);

  await pressControl('Fertig');

  expect(await screen.findByText('Rechne erst bis 10.')).toBeOnTheScreen();
  expect(services.keyValueStorage.values).toEqual(storedValues);
});
