/**
 * A model-based test: random commands drive the real stores of three devices through network,
 * socket, server and storage faults. It runs `SEQUENCE_COUNT` seeds from `FIRST_SEED` on.
 */
import { range } from 'es-toolkit';

import { createRandom } from '@/domain/random';
import { createProfileSettings, createProgress, createSetAttempts } from '@/test/factories';
import { playEvents } from '@/test/playSet';
import { connectSocket, waitForDevices } from '@/test/syncSocket';
import {
  createDevice,
  createSyncServer,
  getProgress,
  getStars,
  listProfiles,
  signIn,
} from '@/test/syncDevice';
import { createMemoryStorage, startStores } from '@/test/testServices';

import { signOutFamily } from '../account/familySignOut';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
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

async function restartDevice({ device }) {
  device.socket?.disconnect();
  device.stores = await startStores(device.services);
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
  uploadQueue: ({ device }) => device.stores.sync.requestUpload(),
  connectSocket: ({ server, device }) => connectSocket(server, device),
  disconnectSocket: ({ device }) => device.socket?.disconnect(),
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
  restartDevice,
  signOut: ({ device }) => signOutFamily(device.stores, { discardsQueue: false }),
  revokeTokens: ({ server }) => server.database.accountsByToken.clear(),
};

const WEIGHTED_COMMANDS = [
  ...Array(8).fill(COMMANDS.answerExercises),
  ...Array(5).fill(COMMANDS.uploadQueue),
  ...Array(4).fill(COMMANDS.syncDevice),
  ...Array(2).fill(COMMANDS.connectSocket),
  ...Object.values(COMMANDS),
];

/** Returns the function that ends the faults, and restarts the device after a termination. */
function injectFaults(device, random) {
  const storage = device.services.keyValueStorage;
  const faultPercent = random.pickItem([0, 0, 15, 100]);
  const storageFault = random.pickItem([null, null, null, 'termination', 'fullDisk']);
  device.network.getFault = () =>
    random.nextInteger(1, 100) <= faultPercent ? random.pickItem(NETWORK_FAULTS) : null;
  device.network.isEventLost = () => random.nextInteger(1, 100) <= faultPercent;
  storage.remainingWriteCount = storageFault ? random.nextInteger(0, 8) : Infinity;

  return async () => {
    const isTerminated = storageFault === 'termination' && storage.remainingWriteCount <= 0;
    storage.remainingWriteCount = Infinity;
    device.network.getFault = () => null;
    device.network.isEventLost = () => false;
    if (isTerminated) await restartDevice({ device });
  };
}

/** The other devices have faults too, because the command's events start runs on them. */
async function runFaultyCommand({ devices, random, ...context }) {
  const faultRemovers = devices.map((device) => injectFaults(device, random));
  const device = random.pickItem(devices);
  // The clocks of the devices differ, and they also jump backwards.
  const { clock } = device.services;
  clock.now = new Date(clock.now.getTime() + random.nextInteger(-6, 40) * 3_600_000);

  const profileId = random.shuffleItems(listProfiles(device))[0]?.id;
  try {
    await random.pickItem(WEIGHTED_COMMANDS)({ device, random, profileId, ...context });
  } catch (error) {
    if (!INJECTED_ERROR_PATTERN.test(error.message)) throw error;
  }
  await waitForDevices(devices);
  for (const removeFaults of faultRemovers) await removeFaults();
}

function getStarsByProfile(device) {
  return new Map(listProfiles(device).map(({ id }) => [id, getStars(device, id)]));
}

function expectNoLostStars(device, previousStars) {
  for (const [profileId, stars] of getStarsByProfile(device)) {
    expect(stars).toBeGreaterThanOrEqual(previousStars.get(profileId) ?? 0);
  }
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
  await connectSocket(server, await signIn(devices[0]));
  await connectSocket(server, await signIn(devices[1]));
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

test.each(range(FIRST_SEED, FIRST_SEED + SEQUENCE_COUNT))(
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
      const previousStars = devices.map(getStarsByProfile);
      await runFaultyCommand({ devices, random, server, model });
      devices.forEach((device, index) => expectNoLostStars(device, previousStars[index]));
    }
    // Each device connects once, so it gets the later devices' changes through events alone.
    for (const device of devices) await connectSocket(server, await signIn(device));
    await waitForDevices(devices);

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
