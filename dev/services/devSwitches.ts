import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';
import { createPersistedStore } from '@/stores/persistence/persistedStore';

export const PURCHASE_MODES = ['success', 'cancel', 'failure', 'delay'] as const;
export const AD_MODES = ['available', 'slow', 'refused'] as const;

const devSwitchesSchema = z.object({
  entitlement: entitlementSchema.default(FREE_ENTITLEMENT),
  purchaseMode: z.enum(PURCHASE_MODES).default('success'),
  adMode: z.enum(AD_MODES).default('available'),
  /** Browser tests hide the panel, so that it is not in their screenshots. */
  isPanelHidden: z.boolean().default(false),
});
export type DevSwitches = z.infer<typeof devSwitchesSchema>;

/** The state of the fake `Billing` and `AdSlot`. It survives a reload. */
export const devSwitches = createPersistedStore(AsyncStorage, {
  key: 'devSwitches',
  schema: devSwitchesSchema,
  initialState: devSwitchesSchema.parse({}),
});

const initialLoad = devSwitches.load();

export async function readSwitches(): Promise<DevSwitches> {
  await initialLoad;
  return devSwitches.getState();
}

export function setSwitches(changes: Partial<DevSwitches>): Promise<void> {
  return devSwitches.update((switches) => ({ ...switches, ...changes }));
}
