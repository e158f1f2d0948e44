import { act, screen } from '@testing-library/react-native';

import { createClassAssignment, createClassMember } from '@/test/classFactories';
import { pressControl } from '@/test/renderApp';
import { renderClass } from '@/test/renderTeacherMode';
import { createClassResponses } from '@/test/teacherDevice';

const statistics = {
  resultCount: 8,
  correctRatio: 0.85,
  helpRatio: 0.3,
  mostHelpedExercises: [
    { exerciseId: 'mathematics-2-plus.exercise-2', attemptCount: 6, helpCount: 4 },
  ],
};

async function renderAssignment(overrides = {}, classOptions = {}) {
  const { server } = await renderClass({
    assignments: [createClassAssignment(overrides)],
    ...classOptions,
  });
  await pressControl(/^Plus bis 100/);
  return server;
}

test('lists completion per pseudonym in alphabetical order', async () => {
  await renderAssignment();

  const [firstRow, secondRow] = screen.getAllByTestId('member-row');
  expect(firstRow).toHaveTextContent(/Flinker Fuchs.*Fertig/);
  expect(secondRow).toHaveTextContent(/Mutiger Panda.*Noch nicht/);
});

test('filters the list to the members who are not done', async () => {
  await renderAssignment();

  await pressControl('Noch nicht (1)', 'radio');

  expect(screen.getByTestId('member-row')).toHaveTextContent(/Mutiger Panda/);
});

test('lists all members again when the last one finishes', async () => {
  const server = await renderAssignment();
  await pressControl('Noch nicht (1)', 'radio');
  const completedMembershipIds = ['brave-panda-1', 'swift-fox-1'];
  server.responses = createClassResponses({
    assignments: [createClassAssignment({ completedMembershipIds })],
  });

  await act(async () => server.emitChange());

  expect(await screen.findByText('Flinker Fuchs')).toBeOnTheScreen();
});

test('marks a member as not done once the assignment is closed', async () => {
  await renderAssignment({ state: 'closed' });

  expect(screen.getAllByTestId('member-row')[1]).toHaveTextContent(/Mutiger Panda.*Nicht fertig/);
});

test.each([
  [4, 'Auswertung ab 5 Kindern'],
  [5, 'Die Auswertung folgt'],
  [6, 'Alle sind fertig'],
])('with %i of 6 results, notes "%s"', async (completedCount, expected) => {
  const members = [1, 2, 3, 4, 5, 6].map((number) => createClassMember('swift-fox', number));
  await renderAssignment({ completedCount }, { members });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows the invitation code while the class has no members', async () => {
  await renderAssignment({}, { members: [] });

  expect(screen.getByText('K7M4XP')).toBeOnTheScreen();
});

test('shows the accuracy once closed', async () => {
  await renderAssignment({
    state: 'closed',
    statistics: { ...statistics, mostHelpedExercises: [] },
  });

  expect(screen.getByText('85 %')).toBeOnTheScreen();
});

test('shows the most helped exercises once closed', async () => {
  await renderAssignment({ state: 'closed', statistics });

  expect(await screen.findByText('Wie viel ist 7 + 5?')).toBeOnTheScreen();
  expect(screen.getByText('4 von 6 brauchten Hilfe')).toBeOnTheScreen();
});

test('warns before closing with fewer than 5 results', async () => {
  await renderAssignment();

  await pressControl('Aufgabe abschließen');

  expect(screen.getByText(/Deshalb wird es keine Auswertung geben/)).toBeOnTheScreen();
});
