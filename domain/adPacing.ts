import type { Tier } from './subjects';

const MIN_AD_INTERVAL_MS = 10 * 60_000;

/** Whether an ad may follow a finished set. `lastShownAt` is per device, not per profile. */
export function isAdAllowed(tier: Tier, lastShownAt: string | null, now: Date): boolean {
  if (tier !== 'free') return false;
  return lastShownAt === null || now.getTime() - Date.parse(lastShownAt) >= MIN_AD_INTERVAL_MS;
}
