import { getTotalStars } from '@/domain/progress/progress';
import { getMastery } from '@/domain/progress/topicProgress';
import { createProfileSettings, TOPIC_ID } from '@/test/factories';
import { openTestSet, playEvents } from '@/test/playSet';
import { createTestServices, startStores } from '@/test/testServices';

let services;
let stores;
let profileId;

beforeEach(async () => {
  services = createTestServices();
  stores = await startStores(services);
  profileId = (await stores.profiles.addProfile(createProfileSettings())).id;
});

function play(events, request = {}) {
  return playEvents({ stores, services }, { profileId, ...request }, events);
}

async function reopenSet(request = {}) {
  const device = { stores: await startStores(services), services };
  return openTestSet(device, { profileId, ...request });
}

async function getStarsAfterRestart() {
  const { profiles } = await startStores(services);
  return getTotalStars(profiles.getPracticeStore(profileId).getState().progress);
}

test('keeps the stars of an unfinished set after a restart', async () => {
  await play(['correct', 'correct', 'correct', 'helpRequested']);
  expect(await getStarsAfterRestart()).toBe(9);
});

test('resumes at the same exercise and help step after a restart', async () => {
  await play(['correct', 'correct', 'correct', 'helpRequested']);
  expect(await reopenSet()).toMatchObject({ exerciseIndex: 3, flow: { helpStepCount: 1 } });
});

test('resumes a set after another topic was practised', async () => {
  const set = await play(['correct', 'helpRequested']);
  await play(['correct'], { topicId: 'german-2-nomen' });
  expect(await reopenSet({ topicId: TOPIC_ID })).toEqual(set);
});

test("starts a sibling's set of the same topic at the first exercise", async () => {
  const sibling = await stores.profiles.addProfile(createProfileSettings());
  await play(['correct', 'correct', 'helpRequested']);
  expect(await reopenSet({ profileId: sibling.id })).toMatchObject({
    exerciseIndex: 0,
    attempts: [],
  });
});

test('does not resume free practice from an assignment card', async () => {
  await play(['correct']);
  expect(await reopenSet({ assignmentId: 'homework' })).toMatchObject({
    assignmentId: 'homework',
    attempts: [],
  });
});

test('keeps an answer when the process ends before the log is written', async () => {
  const { setItem } = services.keyValueStorage;
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('terminated'));
  await expect(play(['correct'])).rejects.toThrow('terminated');
  expect(await getStarsAfterRestart()).toBe(3);
});

test('removes every key of a deleted profile', async () => {
  await play(['correct']);
  await stores.profiles.deleteProfile(profileId);
  expect(JSON.stringify([...services.keyValueStorage.values])).not.toContain(profileId);
});

test("resumes a profile's set after a sibling practised the same topic", async () => {
  const sibling = await stores.profiles.addProfile(createProfileSettings());
  await play(['correct', 'correct', 'helpRequested']);
  await play(['correct'], { profileId: sibling.id });
  expect(await reopenSet()).toMatchObject({ exerciseIndex: 2 });
});

test('starts on a full disk after a deletion was interrupted', async () => {
  const { keyValueStorage } = services;
  jest.spyOn(keyValueStorage, 'multiRemove').mockRejectedValueOnce(new Error('terminated'));
  await expect(stores.profiles.deleteProfile(profileId)).rejects.toThrow('terminated');
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  expect((await startStores(services)).profiles.getState().profiles).toEqual([]);
});

describe('after two sets on a clock that was a year ahead', () => {
  const SOLVED_SET = Array(5).fill('correct');
  const HELPED_SET = Array(5).fill(['helpRequested', 'correct']).flat();

  function getPlayedTopicProgress() {
    return stores.profiles.getPracticeStore(profileId).getState().progress.topics[TOPIC_ID];
  }

  beforeEach(async () => {
    for (const time of ['2028-01-11T10:00:00Z', '2028-01-12T10:00:00Z']) {
      services.clock.now = new Date(time);
      await play(HELPED_SET);
    }
    services.clock.now = new Date('2027-01-13T10:00:00Z');
  });

  test("a new set counts as today's review", async () => {
    await play(SOLVED_SET);
    expect(getPlayedTopicProgress()).toMatchObject({
      lastFinishedDate: '2027-01-13',
      reviewedDate: '2027-01-13',
    });
  });

  test('a new set changes the mastery', async () => {
    await play(SOLVED_SET);
    expect(getMastery(getPlayedTopicProgress())).toBe(75);
  });
});
