import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';

/** The last known entitlement, so that the full tier works offline. */
export type EntitlementStore = PersistedStore<Entitlement>;

export function createEntitlementStore({ keyValueStorage }: Services): EntitlementStore {
  return createPersistedStore(keyValueStorage, {
    key: 'entitlement',
    schema: entitlementSchema,
    initialState: FREE_ENTITLEMENT,
  });
}
