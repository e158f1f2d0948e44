import { getTotalStars } from '@/domain/progress/progress';
import { createAttempt, createProgress } from '@/test/factories';
import { createMemoryStorage } from '@/test/testServices';

import { AttemptLog } from './attemptLog';

function createAttempts(count) {
  return Array.from({ length: count }, (_, index) =>
    createAttempt({ at: new Date(Date.UTC(2027, 0, 4, 0, index)).toISOString() }),
  );
}

async function openLog(storage, attempts = []) {
  const log = new AttemptLog(storage, 'p');
  await log.load();
  await log.mergeAttempts(attempts);
  return log;
}

test('restores the progress after a restart', async () => {
  const storage = createMemoryStorage();
  const attempts = createAttempts(130);
  const log = await openLog(storage);
  for (const attempt of attempts) await log.mergeAttempts([attempt]);
  expect((await openLog(storage)).progress).toEqual(createProgress(attempts));
});

test('reads only the snapshot and the last chunk at start-up', async () => {
  const storage = createMemoryStorage();
  await openLog(storage, createAttempts(950));
  const getItem = jest.spyOn(storage, 'getItem');
  await openLog(storage);
  expect(getItem.mock.calls.flat()).toEqual(['profile/p/snapshot', 'profile/p/attempts/9']);
});

test('skips attempts that it already holds', async () => {
  const attempts = createAttempts(250);
  const log = await openLog(createMemoryStorage(), attempts.slice(0, 240));
  await log.mergeAttempts(attempts);
  expect(log.length).toBe(250);
});

test('recomputes a topic when an earlier attempt arrives', async () => {
  const attempts = createAttempts(150);
  const earlierAttempt = createAttempt({ localDate: '2026-12-01', correct: false });
  const log = await openLog(createMemoryStorage(), attempts);
  await log.mergeAttempts([earlierAttempt]);
  expect(log.progress).toEqual(createProgress(earlierAttempt, attempts));
});

test('reads a range across chunks', async () => {
  const attempts = createAttempts(300);
  const log = await openLog(createMemoryStorage(), attempts);
  expect(await log.readAttempts(90, 120)).toEqual(attempts.slice(90, 210));
});

test('rebuilds a damaged snapshot from the chunks', async () => {
  const storage = createMemoryStorage();
  await openLog(storage, createAttempts(200));
  storage.values.set('profile/p/snapshot', '{"formatVersion":1,"da');
  expect(getTotalStars((await openLog(storage)).progress)).toBe(600);
});

test('rejects a damaged chunk and names its key', async () => {
  const storage = createMemoryStorage(new Map([['profile/p/attempts/0', '[']]));
  await expect(openLog(storage)).rejects.toThrow('profile/p/attempts/0');
});

test('stores each attempt once when a merge is repeated after a failed write', async () => {
  const storage = createMemoryStorage();
  const attempts = createAttempts(250);
  const log = await openLog(storage);
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('disk full'));
  await log.mergeAttempts(attempts).catch(() => log.mergeAttempts(attempts));
  expect(await log.readAttempts(0)).toEqual(attempts);
});
