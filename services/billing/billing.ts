import type { Entitlement } from '@/domain/entitlement';

export const FULL_PLAN_ID = 'full';

/** A purchase that ended without a fault. Any other rejection is a failure. */
export class BillingError extends Error {
  constructor(readonly code: 'cancelled' | 'unavailable') {
    super(`Purchase ended with code "${code}"`);
  }
}

/** Every method resolves to the entitlement that holds afterwards. */
export interface Billing {
  getPlan(): Promise<Entitlement>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
