import { screen } from '@testing-library/react-native';

import { createClassAssignment } from '@/test/classFactories';
import { pressControl } from '@/test/renderApp';
import { renderClass } from '@/test/renderTeacherMode';

const statistics = {
  resultCount: 8,
  correctRatio: 0.85,
  helpRatio: 0.3,
  mostHelpedExercises: [
    { exerciseId: 'mathematics-2-plus.exercise-2', attemptCount: 6, helpCount: 4 },
  ],
};

async function renderAssignment(overrides = {}) {
  await renderClass({ assignments: [createClassAssignment(overrides)] });
  await pressControl(/^Plus bis 100/);
}

test('lists completion per pseudonym in alphabetical order', async () => {
  await renderAssignment();

  const [firstRow, secondRow] = screen.getAllByTestId('member-row');
  expect(firstRow).toHaveTextContent(/Flinker Fuchs.*Fertig/);
  expect(secondRow).toHaveTextContent(/Mutiger Panda.*Noch nicht/);
});

test('shows the accuracy and the most helped exercises once closed', async () => {
  await renderAssignment({ state: 'closed', statistics });

  expect(await screen.findByText('Wie viel ist 7 + 5?')).toBeOnTheScreen();
  expect(screen.getByText('4 von 6 brauchten Hilfe')).toBeOnTheScreen();
  expect(screen.getByText('85 %')).toBeOnTheScreen();
});

test('warns before closing with fewer than 5 results', async () => {
  await renderAssignment();

  await pressControl('Aufgabe abschließen');

  expect(screen.getByText(/Deshalb wird es keine Auswertung geben/)).toBeOnTheScreen();
});
