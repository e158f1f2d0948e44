import { screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import { renderToday, setDeviceTime } from '@/test/renderApp';
import { createTestServices } from '@/test/testServices';

jest.useFakeTimers();

test('shows new topics to a new profile', async () => {
  await renderToday();
  expect(
    screen.getByRole('button', { name: 'Neu, Plus bis 100, Mathe, 0 Sterne' }),
  ).toBeOnTheScreen();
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

  test('shows the review at 00:05', async () => {
    await setDeviceTime(await renderAfterSet(), `${nextDate}T00:05`);
    expect(
      screen.getByRole('button', { name: 'Wiederholen, Plus bis 100, Mathe, 15 Sterne' }),
    ).toBeOnTheScreen();
  });
});
