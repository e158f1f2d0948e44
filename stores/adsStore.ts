import { z } from 'zod';

import { isAdAllowed } from '@/domain/adPacing';
import { getActiveTier } from '@/domain/entitlement';
import type { Services } from '@/services/services';

import type { EntitlementStore } from './entitlementStore';
import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';

const adsStateSchema = z.object({ lastShownAt: z.string().nullable() });

/** Neither method rejects: without an ad the app carries on. */
export interface AdsStore extends PersistedStore<z.infer<typeof adsStateSchema>> {
  /** Loads an ad ahead of time, if one is allowed now. */
  preloadAd(): Promise<void>;
  /** Shows the ad if it has loaded and is still allowed. It never waits for a request. */
  showLoadedAd(): Promise<void>;
}

export function createAdsStore(
  { adSlot, getCurrentTime, keyValueStorage }: Services,
  entitlement: EntitlementStore,
): AdsStore {
  const store = createPersistedStore(keyValueStorage, {
    key: 'ads',
    schema: adsStateSchema,
    initialState: { lastShownAt: null },
  });
  let isAdLoaded = false;

  function isAllowedNow(): boolean {
    const now = getCurrentTime();
    const tier = getActiveTier(entitlement.getState(), now);
    return isAdAllowed(tier, store.getState().lastShownAt, now);
  }

  /** The time is stored first, so that the limit holds if the process ends during the ad. */
  async function recordAndShowAd(): Promise<void> {
    await store.update(() => ({ lastShownAt: getCurrentTime().toISOString() }));
    await adSlot.show();
  }

  return {
    ...store,
    async preloadAd() {
      isAdLoaded = false;
      if (isAllowedNow()) isAdLoaded = await adSlot.requestInterstitial().catch(() => false);
    },
    async showLoadedAd() {
      if (!isAdLoaded || !isAllowedNow()) return;
      isAdLoaded = false;
      await recordAndShowAd().catch(() => undefined);
    },
  };
}
