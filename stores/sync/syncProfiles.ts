import { hasErrorCode, ignoreErrorCodes, type SendRequest } from '@/api/client';
import { deleteProfile, getFamily, saveProfile } from '@/api/familyApi';
import type { ChildProfile } from '@/domain/profile';

import type { ProfilesState, ProfilesStore } from '../profilesStore';

function findProfile(state: ProfilesState, profileId: string): ChildProfile | undefined {
  return state.profiles.find(({ id }) => id === profileId);
}

function setFamilyId(
  store: ProfilesStore,
  profileId: string,
  familyId: string | null,
): Promise<void> {
  return store.update((state) => ({
    ...state,
    profiles: state.profiles.map((profile) =>
      profile.id === profileId ? { ...profile, familyId } : profile,
    ),
  }));
}

async function uploadDeletions(
  sendRequest: SendRequest,
  store: ProfilesStore,
  familyId: string,
): Promise<void> {
  for (const deletion of store.getState().deletedProfiles) {
    if (deletion.familyId === familyId)
      await ignoreErrorCodes(deleteProfile(sendRequest, deletion.id), 'not_found');
    await store.update((state) => ({
      ...state,
      deletedProfiles: state.deletedProfiles.filter(({ id }) => id !== deletion.id),
    }));
  }
}

async function uploadProfile(
  sendRequest: SendRequest,
  store: ProfilesStore,
  profileId: string,
  familyId: string,
): Promise<void> {
  // The response may be lost, so the profile counts as the family's before it is sent.
  await setFamilyId(store, profileId, familyId);
  const profile = findProfile(store.getState(), profileId);
  try {
    if (profile) await saveProfile(sendRequest, profileId, profile);
  } catch (error) {
    if (hasErrorCode(error, 'profile_deleted')) return store.removeProfiles([profileId]);
    // Another device filled the family. The profile stays on this device until one is deleted.
    if (hasErrorCode(error, 'profile_limit_reached')) return setFamilyId(store, profileId, null);
    throw error;
  }
  await store.update((state) => {
    const wasEditedMeanwhile = findProfile(state, profileId) !== profile;
    if (wasEditedMeanwhile) return state;
    return {
      ...state,
      changedProfileIds: state.changedProfileIds.filter((id) => id !== profileId),
    };
  });
}

/** Local changes and deletions that are still queued take precedence over `serverProfiles`. */
function mergeServerProfiles(state: ProfilesState, serverProfiles: ChildProfile[]): ProfilesState {
  const queuedIds = [
    ...state.changedProfileIds,
    ...state.unpurgedProfileIds,
    ...state.deletedProfiles.map(({ id }) => id),
  ];
  const profilesById = new Map(state.profiles.map((profile) => [profile.id, profile]));
  for (const profile of serverProfiles) {
    if (!queuedIds.includes(profile.id)) profilesById.set(profile.id, profile);
  }
  return { ...state, profiles: [...profilesById.values()] };
}

export async function uploadProfiles(
  sendRequest: SendRequest,
  store: ProfilesStore,
  familyId: string,
): Promise<void> {
  await uploadDeletions(sendRequest, store, familyId);
  for (const profileId of store.getState().changedProfileIds) {
    await uploadProfile(sendRequest, store, profileId, familyId);
  }
}

export async function downloadProfiles(
  sendRequest: SendRequest,
  store: ProfilesStore,
): Promise<void> {
  const family = await getFamily(sendRequest);
  await store.removeProfiles(
    family.deletedProfileIds.filter((id) => findProfile(store.getState(), id)),
  );
  await store.update((state) => mergeServerProfiles(state, family.profiles));
}
