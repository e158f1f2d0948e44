/** The fixtures are data as released versions stored it. Never edit them: add a migration. */
import { parsePack } from '@/domain/packs/packJson';
import { getTotalStars } from '@/domain/progress/progress';
import deviceStorageV1 from '@/test/fixtures/deviceStorage.v1.json';
import packV1 from '@/test/fixtures/pack.v1.json';
import { createMemoryStorage, createTestServices, startStores } from '@/test/testServices';

describe('device storage of format version 1', () => {
  let stores;
  let practice;

  beforeEach(async () => {
    const entries = Object.entries(deviceStorageV1).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    stores = await startStores(
      createTestServices({ keyValueStorage: createMemoryStorage(new Map(entries)) }),
    );
    practice = stores.profiles
      .getPracticeStore(stores.profiles.getState().profiles[0].id)
      .getState();
  });

  test.each([
    ['activePacks', 'activePacks'],
    ['ads', 'ads'],
    ['adultLockout', 'adultGate'],
    ['classLinks', 'classLinks'],
    ['entitlement', 'entitlement'],
    ['profiles', 'profiles'],
    ['session/parent', 'familySession'],
    ['session/teacher', 'teacherSession'],
    ['settings', 'settings'],
  ])('opens the value of %s whole', (key, storeName) => {
    expect(stores[storeName].getState()).toMatchObject(deviceStorageV1[key].data);
  });

  test('keeps the stars', () => {
    expect(getTotalStars(practice.progress)).toBe(30);
  });

  test('keeps the unfinished set', () => {
    expect(practice.sets).toMatchObject([{ exerciseIndex: 1, flow: { helpStepCount: 1 } }]);
  });

  test('keeps the upload queue', () => {
    expect(practice).toMatchObject({ attemptCount: 11, syncCursor: { uploadOffset: 10 } });
  });
});

test('opens a pack of format version 1 whole', () => {
  expect(parsePack(JSON.stringify(packV1), 'mathematics-2-free')).toEqual(packV1);
});
