import { act, screen } from '@testing-library/react-native';

import { createClassAssignment } from '@/test/classFactories';
import { pressControl } from '@/test/renderApp';
import { renderClass } from '@/test/renderTeacherMode';
import { createClassResponses } from '@/test/teacherDevice';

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

test('keeps the loaded class on screen while offline', async () => {
  const { services } = await renderClass();

  await act(async () => services.connectivity.setState({ isOnline: false }));

  expect(screen.getByText('Sie sehen den zuletzt geladenen Stand.')).toBeOnTheScreen();
  expect(screen.getByText('K7M4XP')).toBeOnTheScreen();
});

test('reports a class that another device deleted', async () => {
  const { server } = await renderClass();
  server.responses['GET /classes/class-1'] = { errorCode: 'not_found' };

  await act(async () => server.emitChange());

  expect(await screen.findByText('Diese Klasse wurde gelöscht')).toBeOnTheScreen();
});

test('disables new assignments at 10 open ones', async () => {
  const assignments = Array.from({ length: 10 }, (_, index) =>
    createClassAssignment({ id: `assignment-${index}` }),
  );
  await renderClass({ assignments });

  expect(screen.getByRole('button', { name: 'Neue Aufgabe' })).toBeDisabled();
  expect(screen.getByText(/^Höchstens 10 offene Aufgaben/)).toBeOnTheScreen();
});

test('keeps the dialog open when removing a member fails', async () => {
  await renderClass();
  await pressControl('Kinder', 'radio');
  await pressControl('Mutiger Panda entfernen');

  await pressControl('Entfernen');

  expect(await screen.findByText(/^Keine Verbindung/)).toBeOnTheScreen();
  expect(screen.getByText('Mutiger Panda entfernen?')).toBeOnTheScreen();
});
