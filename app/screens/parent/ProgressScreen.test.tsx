import { screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import { pressControl, renderParentArea, seedProfile } from '@/test/renderApp';
import { createTestServices } from '@/test/testServices';

jest.useFakeTimers();

async function renderProgress(attempts) {
  const services = createTestServices();
  await seedProfile(services, { attempts });
  await renderParentArea(services);
  await pressControl(/^Fortschritt/);
}

test('explains an empty progress', async () => {
  await renderProgress([]);
  expect(screen.getByText('Noch nichts geübt')).toBeOnTheScreen();
});

test("charts today's exercises", async () => {
  await renderProgress(createSetAttempts({ localDate: '2027-01-11' }));
  expect(screen.getByRole('img', { name: 'Montag: 5 Aufgaben' })).toBeOnTheScreen();
});

test("opens a subject's mastery into its topics and due reviews", async () => {
  await renderProgress(createSetAttempts({ correctCount: 4 }));
  await pressControl(/^Mathe, 80/);
  expect(screen.getByText('Wiederholung fällig')).toBeOnTheScreen();
});

test('suggests help for a topic with low mastery', async () => {
  await renderProgress(createSetAttempts({ correctCount: 2 }));
  expect(screen.getByText(/mit Nudeln, Münzen oder Bausteinen/)).toBeOnTheScreen();
});
