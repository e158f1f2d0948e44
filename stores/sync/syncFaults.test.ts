/**
 * A model-based test: random commands drive the real stores of three devices through network,
 * server and storage faults. `SEQUENCE_COUNT` sets the number of seeds.
 */
import { createRandom } from '@/domain/random';
import { createProfileSettings, createProgress, createSetAttempts } from '@/test/factories';
import { playEvents } from '@/test/playSet';
import {
  createDevice,
  createSyncServer,
  getProgress,
  getStars,
  listProfiles,
  signIn,
  waitForSync,
} from '@/test/syncDevice';
import { createMemoryStorage, startStores } from '@/test/testServices';

import { signOutFamily } from '../account/familySignOut';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);
const COMMAND_COUNT = 40;
const NETWORK_FAULTS = ['offline', 'serverError', 'lostResponse', 'repeatedRequest'];
const INJECTED_ERROR_PATTERN = /write refused|network_error|internal_error|unauthorized/;

/** Refuses every write once `remainingWriteCount` is used up, like a full disk or an ended process. */
function createFaultyStorage() {
  const memory = createMemoryStorage();
  const storage = { ...memory, remainingWriteCount: Infinity };
  for (const method of ['setItem', 'multiRemove']) {
    storage[method] = (...parameters) => {
      storage.remainingWriteCount -= 1;
      return storage.remainingWriteCount < 0
        ? Promise.reject(new Error('write refused'))
        : memory[method](...parameters);
    };
  }
  return storage;
}

/** Each command gets a device and, if the device has any, one of its profiles. */
const COMMANDS = {
  async answerExercises({ device, profileId, random, model }) {
    if (!profileId) return;
    const topicId = random.pickItem(['mathematics-2-plus', 'german-2-nomen']);
    const events = Array.from({ length: random.nextInteger(1, 7) }, () =>
      random.pickItem(['correct', 'correct', 'correct', 'incorrect', 'helpRequested']),
    );
    await playEvents(device, { profileId, topicId }, events, (savedSet) => {
      for (const attempt of savedSet.attempts) model.savedAttempts.set(attempt.id, attempt);
    });
  },
  async syncDevice({ device }) {
    const isSignedIn = device.stores.familySession.getState().status === 'active';
    await (isSignedIn ? device.stores.sync.runSync() : signIn(device));
  },
  async addProfile({ device, model }) {
    if (model.addedProfileCount === 4) return;
    model.addedProfileCount += 1;
    await device.stores.profiles.addProfile(createProfileSettings());
  },
  async editProfile({ device, profileId, random }) {
    if (profileId)
      await device.stores.profiles.updateProfile(profileId, { grade: random.nextInteger(1, 4) });
  },
  async deleteProfile({ device, profileId, model }) {
    if (!profileId) return;
    model.possiblyDeletedIds.add(profileId);
    await device.stores.profiles.deleteProfile(profileId);
    model.deletedIds.add(profileId);
  },
  signOut: ({ device }) => signOutFamily(device.stores, { discardsQueue: false }),
  revokeTokens: ({ server }) => server.database.accountsByToken.clear(),
};

const WEIGHTED_COMMANDS = [
  ...Array(8).fill(COMMANDS.answerExercises),
  ...Array(8).fill(COMMANDS.syncDevice),
  ...Object.values(COMMANDS),
];

async function runFaultyCommand({ device, random, ...context }) {
  const storage = device.services.keyValueStorage;
  const faultPercent = random.pickItem([0, 0, 15, 100]);
  const storageFault = random.pickItem([null, null, null, 'termination', 'fullDisk']);
  device.network.getFault = () =>
    random.nextInteger(1, 100) <= faultPercent ? random.pickItem(NETWORK_FAULTS) : null;
  storage.remainingWriteCount = storageFault ? random.nextInteger(0, 8) : Infinity;
  // The clocks of the devices differ, and they also jump backwards.
  const { clock } = device.services;
  clock.now = new Date(clock.now.getTime() + random.nextInteger(-6, 40) * 3_600_000);

  const profileId = random.shuffleItems(listProfiles(device))[0]?.id;
  try {
    await random.pickItem(WEIGHTED_COMMANDS)({ device, random, profileId, ...context });
  } catch (error) {
    if (!INJECTED_ERROR_PATTERN.test(error.message)) throw error;
  }
  await waitForSync(device);

  storage.remainingWriteCount = Infinity;
  device.network.getFault = () => null;
  if (storageFault === 'termination') device.stores = await startStores(device.services);
}

function getStarsByProfile(device) {
  return new Map(listProfiles(device).map(({ id }) => [id, getStars(device, id)]));
}

/** Starts near the end of the first log chunk, so that the sequence crosses it. */
async function setUpFamily(server) {
  const devices = [];
  for (let count = 0; count < 3; count += 1)
    devices.push(await createDevice(server, { keyValueStorage: createFaultyStorage() }));
  const { profiles } = devices[0].stores;
  const { id: profileId } = await profiles.addProfile(createProfileSettings());
  const history = Array.from({ length: 19 }, () => createSetAttempts({ profileId })).flat();
  await profiles.getPracticeStore(profileId).mergeAttempts(history);
  await signIn(devices[0]);
  await signIn(devices[1]);
  return devices;
}

async function expectConvergence(device, serverProfiles) {
  expect(new Set(listProfiles(device))).toEqual(
    new Set(serverProfiles.map(({ profile }) => profile)),
  );
  for (const { profile, attempts } of serverProfiles) {
    const log = await device.stores.profiles.getPracticeStore(profile.id).readAttempts(0);
    expect(log.map(({ id }) => id).sort()).toEqual([...attempts.keys()].sort());
    expect(getProgress(device, profile.id)).toEqual(createProgress([...attempts.values()]));
  }
}

test.each([...Array(SEQUENCE_COUNT).keys()])(
  'loses and doubles nothing in sequence %i',
  async (seed) => {
    const random = createRandom(`sequence-${seed}`);
    const server = await createSyncServer();
    const devices = await setUpFamily(server);
    const model = {
      savedAttempts: new Map(),
      addedProfileCount: 1,
      possiblyDeletedIds: new Set(),
      deletedIds: new Set(),
    };

    for (let count = 0; count < COMMAND_COUNT; count += 1) {
      const device = random.pickItem(devices);
      const previousStars = getStarsByProfile(device);
      await runFaultyCommand({ device, random, server, model });
      for (const [profileId, stars] of getStarsByProfile(device)) {
        expect(stars).toBeGreaterThanOrEqual(previousStars.get(profileId) ?? 0);
      }
    }
    for (const device of [...devices, ...devices]) await signIn(device);

    const { profiles } = server.database;
    for (const device of devices) await expectConvergence(device, [...profiles.values()]);
    const keptAttempts = [...model.savedAttempts.values()].filter(
      ({ profileId }) => !model.possiblyDeletedIds.has(profileId),
    );
    expect(
      keptAttempts.map(({ profileId, id }) => profiles.get(profileId)?.attempts.get(id)),
    ).toEqual(keptAttempts);
    expect([...model.deletedIds].filter((profileId) => profiles.has(profileId))).toEqual([]);
  },
);
