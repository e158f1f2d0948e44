import { createProfileSettings } from '@/test/factories';
import { playEvents } from '@/test/playSet';
import {
  authenticate,
  createDevice,
  createSyncServer,
  getStars,
  listProfiles,
  PARENT,
  registerAccount,
  signIn,
} from '@/test/syncDevice';

import { completeFamilySignIn, findSignInConflict } from './familySignIn';
import { deleteFamilyData, signOutFamily } from './familySignOut';

let server;
let phone;
let profileId;

beforeEach(async () => {
  server = await createSyncServer();
  phone = await createDevice(server);
  profileId = (await phone.stores.profiles.addProfile(createProfileSettings())).id;
  await signIn(phone);
  await playEvents(phone, { profileId }, ['correct']);
});

describe('signing in on a device with 4 profiles of its own', () => {
  let tablet;
  beforeEach(async () => {
    tablet = await createDevice(server);
    for (let count = 0; count < 4; count += 1)
      await tablet.stores.profiles.addProfile(createProfileSettings());
  });

  test('offers all 5 profiles for deletion', async () => {
    const conflict = await findSignInConflict(
      tablet.stores,
      tablet.services,
      await authenticate(tablet),
    );
    expect(conflict.profiles).toHaveLength(5);
  });

  test("merges the device's profiles once the account's profile is deleted", async () => {
    const localIds = listProfiles(tablet).map(({ id }) => id);
    await completeFamilySignIn(tablet.stores, await authenticate(tablet), listProfiles(phone));
    await tablet.stores.sync.runSync();
    expect([...server.database.profiles.keys()]).toEqual(localIds);
  });
});

test("refuses to merge another account's profiles", async () => {
  const otherParent = { ...PARENT, email: 'other@example.org' };
  await registerAccount(server, otherParent);
  const session = await authenticate(phone, otherParent);
  expect(await findSignInConflict(phone.stores, phone.services, session)).toEqual({
    kind: 'otherAccount',
  });
});

test('uploads the queue before signing out', async () => {
  await signOutFamily(phone.stores, { discardsQueue: false });
  expect(getStars(await signIn(phone), profileId)).toBe(3);
});

test("leaves nothing of the account's profiles after signing out", async () => {
  await signOutFamily(phone.stores, { discardsQueue: false });
  expect(JSON.stringify([...phone.services.keyValueStorage.values])).not.toContain(profileId);
});

test('keeps a purchase after signing out', async () => {
  await phone.stores.entitlement.purchasePlan();
  await signOutFamily(phone.stores, { discardsQueue: false });
  expect(phone.stores.entitlement.getState().tier).toBe('full');
});

test("drops the account's entitlement although a refresh ends after the sign-out", async () => {
  let resolvePlan;
  phone.services.billing.getPlan.mockReturnValue(new Promise((resolve) => (resolvePlan = resolve)));
  const refresh = phone.stores.entitlement.refreshPlan();
  const signOut = signOutFamily(phone.stores, { discardsQueue: true });
  setTimeout(resolvePlan, 50, { tier: 'full', expiresAt: null });
  await Promise.all([refresh, signOut]);
  expect(phone.stores.entitlement.getState().tier).toBe('free');
});

describe('offline', () => {
  beforeEach(() => {
    phone.network.getFault = () => 'offline';
  });

  test('refuses to sign out with a queue', async () => {
    expect(await signOutFamily(phone.stores, { discardsQueue: false })).toBe('queueNotUploaded');
  });

  test('signs out when the parent discards the queue', async () => {
    expect(await signOutFamily(phone.stores, { discardsQueue: true })).toBe('signedOut');
  });

  test('keeps all data when the deletion cannot reach the server', async () => {
    await expect(deleteFamilyData(phone.stores)).rejects.toThrow('network_error');
    expect(getStars(phone, profileId)).toBe(3);
  });
});

test('completes a deletion whose first response was lost', async () => {
  phone.network.getFault = () => 'repeatedRequest';
  await deleteFamilyData(phone.stores);
  expect(listProfiles(phone)).toEqual([]);
});

test('tells another device that the account was deleted', async () => {
  const tablet = await signIn(await createDevice(server));
  await deleteFamilyData(phone.stores);
  await expect(tablet.stores.sync.runSync()).rejects.toThrow('account_deleted');
  expect(tablet.stores.familySession.getState().status).toBe('deleted');
});

test('drops a token that survived a reinstall', async () => {
  const { tokenStorage } = phone.services;
  await createDevice(server, { tokenStorage });
  expect(tokenStorage.values.size).toBe(0);
});

test('shows a new session as syncing from its first moment', async () => {
  const tablet = await createDevice(server);
  const syncStates = [];
  tablet.stores.familySession.subscribe(() => syncStates.push(tablet.stores.sync.getState()));
  await signIn(tablet);
  expect(syncStates).toMatchObject([{ isSyncing: true }]);
});
