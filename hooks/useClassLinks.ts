import { useStore } from 'zustand';

import type { ClassLink } from '@/domain/classLinks';
import type { ChildProfile } from '@/domain/profile';

import { useProfiles } from './useProfiles';
import { useStores } from './useStores';

export interface ProfileClassLink extends ClassLink {
  profile: ChildProfile;
}

export function useClassLinks(): ProfileClassLink[] {
  const links = useStore(useStores().classLinks, (state) => state.links);
  return useProfiles().flatMap((profile) =>
    links.filter(({ profileId }) => profileId === profile.id).map((link) => ({ ...link, profile })),
  );
}
