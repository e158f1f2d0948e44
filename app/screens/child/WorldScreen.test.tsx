import { fireEvent, screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import { pressControl, renderToday, seedProfile } from '@/test/renderApp';
import { submitChoice } from '@/test/renderPlayer';
import { createTestServices } from '@/test/testServices';

async function renderWorld(worldName, profileOptions = {}) {
  const services = await renderToday(profileOptions);
  await pressControl('Fächer', 'tab');
  await pressControl(worldName);
  return services;
}

test('marks a finished topic with its stars', async () => {
  await renderWorld(/Zahlenberge/, { attempts: createSetAttempts() });
  expect(
    screen.getByRole('button', { name: 'Plus bis 100, 15 Sterne, geschafft' }),
  ).toBeOnTheScreen();
});

test('locks a full topic on the free tier', async () => {
  await renderWorld(/Zahlenberge/);
  expect(screen.getByRole('button', { name: 'Die Uhr, Elternbereich' })).toBeOnTheScreen();
});

test('asks for a download when a topic needs speech', async () => {
  await renderWorld(/Hello-Hafen/);
  expect(screen.getByRole('button', { name: 'My body, Erst herunterladen' })).toBeOnTheScreen();
});

test("selects the profile's default difficulty", async () => {
  await renderWorld(/Zahlenberge/, { defaultDifficulty: 3 });
  expect(screen.getByRole('radio', { name: 'Knifflig' })).toBeChecked();
});

describe('after leaving a set of a chosen difficulty half way', () => {
  beforeEach(async () => {
    await renderWorld(/Zahlenberge/);
    await pressControl('Knifflig', 'radio');
    await pressControl(/^Minus bis 100/);
    await submitChoice('12');
    await pressControl('Übung schließen');
  });

  test('marks the topic as started', () => {
    expect(
      screen.getByRole('button', { name: 'Minus bis 100, 3 Sterne, angefangen' }),
    ).toBeOnTheScreen();
  });

  test('does not mark the topic at another difficulty', async () => {
    await pressControl('Leicht', 'radio');
    expect(screen.getByRole('button', { name: 'Minus bis 100, 3 Sterne' })).toBeOnTheScreen();
  });

  test('opens another topic at that difficulty on the next visit', async () => {
    await pressControl('Zurück');
    await pressControl(/Zahlenberge/);
    await pressControl(/^Plus bis 100/);
    // Exercises 13 to 18 of a test topic have difficulty 3.
    expect(screen.getByTestId(/\.exercise-1[3-8]$/)).toBeOnTheScreen();
  });

  test("keeps the profile's default in another world", async () => {
    await pressControl('Zurück');
    await pressControl(/Wörterwald/);
    expect(screen.getByRole('radio', { name: 'Leicht' })).toBeChecked();
  });
});

test("repeats the world's name in the top bar after scrolling past the scene", async () => {
  await renderWorld(/Zahlenberge/);
  fireEvent.scroll(screen.getByText('Zahlenberge'), {
    nativeEvent: { contentOffset: { x: 0, y: 400 } },
  });
  expect(screen.getAllByText('Zahlenberge')).toHaveLength(2);
});

test('plays the background sound', async () => {
  const { audio } = await renderWorld(/Zahlenberge/);
  expect(audio.setBackgroundSound).toHaveBeenLastCalledWith(true);
});

test('plays no background sound in calm mode', async () => {
  const { audio } = await renderWorld(/Zahlenberge/, { calmMode: true });
  expect(audio.setBackgroundSound).not.toHaveBeenCalled();
});

test("does not apply a sibling's calm mode", async () => {
  const services = createTestServices();
  await seedProfile(services, { pseudonym: 'swift-bear', avatarId: 'bear' });
  await renderToday({ calmMode: true }, services);
  await pressControl('Profil wechseln');
  await pressControl(/Flinker Bär/);
  await pressControl('Fächer', 'tab');
  expect(services.audio.setBackgroundSound).toHaveBeenLastCalledWith(true);
});

test('speaks an English title with the English voice', async () => {
  const { audio } = await renderWorld(/Hello-Hafen/, { readAloud: true });
  await pressControl('Thema vorlesen');
  expect(audio.speakText).toHaveBeenLastCalledWith('My body', 'en');
});

test.each([
  [/Zahlenberge/, /Die Uhr/, /^Dieses Thema ist zu/],
  [/Hello-Hafen/, /My body/, /^Das müssen Erwachsene erst laden/],
])('in %s, says why %s leads to the adult check', async (worldName, topicName, expected) => {
  const { audio } = await renderWorld(worldName, { readAloud: true });
  await pressControl(topicName);
  expect(audio.speakText).toHaveBeenLastCalledWith(expect.stringMatching(expected), 'de');
});

test('returns from the adult check with a tap on the owl', async () => {
  await renderWorld(/Zahlenberge/);
  await pressControl(/Die Uhr/);
  await pressControl(/^Dieses Thema ist zu/);
  expect(screen.getByRole('heading', { name: 'Zahlenberge' })).toBeOnTheScreen();
});
