import { z } from 'zod';

import { DEFAULT_OUTFIT_ID } from '@/domain/outfits';
import {
  type ChildProfile,
  childProfileSchema,
  MAX_PROFILE_COUNT,
  type ProfileSettings,
} from '@/domain/profile';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';
import { createPracticeStore, type PracticeStore } from './practice/practiceStore';

const profilesStateSchema = z.object({
  profiles: z.array(childProfileSchema),
  /** Profiles whose settings the server has not received. */
  changedProfileIds: z.array(z.string()),
  /** Deletions that the server has not received. */
  deletedProfiles: z.array(z.object({ id: z.string(), familyId: z.string() })),
  /** Removed profiles whose practice data may still be on the device. */
  unpurgedProfileIds: z.array(z.string()),
});
export type ProfilesState = z.infer<typeof profilesStateSchema>;

type ProfileChanges = Partial<ProfileSettings & Pick<ChildProfile, 'outfitId'>>;

export interface ProfilesStore extends PersistedStore<ProfilesState> {
  getPracticeStore(profileId: string): PracticeStore;
  addProfile(settings: ProfileSettings): Promise<ChildProfile>;
  updateProfile(profileId: string, changes: ProfileChanges): Promise<void>;
  /**
   * Deletes the profile here and queues its deletion for the server.
   * `remoteFamilyId` is needed only for a profile that is not on this device.
   */
  deleteProfile(profileId: string, remoteFamilyId?: string | null): Promise<void>;
  /** Removes profiles from this device only. */
  removeProfiles(profileIds: string[]): Promise<void>;
}

function omitProfiles(state: ProfilesState, profileIds: string[]): ProfilesState {
  return {
    ...state,
    profiles: state.profiles.filter(({ id }) => !profileIds.includes(id)),
    changedProfileIds: state.changedProfileIds.filter((id) => !profileIds.includes(id)),
    unpurgedProfileIds: [...state.unpurgedProfileIds, ...profileIds],
  };
}

/** `onEdit` is called after each addition, change or deletion by the user. */
export function createProfilesStore(
  { keyValueStorage, createId, getCurrentTime }: Services,
  onEdit: () => void,
): ProfilesStore {
  const store = createPersistedStore(keyValueStorage, {
    key: 'profiles',
    schema: profilesStateSchema,
    initialState: {
      profiles: [],
      changedProfileIds: [],
      deletedProfiles: [],
      unpurgedProfileIds: [],
    },
  });
  const practiceStores = new Map<string, PracticeStore>();

  function getPracticeStore(profileId: string): PracticeStore {
    const practiceStore =
      practiceStores.get(profileId) ?? createPracticeStore(keyValueStorage, profileId);
    practiceStores.set(profileId, practiceStore);
    return practiceStore;
  }

  async function purgePracticeData(): Promise<void> {
    for (const profileId of store.getState().unpurgedProfileIds) {
      await getPracticeStore(profileId).destroy();
      practiceStores.delete(profileId);
      await store.update((state) => ({
        ...state,
        unpurgedProfileIds: state.unpurgedProfileIds.filter((id) => id !== profileId),
      }));
    }
  }

  return {
    ...store,
    getPracticeStore,
    async load() {
      await store.load();
      // A full disk must not prevent the start. The next start or deletion repeats the purge.
      await purgePracticeData().catch(() => undefined);
      await Promise.all(store.getState().profiles.map(({ id }) => getPracticeStore(id).load()));
    },
    async addProfile(settings) {
      const profile: ChildProfile = {
        ...settings,
        id: createId(),
        familyId: null,
        outfitId: DEFAULT_OUTFIT_ID,
        createdAt: getCurrentTime().toISOString(),
      };
      await store.update((state) => {
        if (state.profiles.length >= MAX_PROFILE_COUNT) {
          throw new RangeError(`The profile count is limited to ${MAX_PROFILE_COUNT}`);
        }
        return {
          ...state,
          profiles: [...state.profiles, profile],
          changedProfileIds: [...state.changedProfileIds, profile.id],
        };
      });
      onEdit();
      return profile;
    },
    async updateProfile(profileId, changes) {
      await store.update((state) => ({
        ...state,
        profiles: state.profiles.map((profile) =>
          profile.id === profileId ? { ...profile, ...changes } : profile,
        ),
        changedProfileIds: [...new Set([...state.changedProfileIds, profileId])],
      }));
      onEdit();
    },
    async deleteProfile(profileId, remoteFamilyId) {
      await store.update((state) => {
        const familyId =
          state.profiles.find(({ id }) => id === profileId)?.familyId ?? remoteFamilyId;
        return {
          ...omitProfiles(state, [profileId]),
          deletedProfiles: state.deletedProfiles.concat(
            familyId ? { id: profileId, familyId } : [],
          ),
        };
      });
      await purgePracticeData();
      onEdit();
    },
    async removeProfiles(profileIds) {
      await store.update((state) => omitProfiles(state, profileIds));
      await purgePracticeData();
    },
  };
}
