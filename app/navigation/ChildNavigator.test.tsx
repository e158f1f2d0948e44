import * as Speech from 'expo-speech';

import { createDeviceAudioOutput } from '@/services/audio/deviceAudioOutput';
import { pressControl, renderToday } from '@/test/renderApp';
import { createTestServices } from '@/test/testServices';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

async function openMathematicsWorld() {
  await pressControl('Fächer', 'tab');
  await pressControl(/Zahlenberge/);
}

test('keeps the background sound when a world opens over the subjects', async () => {
  const { audio } = await renderToday();

  await openMathematicsWorld();

  expect(audio.setBackgroundSound).toHaveBeenLastCalledWith(true);
});

test("speaks only the world's line once it opens over the subjects", async () => {
  let queuedTexts = [];
  Speech.speak.mockImplementation((text) => queuedTexts.push(text));
  Speech.stop.mockImplementation(() => (queuedTexts = []));
  await renderToday({ readAloud: true }, createTestServices({ audio: createDeviceAudioOutput(1) }));

  await openMathematicsWorld();

  expect(queuedTexts).toEqual([expect.stringContaining('Zahlenberge')]);
});
