import { delay } from 'es-toolkit/promise/delay';
import { createStore } from 'zustand/vanilla';

import type { AdSlot } from '@/services/ads/adSlot';

import { readSwitches } from './devSwitches';

/** Longer than a set, at whose start the ad is requested. */
const SLOW_REQUEST_MS = 60 * 60_000;

export const fakeAdStore = createStore(() => ({ isVisible: false }));

export const fakeAdSlot: AdSlot = {
  async requestInterstitial() {
    const { adMode } = await readSwitches();
    if (adMode === 'refused') throw new Error('adMode is "refused"');
    if (adMode === 'slow') await delay(SLOW_REQUEST_MS);
    return true;
  },
  show: async () => fakeAdStore.setState({ isVisible: true }),
};
