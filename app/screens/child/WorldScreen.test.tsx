import { screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import { pressControl, renderToday } from '@/test/renderApp';

jest.useFakeTimers();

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

test('plays the background sound', async () => {
  const { audio } = await renderWorld(/Zahlenberge/);
  expect(audio.setBackgroundSound).toHaveBeenLastCalledWith(true);
});

test('plays no background sound in calm mode', async () => {
  const { audio } = await renderWorld(/Zahlenberge/, { calmMode: true });
  expect(audio.setBackgroundSound).not.toHaveBeenCalled();
});
