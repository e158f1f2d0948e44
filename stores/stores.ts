import { memoize } from 'es-toolkit/function/memoize';

import type { Services } from '@/services/services';

import { createSessionStore, type SessionStore } from './account/sessionStore';
import { type AdsStore, createAdsStore } from './adsStore';
import { type AdultGateStore, createAdultGateStore } from './adultGateStore';
import { type ClassLinksStore, createClassLinksStore } from './classLinksStore';
import { type ContentStore, createContentStore } from './contentStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { type ActivePacksStore, createActivePacksStore } from './packs/activePacksStore';
import { createDownloadsStore, type DownloadsStore } from './packs/downloadsStore';
import { createProfilesStore, type ProfilesStore } from './profilesStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSyncStore, type SyncStore } from './sync/syncStore';

/** All state that one device owns. */
export interface Stores {
  activePacks: ActivePacksStore;
  ads: AdsStore;
  adultGate: AdultGateStore;
  classLinks: ClassLinksStore;
  content: ContentStore;
  downloads: DownloadsStore;
  entitlement: EntitlementStore;
  familySession: SessionStore;
  profiles: ProfilesStore;
  settings: SettingsStore;
  sync: SyncStore;
  teacherSession: SessionStore;
}

export function createStores(services: Services): Stores {
  const classLinks = createClassLinksStore(services);
  const familySession = createSessionStore(services, 'parent');
  const profiles = createProfilesStore(services, () => sync.requestSync());
  const sync = createSyncStore(services, { classLinks, familySession, profiles });
  const activePacks = createActivePacksStore(services);
  const entitlement = createEntitlementStore(services);
  const downloads = createDownloadsStore(services, { activePacks, entitlement, familySession });
  return {
    activePacks,
    ads: createAdsStore(services, entitlement),
    adultGate: createAdultGateStore(services),
    classLinks,
    content: createContentStore(services, activePacks, downloads),
    downloads,
    entitlement,
    familySession,
    profiles,
    settings: createSettingsStore(services),
    sync,
    teacherSession: createSessionStore(services, 'teacher'),
  };
}

/**
 * Returns the same stores for the same `services`. Android mounts the app again when it recreates
 * the activity, as after a change of text size, while downloads and sync keep running.
 */
export const getStores = memoize(createStores);

const loadedStores = new WeakSet<Stores>();

/** Reads every stored value from the device, once. After a failure it can be called again. */
export async function loadStores(stores: Stores): Promise<void> {
  // Loading again would delete the temporary file of a running download.
  if (loadedStores.has(stores)) return;
  await Promise.all([
    stores.activePacks.load(),
    stores.ads.load(),
    stores.adultGate.load(),
    stores.classLinks.load(),
    stores.content.load(),
    stores.downloads.load(),
    stores.entitlement.load(),
    stores.familySession.load(),
    stores.profiles.load(),
    stores.settings.load(),
    stores.teacherSession.load(),
  ]);
  loadedStores.add(stores);
}
