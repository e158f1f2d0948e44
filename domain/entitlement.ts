import { z } from 'zod';

import { type Tier, tierSchema } from './subjects';

export const entitlementSchema = z.object({
  tier: tierSchema,
  expiresAt: z.string().nullable(),
  /** Opaque proof of purchase that the server verifies before it releases a full pack. */
  receipt: z.string().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAt: null };

export function getActiveTier({ tier, expiresAt }: Entitlement, now: Date): Tier {
  return expiresAt !== null && new Date(expiresAt) <= now ? 'free' : tier;
}
