import { Mutex } from 'async-mutex';

import {
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
  getActiveTier,
} from '@/domain/entitlement';
import type { Tier } from '@/domain/subjects';
import { FULL_PLAN_ID } from '@/services/billing/billing';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';

/**
 * The last known entitlement, so that the full tier works offline. Each method resolves to the
 * new tier, or rejects and keeps the current plan.
 */
export interface EntitlementStore extends PersistedStore<Entitlement> {
  refreshPlan(): Promise<Tier>;
  purchasePlan(): Promise<Tier>;
  restorePlan(): Promise<Tier>;
  /** Drops a plan that came from the account. A purchase, which has a receipt, needs no sign-in. */
  dropAccountPlan(): Promise<Tier>;
}

export function createEntitlementStore({
  billing,
  getCurrentTime,
  keyValueStorage,
}: Services): EntitlementStore {
  const store = createPersistedStore(keyValueStorage, {
    key: 'entitlement',
    schema: entitlementSchema,
    initialState: FREE_ENTITLEMENT,
  });
  // A slow refresh must not overwrite a later purchase.
  const mutex = new Mutex();

  function saveEntitlement(requestEntitlement: () => Promise<Entitlement>): Promise<Tier> {
    return mutex.runExclusive(async () => {
      const entitlement = await requestEntitlement();
      await store.update(() => entitlement);
      return getActiveTier(entitlement, getCurrentTime());
    });
  }

  return {
    ...store,
    refreshPlan: () => saveEntitlement(() => billing.getPlan()),
    purchasePlan: () => saveEntitlement(() => billing.purchase(FULL_PLAN_ID)),
    restorePlan: () => saveEntitlement(() => billing.restore()),
    dropAccountPlan: () =>
      saveEntitlement(async () =>
        store.getState().receipt === undefined ? FREE_ENTITLEMENT : store.getState(),
      ),
  };
}
