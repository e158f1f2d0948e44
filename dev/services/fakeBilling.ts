import dayjs from 'dayjs';
import { delay } from 'es-toolkit/promise/delay';

import type { Entitlement } from '@/domain/entitlement';
import { type Billing, BillingError } from '@/services/billing/billing';

import { readSwitches, setSwitches } from './devSwitches';

/** The receipt that the development server accepts. */
const RECEIPT = 'dev-receipt';
const DELAY_MS = 10_000;

/** A negative `monthCount` gives an expired entitlement. */
export function createFullEntitlement(monthCount: number): Entitlement {
  const expiresAt = dayjs().add(monthCount, 'month').toISOString();
  return { tier: 'full', expiresAt, receipt: RECEIPT };
}

async function applyPurchaseMode(): Promise<void> {
  const { purchaseMode } = await readSwitches();
  if (purchaseMode === 'cancel') throw new BillingError('cancelled');
  if (purchaseMode === 'failure') throw new Error('purchaseMode is "failure"');
  if (purchaseMode === 'delay') await delay(DELAY_MS);
}

async function getPlan(): Promise<Entitlement> {
  return (await readSwitches()).entitlement;
}

export const fakeBilling: Billing = {
  getPlan,
  async purchase() {
    await applyPurchaseMode();
    await setSwitches({ entitlement: createFullEntitlement(12) });
    return getPlan();
  },
  async restore() {
    await applyPurchaseMode();
    return getPlan();
  },
};
