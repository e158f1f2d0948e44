import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/renderApp';
import { renderClass } from '@/test/renderTeacherMode';

test('sends the chosen topic, difficulty and calendar date', async () => {
  const { server } = await renderClass();
  await pressControl('Neue Aufgabe');
  await pressControl('Klasse 1', 'radio');
  await pressControl('Zahlen bis 10, Zahl und Operation');
  await pressControl('Knifflig', 'radio');
  await pressControl(/Anderes Datum/);
  await pressControl('27');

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
  await pressControl('3');

  await pressControl('Aufgabe stellen');

  expect(server.requests['POST /assignments'].dueDate).toBe('2027-02-03');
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
