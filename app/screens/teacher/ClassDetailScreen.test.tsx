import { act, screen } from '@testing-library/react-native';

import { createClassAssignment, createClassOverview } from '@/test/classFactories';
import { pressControl } from '@/test/renderApp';
import { renderClass } from '@/test/renderTeacherMode';
import { createClassResponses } from '@/test/teacherDevice';

function createAssignments(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    createClassAssignment({ id: `assignment-${index}`, ...overrides }),
  );
}

function createOverdueAssignment() {
  return createClassAssignment({ id: 'overdue', topicId: 'german-2-nomen', dueDate: '2027-01-08' });
}

function getAssignmentCards() {
  return screen.getAllByLabelText(/, 1 von 2 fertig$/);
}

test('shares a note for parents with the code', async () => {
  const { services } = await renderClass();

  await pressControl('Teilen');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/„Igelklasse“.*Code ein: K7M4XP/s),
  );
});

test('shows no percentage for a class without members', async () => {
  const assignment = createClassAssignment({ completedCount: 0, completionPercent: null });
  await renderClass({ members: [], assignments: [assignment] });

  expect(screen.getByText('bis Freitag · noch keine Kinder')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('refetches the class after a server event', async () => {
  const { server } = await renderClass({ members: [], assignments: [] });
  server.responses = createClassResponses();

  await act(async () => server.emitChange());

  expect(await screen.findByText('bis Freitag · 1 von 2 fertig')).toBeOnTheScreen();
});

test('shows a long class name in full below a short title', async () => {
  const { server } = await renderClass();
  const name = 'Förderunterricht Deutsch Jahrgang 2 (Mi)';
  const renamedClass = { ...createClassOverview(), name };
  server.responses['GET /classes/class-1/progress'] = renamedClass;

  await act(async () => server.emitChange());

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Klasse' })).toBeOnTheScreen();
});

test('keeps the loaded class on screen while offline', async () => {
  const { services } = await renderClass();

  await act(async () => services.connectivity.setState({ isOnline: false }));

  expect(screen.getByText('Sie sehen den zuletzt geladenen Stand.')).toBeOnTheScreen();
  expect(screen.getByText('K7M4XP')).toBeOnTheScreen();
});

test('reports a class that another device deleted', async () => {
  const { server } = await renderClass();
  server.responses['GET /classes/class-1/progress'] = { errorCode: 'not_found' };

  await act(async () => server.emitChange());

  expect(await screen.findByText('Diese Klasse wurde gelöscht')).toBeOnTheScreen();
});

test('lists overdue assignments below the current ones', async () => {
  await renderClass({ assignments: [createOverdueAssignment(), createClassAssignment()] });

  const [firstCard, secondCard] = getAssignmentCards();
  expect(firstCard).toHaveAccessibleName(/^Plus bis 100/);
  expect(secondCard).toHaveAccessibleName(/^Nomen und Artikel/);
});

test('lists 10 closed assignments at first', async () => {
  await renderClass({ assignments: createAssignments(11, { state: 'closed' }) });

  expect(getAssignmentCards()).toHaveLength(10);
});

test('lists all closed assignments on request', async () => {
  await renderClass({ assignments: createAssignments(11, { state: 'closed' }) });

  await pressControl('Alle 11 anzeigen');

  expect(getAssignmentCards()).toHaveLength(11);
});

test('explains the limit instead of starting an 11th open assignment', async () => {
  await renderClass({ assignments: createAssignments(10) });

  await pressControl('Neue Aufgabe');

  expect(screen.getByText('Höchstens 10 offene Aufgaben')).toBeOnTheScreen();
  expect(screen.queryByText('Thema wählen')).toBeNull();
});

test('leads from the limit to the assignment that was due first', async () => {
  await renderClass({ assignments: [...createAssignments(9), createOverdueAssignment()] });
  await pressControl('Neue Aufgabe');

  await pressControl('Älteste ansehen');

  expect(screen.getByText('bis 8. Januar')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Aufgabe abschließen' })).toBeOnTheScreen();
});

test('returns from the topic picker to the assignments tab', async () => {
  await renderClass();
  await pressControl('Kinder', 'radio');
  await pressControl('Neue Aufgabe');

  await pressControl('Zurück');

  expect(screen.getByRole('radio', { name: 'Aufgaben' })).toBeChecked();
});

test('asks to share the code while an assignment has no members', async () => {
  await renderClass({ members: [] });

  expect(screen.getByText(/^Teilen Sie den Code mit den Eltern/)).toBeOnTheScreen();
});

test('keeps the dialog open when removing a member fails', async () => {
  await renderClass();
  await pressControl('Kinder', 'radio');
  await pressControl('Mutiger Panda entfernen');

  await pressControl('Entfernen');

  expect(await screen.findByText(/^Keine Verbindung/)).toBeOnTheScreen();
  expect(screen.getByText('Mutiger Panda entfernen?')).toBeOnTheScreen();
});
