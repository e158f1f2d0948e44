import { createRequestSender } from '@/api/client';
import { getFamily } from '@/api/familyApi';
import type { Schemas } from '@/api/types';
import { type ChildProfile, MAX_PROFILE_COUNT } from '@/domain/profile';
import type { Services } from '@/services/services';

import type { Stores } from '../stores';

export type SignInConflict =
  /** The device holds profiles of another account, whose session has ended. They never move. */
  | { kind: 'otherAccount' }
  /** Device and account together have more than four profiles. */
  | { kind: 'profileLimit'; profiles: ChildProfile[] };

/** Checks whether the device's profiles can be merged into the account of `session`. */
export async function findSignInConflict(
  stores: Stores,
  { http }: Pick<Services, 'http'>,
  session: Schemas['Session'],
): Promise<SignInConflict | null> {
  const family = await getFamily(createRequestSender(http, session.token));
  const { profiles: deviceProfiles, deletedProfiles } = stores.profiles.getState();
  if (deviceProfiles.some(({ familyId }) => familyId !== null && familyId !== family.id)) {
    return { kind: 'otherAccount' };
  }

  const deletedIds = [...family.deletedProfileIds, ...deletedProfiles.map(({ id }) => id)];
  const profilesById = new Map(
    [...family.profiles, ...deviceProfiles].map((profile) => [profile.id, profile]),
  );
  const profiles = [...profilesById.values()].filter(({ id }) => !deletedIds.includes(id));
  return profiles.length > MAX_PROFILE_COUNT ? { kind: 'profileLimit', profiles } : null;
}

/** Stores `session` and starts the merge. `deletedProfiles` resolves a `profileLimit` conflict. */
export async function completeFamilySignIn(
  { familySession, profiles, sync }: Stores,
  session: Schemas['Session'],
  deletedProfiles: ChildProfile[] = [],
): Promise<void> {
  const signIn = sync.runExclusive(async () => {
    for (const profile of deletedProfiles)
      await profiles.deleteProfile(profile.id, profile.familyId);
    await familySession.saveSession(session);
  });
  // Queued at once, so that the new session never shows as synced before its first run.
  sync.runSync().catch(() => undefined);
  await signIn;
}
