import { ApiError, ignoreErrorCodes } from '@/api/client';
import type { ServerEvent } from '@/api/liveUpdates';

import type { SessionStore } from '../account/sessionStore';
import type { ClassLinksStore } from '../classLinksStore';
import type { ProfilesStore } from '../profilesStore';
import { downloadAttempts, uploadQueuedAttempts } from './syncAttempts';
import { downloadClassLinks, uploadUnlinks } from './syncClassLinks';
import { downloadProfiles, uploadProfiles } from './syncProfiles';

export interface SyncedStores {
  classLinks: ClassLinksStore;
  familySession: SessionStore;
  profiles: ProfilesStore;
}

/** A part of the family's data that is downloaded on its own. */
export type Resource = 'profiles' | 'classLinks' | `attempts/${string}`;

export function listChangedResources(event: ServerEvent): Resource[] {
  // A new pseudonym or a deletion also changes the profile's memberships.
  if (event.name === 'family:changed') return ['profiles', 'classLinks'];
  if (event.name === 'assignments:changed') return ['classLinks'];
  if (event.name === 'attempts:changed') return [`attempts/${event.profileId}`];
  return [];
}

/** Uploads every queue, and downloads the resources for which `isStale` is true. */
export async function syncFamily(
  { classLinks, familySession, profiles }: SyncedStores,
  isStale: (resource: Resource) => boolean,
): Promise<void> {
  const { sendRequest } = familySession;
  const { status, account } = familySession.getState();
  const familyId = account?.familyId;
  if (status !== 'active' || !familyId) throw new ApiError('unauthorized');

  // Unlinks go first, so that a former teacher receives no further result.
  await uploadUnlinks(sendRequest, classLinks);
  await uploadProfiles(sendRequest, profiles, familyId);
  if (isStale('profiles')) await downloadProfiles(sendRequest, profiles);
  const practiceStores = profiles
    .getState()
    .profiles.filter((profile) => profile.familyId === familyId)
    .map(({ id }) => ({ profileId: id, store: profiles.getPracticeStore(id) }));
  for (const { store } of practiceStores) await uploadQueuedAttempts(sendRequest, store);
  for (const { store, profileId } of practiceStores) {
    if (!isStale(`attempts/${profileId}`)) continue;
    // The next download of the profiles removes a profile that another device has deleted.
    await ignoreErrorCodes(downloadAttempts(sendRequest, store, profileId), 'profile_deleted');
  }
  if (isStale('classLinks')) await downloadClassLinks(sendRequest, classLinks);
}
