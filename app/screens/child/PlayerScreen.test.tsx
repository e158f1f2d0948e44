import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';

import { getTotalStars } from '@/domain/progress/progress';
import { assignTopics, createPackDevice, FULL_TOPIC_ID } from '@/test/packDevice';
import { pressControl, renderApp, renderToday, seedProfile, setAppState } from '@/test/renderApp';
import { pressPlayerButton, submitChoice } from '@/test/renderPlayer';
import { createTestServices, startStores } from '@/test/testServices';

const openTopic = () => pressControl(/Plus bis 100/);

async function renderPlayerScreen(profileOptions = {}) {
  const services = await renderToday(profileOptions);
  await openTopic();
  return services;
}

async function solveExercises(exerciseCount) {
  for (let count = 0; count < exerciseCount; count += 1) {
    await submitChoice('12');
    await pressPlayerButton('Weiter');
  }
}

async function relaunchApp(services, profileName = /Flinker Fuchs/) {
  screen.unmount();
  await renderApp(services);
  await pressControl(profileName);
}

async function readStoredResult(services) {
  const { profiles } = await startStores(services);
  const [{ id }] = profiles.getState().profiles;
  const { attemptCount, progress } = profiles.getPracticeStore(id).getState();
  return { attemptCount, stars: getTotalStars(progress) };
}

/** Taps twice on the spot where submit and continue replace each other. */
async function doubleTapSubmit() {
  for (const delayMs of [150, 1000]) {
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: /^(Fertig|Weiter)$/ })),
    );
    await act(async () => jest.advanceTimersByTime(delayMs));
  }
}

/** Makes the write after `successCount` successful ones fail. */
function failStorageWrite({ keyValueStorage }, successCount) {
  const { setItem } = keyValueStorage;
  const spy = jest.spyOn(keyValueStorage, 'setItem');
  for (let count = 0; count < successCount; count += 1) spy.mockImplementationOnce(setItem);
  spy.mockRejectedValueOnce(new Error('Disk full'));
}

test('counts a double tap on a wrong answer once', async () => {
  await renderPlayerScreen();
  await pressControl('11', 'radio');
  await doubleTapSubmit();
  expect(screen.getAllByTestId('help-step')).toHaveLength(1);
});

test('counts a double tap on a correct answer once', async () => {
  const services = await renderPlayerScreen();
  await pressControl('12', 'radio');
  await doubleTapSubmit();
  expect(screen.getByRole('heading', { name: 'So geht der Weg' })).toBeOnTheScreen();
  expect(await readStoredResult(services)).toEqual({ attemptCount: 1, stars: 3 });
});

describe('after 3 exercises and a help step', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressHardwareBack = () => act(async () => addBackListener.mock.lastCall[1]());

  test.each([
    ['hardware back', pressHardwareBack],
    ['process termination', relaunchApp],
  ])('resumes exercise 4 with its help after %s', async (_, leavePlayer) => {
    const services = await renderPlayerScreen();
    await solveExercises(3);
    await pressPlayerButton('Hilfe');
    await leavePlayer(services);
    await openTopic();
    expect(screen.getByRole('progressbar', { name: 'Aufgabe 4 von 5' })).toBeOnTheScreen();
    expect(screen.getByText('Wie viel fehlt bis 10?')).toBeOnTheScreen();
    expect(await readStoredResult(services)).toEqual({ attemptCount: 3, stars: 9 });
  });
});

test("starts at exercise 1 where only a sibling's set is unfinished", async () => {
  const services = await renderPlayerScreen();
  await solveExercises(1);
  await seedProfile(services, { pseudonym: 'swift-bear', avatarId: 'bear' });
  await relaunchApp(services, /Flinker Bär/);
  await openTopic();
  expect(screen.getByRole('progressbar', { name: 'Aufgabe 1 von 5' })).toBeOnTheScreen();
});

test('returns to Today after a double tap on close', async () => {
  await renderPlayerScreen();
  const closeButton = screen.getByRole('button', { name: 'Übung schließen' });
  await act(async () => {
    fireEvent.press(closeButton);
    fireEvent.press(closeButton);
  });
  expect(screen.getByRole('tab', { name: 'Heute', selected: true })).toBeOnTheScreen();
});

test('ends on a summary with the stars of the set', async () => {
  await renderPlayerScreen();
  await solveExercises(5);
  expect(screen.getByText('Du hast 15 Sterne gesammelt.')).toBeOnTheScreen();
});

test('presents a newly unlocked outfit in the summary', async () => {
  await renderPlayerScreen();
  await solveExercises(5);
  expect(screen.getByText('Neues Kostüm: Entdeckerin')).toBeOnTheScreen();
});

test('continues from the summary to Today', async () => {
  await renderPlayerScreen();
  await solveExercises(5);
  await pressPlayerButton('Weiter');
  expect(await screen.findByRole('tab', { name: 'Heute', selected: true })).toBeOnTheScreen();
});

test("scrolls Today back to the owl when the plan's last card is finished", async () => {
  await renderToday({ grade: 1 });
  await pressControl(/Zahlen bis 10/);
  await solveExercises(4);
  ScrollView.prototype.scrollTo.mockClear();
  await submitChoice('12');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
});

test('shows the summary without confetti in calm mode', async () => {
  await renderPlayerScreen({ calmMode: true });
  await solveExercises(5);
  expect(screen.getByTestId('set-summary')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

test('opens the topic on retry after its pack could not be read', async () => {
  const { bundledContent } = createTestServices();
  const openPack = jest.fn(bundledContent.openPack).mockRejectedValueOnce(new Error('Read failed'));
  await renderToday({}, createTestServices({ bundledContent: { ...bundledContent, openPack } }));
  await openTopic();
  await pressControl('Noch einmal versuchen');
  expect(screen.getByRole('heading', { name: 'Wie viel ist 7 + 5?' })).toBeOnTheScreen();
});

describe('homework on a locked topic whose class is unlinked during the set', () => {
  /** Has the fields of every response that a sync reads. */
  const EMPTY_SYNC_RESPONSE = {
    profiles: [],
    deletedProfileIds: [],
    rejected: [],
    attempts: [],
    memberships: [],
    assignments: [],
  };

  async function renderUnlinkedHomework() {
    const { services, stores } = await createPackDevice([FULL_TOPIC_ID]);
    await assignTopics(stores, [FULL_TOPIC_ID], (await seedProfile(services)).id);
    await stores.familySession.saveSession({ token: 'token', account: { id: 'a', familyId: 'f' } });
    await renderApp(services);
    await pressControl(/Flinker Fuchs/);
    await pressControl(/Die Uhr/);
    await setAppState('background');
    services.http.defaults.adapter = async () => ({ data: EMPTY_SYNC_RESPONSE });
    await setAppState('active');
    return services;
  }

  test('still earns stars', async () => {
    const services = await renderUnlinkedHomework();
    await submitChoice('12');
    expect(await readStoredResult(services)).toEqual({ attemptCount: 1, stars: 3 });
  });

  test('cannot be opened again', async () => {
    await renderUnlinkedHomework();
    await pressControl('Übung schließen');
    expect(screen.queryByRole('button', { name: /Die Uhr/ })).toBeNull();
  });
});

describe('a failed save', () => {
  test('keeps the task and its answer', async () => {
    failStorageWrite(await renderPlayerScreen(), 0);
    await submitChoice('12');
    await pressControl('Zurück');
    expect(screen.getByRole('radio', { name: '12' })).toBeChecked();
  });

  test.each([0, 1])('records one attempt on retry after %i successful writes', async (count) => {
    const services = await renderPlayerScreen();
    failStorageWrite(services, count);
    await submitChoice('12');
    await pressControl('Noch einmal versuchen');
    expect(await readStoredResult(services)).toEqual({ attemptCount: 1, stars: 3 });
  });

  test('keeps a committed attempt when the child then answers differently', async () => {
    failStorageWrite(await renderPlayerScreen(), 1);
    await submitChoice('12');
    await pressControl('Zurück');
    await submitChoice('11');
    expect(screen.getByText('3 Sterne für dich')).toBeOnTheScreen();
  });
});
