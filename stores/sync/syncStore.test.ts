import { createAssignment } from '@/api/assignmentsApi';
import { createClass, getClassProgress } from '@/api/classesApi';
import { createAttempt, createProfileSettings, TOPIC_ID } from '@/test/factories';
import { playEvents } from '@/test/playSet';
import {
  createDevice,
  createSyncServer,
  getProgress,
  getStars,
  listProfiles,
  PARENT,
  registerAccount,
  signIn,
  waitForSync,
} from '@/test/syncDevice';
import { connectSocket, waitForDevices } from '@/test/syncSocket';

import { linkClass, unlinkClass } from '../account/classMembership';

let server;
let phone;
let profileId;

beforeEach(async () => {
  server = await createSyncServer();
  phone = await createDevice(server);
  profileId = (await phone.stores.profiles.addProfile(createProfileSettings())).id;
});

function solveExercises(device, count, request = {}) {
  return playEvents(device, { profileId, ...request }, Array(count).fill('correct'));
}

async function addSignedInDevice() {
  return signIn(await createDevice(server));
}

function countServerAttempts() {
  return server.database.profiles.get(profileId).attempts.size;
}

async function joinAssignedClass() {
  const teacher = await registerAccount(server, { ...PARENT, role: 'teacher' });
  const { id: classId, inviteCode } = await createClass(teacher, { name: '2b', grade: 2 });
  const assignment = await createAssignment(teacher, {
    classId,
    topicId: TOPIC_ID,
    difficulty: 1,
    dueDate: '2027-01-15',
  });
  await signIn(phone);
  const membership = await linkClass(phone.stores, { profileId, inviteCode });
  return { teacher, classId, assignment, membership };
}

test('uploads progress that was made before the sign-in', async () => {
  await solveExercises(phone, 5);
  await signIn(phone);
  expect(getStars(await addSignedInDevice(), profileId)).toBe(15);
});

test('has 5 rows and 15 stars after a lost response is retried', async () => {
  await signIn(phone);
  await solveExercises(phone, 5);
  phone.network.getFault = ({ url }) => (url === '/attempts/batch' ? 'lostResponse' : null);
  await expect(phone.stores.sync.runSync()).rejects.toThrow('network_error');
  phone.network.getFault = () => null;
  await phone.stores.sync.runSync();
  expect([countServerAttempts(), getStars(phone, profileId)]).toEqual([5, 15]);
});

describe('after two devices earn 15 and 9 stars offline and a third signs in', () => {
  let devices;
  beforeEach(async () => {
    const { assignment } = await joinAssignedClass();
    const tablet = await addSignedInDevice();
    await solveExercises(phone, 5, { assignmentId: assignment.id });
    await solveExercises(tablet, 3);
    for (const device of [tablet, phone, tablet]) await device.stores.sync.runSync();
    devices = [phone, tablet, await addSignedInDevice()];
  });

  test('all three show 24 stars', () => {
    expect(devices.map((device) => getStars(device, profileId))).toEqual([24, 24, 24]);
  });

  test('all three have the same mastery and assignment state', () => {
    const [first, ...others] = devices.map((device) => [
      getProgress(device, profileId),
      device.stores.classLinks.getState(),
    ]);
    expect(others).toEqual([first, first]);
  });
});

test('uploads a long queue oldest first in batches of 200', async () => {
  await signIn(phone);
  const attempts = Array.from({ length: 450 }, () => createAttempt({ profileId }));
  await phone.stores.profiles.getPracticeStore(profileId).mergeAttempts(attempts);
  const request = jest.spyOn(phone.services.http, 'request');
  await phone.stores.sync.runSync();
  const batches = request.mock.calls
    .filter(([{ url }]) => url === '/attempts/batch')
    .map(([{ data }]) => data.attempts);
  expect(batches).toEqual([attempts.slice(0, 200), attempts.slice(200, 400), attempts.slice(400)]);
});

test('does not upload a restored history again', async () => {
  await solveExercises(phone, 5);
  await signIn(phone);
  const tablet = await addSignedInDevice();
  const request = jest.spyOn(tablet.services.http, 'request');
  await tablet.stores.sync.runSync();
  expect(request).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/attempts/batch' }));
});

test('brings a changed setting to another device', async () => {
  await signIn(phone);
  const tablet = await addSignedInDevice();
  await tablet.stores.profiles.updateProfile(profileId, { grade: 3 });
  await waitForSync(tablet);
  await phone.stores.sync.runSync();
  expect(listProfiles(phone)).toMatchObject([{ grade: 3 }]);
});

test('lets a deletion win over queued attempts', async () => {
  await signIn(phone);
  const tablet = await addSignedInDevice();
  await solveExercises(phone, 5);
  await tablet.stores.profiles.deleteProfile(profileId);
  await waitForSync(tablet);
  await phone.stores.sync.runSync();
  expect(listProfiles(phone)).toEqual([]);
});

test('keeps the queue through a 401 and uploads it after the next sign-in', async () => {
  await signIn(phone);
  await solveExercises(phone, 5);
  server.database.accountsByToken.clear();
  await expect(phone.stores.sync.runSync()).rejects.toThrow('unauthorized');
  await signIn(phone);
  expect(countServerAttempts()).toBe(5);
});

test('keeps a profile on the device when another device filled the family', async () => {
  await signIn(phone);
  const tablet = await addSignedInDevice();
  for (let count = 1; count < 4; count += 1)
    await tablet.stores.profiles.addProfile(createProfileSettings());
  await tablet.stores.sync.runSync();
  const fifthProfile = await phone.stores.profiles.addProfile(createProfileSettings());
  await phone.stores.sync.runSync();
  expect(listProfiles(phone)).toContainEqual(fifthProfile);
});

describe('with two devices whose sockets are connected', () => {
  let tablet;
  beforeEach(async () => {
    await phone.stores.profiles.addProfile(createProfileSettings());
    await connectSocket(server, await signIn(phone));
    tablet = await addSignedInDevice();
    await connectSocket(server, tablet);
  });

  async function finishSet(device) {
    await solveExercises(device, 5);
    device.stores.sync.requestUpload();
    await waitForDevices([phone, tablet]);
  }

  function recordRequests(device) {
    const requests = [];
    device.services.http.interceptors.request.use((config) => {
      requests.push(`${config.method.toUpperCase()} ${config.url}`);
      return config;
    });
    return requests;
  }

  test('a finished set costs one request', async () => {
    const requests = recordRequests(phone);
    await finishSet(phone);
    expect(requests).toEqual(['POST /attempts/batch']);
  });

  test('the other device downloads only the attempts of that child', async () => {
    const requests = recordRequests(tablet);
    await finishSet(phone);
    expect(requests).toEqual([`GET /profiles/${profileId}/attempts`]);
  });

  test('a profile edit makes the other device download no attempts', async () => {
    const requests = recordRequests(tablet);
    await phone.stores.profiles.updateProfile(profileId, { grade: 3 });
    await waitForDevices([phone, tablet]);
    expect(requests).toEqual(['GET /family', 'GET /memberships', 'GET /assignments']);
  });

  test('a changed assignment downloads only the class links', async () => {
    const requests = recordRequests(phone);
    phone.stores.sync.handleChange({ name: 'assignments:changed', classId: 'class-1' });
    await waitForSync(phone);
    expect(requests).toEqual(['GET /memberships', 'GET /assignments']);
  });

  test('an event for a profile that was deleted meanwhile is no failure', async () => {
    phone.network.isEventLost = () => true;
    await tablet.stores.profiles.deleteProfile(profileId);
    await waitForSync(tablet);
    phone.stores.sync.handleChange({ name: 'attempts:changed', profileId });
    await waitForSync(phone);
    expect(phone.stores.sync.getState().failureCount).toBe(0);
  });

  test('a finished set also downloads once the socket is disconnected', async () => {
    phone.socket.disconnect();
    await finishSet(tablet);
    await finishSet(phone);
    expect(getStars(phone, profileId)).toBe(30);
  });

  test('a finished set repeats a download that failed', async () => {
    phone.network.getFault = () => 'serverError';
    await finishSet(tablet);
    phone.network.getFault = () => null;
    await finishSet(phone);
    expect(getStars(phone, profileId)).toBe(30);
  });
});

describe('an offline unlink', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await joinAssignedClass();
    phone.network.getFault = () => 'offline';
    await unlinkClass(phone.stores, fixture.membership.id);
    await waitForSync(phone);
  });

  test('hides the assignments at once', () => {
    expect(phone.stores.classLinks.getState().links).toEqual([]);
  });

  test('reaches the server on reconnect', async () => {
    phone.network.getFault = () => null;
    await phone.stores.sync.runSync();
    expect(await getClassProgress(fixture.teacher, fixture.classId)).toMatchObject({
      memberCount: 0,
    });
  });
});
