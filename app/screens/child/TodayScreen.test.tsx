import { screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import {
  passAdultCheck,
  pressControl,
  renderToday,
  seedProfile,
  setAppState,
  setDeviceTime,
} from '@/test/renderApp';
import { submitChoice } from '@/test/renderPlayer';
import { createTestServices } from '@/test/testServices';

test('shows new topics to a new profile', async () => {
  await renderToday();
  expect(
    screen.getByRole('button', { name: 'Neu, Plus bis 100, Mathe, 0 Sterne' }),
  ).toBeOnTheScreen();
});

test('marks the card of a set that was left half way', async () => {
  await renderToday();
  await pressControl(/Plus bis 100/);
  await submitChoice('12');
  await pressControl('Übung schließen');
  expect(
    screen.getByRole('button', { name: 'Neu, Plus bis 100, Mathe, 3 Sterne, angefangen' }),
  ).toHaveTextContent(/1 von 5/);
});

test('leads to the worlds when no topic is left', async () => {
  await renderToday({ grade: 4 });
  expect(screen.getByRole('button', { name: 'Zu deinen Welten' })).toBeOnTheScreen();
});

test('speaks the greeting when read-aloud is on', async () => {
  const { audio } = await renderToday({ readAloud: true });
  expect(audio.speakText).toHaveBeenCalledWith(
    'Hallo, Flinker Fuchs! Womit magst du anfangen?',
    'de',
  );
});

test('stays silent when read-aloud is off', async () => {
  const { audio } = await renderToday({ readAloud: false });
  expect(audio.speakText).not.toHaveBeenCalled();
});

test('stops the greeting in the background', async () => {
  const { audio } = await renderToday({ readAloud: true });
  await setAppState('background');
  await setAppState('active');
  expect(audio.stopSpeech).toHaveBeenCalledTimes(1);
});

test("speaks a card's title", async () => {
  const { audio } = await renderToday({ readAloud: true, grade: 1 });
  await pressControl('Thema vorlesen');
  expect(audio.speakText).toHaveBeenLastCalledWith('Zahlen bis 10', 'de');
});

test("leads to the grade's downloads when read-aloud has no audio", async () => {
  await renderToday({ readAloud: true, grade: 1 });
  await pressControl(/^Soll ich dir die Aufgaben vorlesen/);
  await passAdultCheck();
  expect(screen.getByRole('heading', { name: 'Fächer für Klasse 1' })).toBeOnTheScreen();
});

describe('when nothing is new or due', () => {
  beforeEach(async () => {
    const topicId = 'mathematics-1-zahlen';
    const attempts = [
      ...createSetAttempts({ topicId, localDate: '2027-01-09' }),
      ...createSetAttempts({ topicId, localDate: '2027-01-10', isReview: true }),
    ];
    await renderToday({ grade: 1, attempts });
  });

  test('opens a mastered topic one difficulty higher', async () => {
    await pressControl(/^Etwas kniffliger, Zahlen bis 10/);
    // Exercises 7 to 12 of a test topic have difficulty 2.
    expect(screen.getByTestId(/\.exercise-(7|8|9|10|11|12)$/)).toBeOnTheScreen();
  });

  test('does not mark the suggestion as started for an easier set', async () => {
    await pressControl('Fächer', 'tab');
    await pressControl(/Zahlenberge/);
    await pressControl(/^Zahlen bis 10/);
    await submitChoice('12');
    await pressControl('Übung schließen');
    await pressControl('Zurück');
    await pressControl('Heute', 'tab');
    expect(screen.getByRole('button', { name: /^Etwas kniffliger/ })).toHaveAccessibleName(
      'Etwas kniffliger, Zahlen bis 10, Mathe, 33 Sterne',
    );
  });

  test('offers the worlds beside the suggestion', () => {
    expect(screen.getByRole('button', { name: 'Zu deinen Welten' })).toBeOnTheScreen();
  });
});

test("does not show a sibling's review", async () => {
  const services = createTestServices();
  await seedProfile(services, { pseudonym: 'swift-bear', avatarId: 'bear' });
  await renderToday({ attempts: createSetAttempts() }, services);
  await pressControl('Profil wechseln');
  await pressControl(/Flinker Bär/);
  expect(screen.getByRole('button', { name: /^Neu, Plus bis 100/ })).toBeOnTheScreen();
});

describe.each([
  ['2027-10-31', '2027-11-01'],
  ['2027-03-28', '2027-03-29'],
])('after a set at 00:30 on %s, when the clocks change', (localDate, nextDate) => {
  async function renderAfterSet() {
    const services = createTestServices();
    services.clock.now = new Date(`${localDate}T00:30`);
    const attempts = createSetAttempts({ localDate, at: services.clock.now.toISOString() });
    return renderToday({ attempts }, services);
  }

  test('shows no review at 23:30', async () => {
    await setDeviceTime(await renderAfterSet(), `${localDate}T23:30`);
    expect(screen.queryByRole('button', { name: /Wiederholen/ })).toBeNull();
  });

  test('shows the review when the app resumes at 00:05', async () => {
    const { clock } = await renderAfterSet();
    await setAppState('background');
    clock.now = new Date(`${nextDate}T00:05`);
    await setAppState('active');
    expect(
      screen.getByRole('button', { name: 'Wiederholen, Plus bis 100, Mathe, 15 Sterne' }),
    ).toBeOnTheScreen();
  });
});
