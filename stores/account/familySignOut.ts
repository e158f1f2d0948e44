import { deleteAccount } from '@/api/accountApi';
import { logout } from '@/api/authApi';
import { ignoreErrorCodes } from '@/api/client';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { Stores } from '../stores';

function listAccountProfileIds({ profiles }: Stores): string[] {
  return profiles
    .getState()
    .profiles.filter(({ familyId }) => familyId !== null)
    .map(({ id }) => id);
}

/** Counts the attempts, profile changes and unlinks of the account that the server lacks. */
export function countQueuedChanges(stores: Stores): number {
  const { changedProfileIds, deletedProfiles } = stores.profiles.getState();
  let count = deletedProfiles.length + stores.classLinks.getState().unlinkedMembershipIds.length;
  for (const profileId of listAccountProfileIds(stores)) {
    const { attemptCount, syncCursor } = stores.profiles.getPracticeStore(profileId).getState();
    count += attemptCount - syncCursor.uploadOffset;
    if (changedProfileIds.includes(profileId)) count += 1;
  }
  return count;
}

/** The session goes last: after an interruption the parent can repeat the action. */
async function removeFamilyData(stores: Stores, profileIds: string[]): Promise<void> {
  await stores.profiles.removeProfiles(profileIds);
  await stores.profiles.update((state) => ({ ...state, deletedProfiles: [] }));
  await stores.classLinks.update(stores.classLinks.getInitialState);
  await stores.entitlement.dropAccountPlan();
  await stores.familySession.clearSession();
}

/** Uploads the queue and removes the account's profiles from the device. */
export async function signOutFamily(
  stores: Stores,
  { discardsQueue }: { discardsQueue: boolean },
): Promise<'signedOut' | 'queueNotUploaded'> {
  // What counts is the queue that remains, whatever made the run fail.
  if (!discardsQueue) await stores.sync.runSync().catch(() => undefined);
  return stores.sync.runExclusive(async () => {
    if (!discardsQueue && countQueuedChanges(stores) > 0) return 'queueNotUploaded';
    // Offline, the token is deleted here and expires on the server.
    await logout(stores.familySession.sendRequest).catch(() => undefined);
    await removeFamilyData(stores, listAccountProfileIds(stores));
    return 'signedOut';
  });
}

/** Deletes the account, if there is one, then the family's data on the device. */
export function deleteFamilyData(stores: Stores): Promise<void> {
  return stores.sync.runExclusive(async () => {
    const { status } = stores.familySession.getState();
    if (status === 'active' || status === 'expired') {
      await ignoreErrorCodes(deleteAccount(stores.familySession.sendRequest), 'account_deleted');
    }
    await stores.downloads.removeAllPacks();
    await stores.ads.update(stores.ads.getInitialState);
    await stores.entitlement.update(() => FREE_ENTITLEMENT);
    const profileIds = stores.profiles.getState().profiles.map(({ id }) => id);
    await removeFamilyData(stores, profileIds);
  });
}
