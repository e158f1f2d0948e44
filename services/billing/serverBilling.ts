import type { AxiosInstance } from 'axios';

import { createRequestSender } from '@/api/client';
import { getFamily } from '@/api/familyApi';
import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

import { getTokenKey, type TokenStorage } from '../tokenStorage';
import { type Billing, BillingError } from './billing';

/** Billing without a vendor: an operator grants the signed-in family's entitlement. */
export function createServerBilling(http: AxiosInstance, tokenStorage: TokenStorage): Billing {
  async function getPlan(): Promise<Entitlement> {
    const token = await tokenStorage.getItemAsync(getTokenKey('parent'));
    if (token === null) return FREE_ENTITLEMENT;
    const family = await getFamily(createRequestSender(http, token));
    return { tier: family.entitlement, expiresAt: family.entitlementExpiresAt };
  }

  return {
    getPlan,
    purchase: () => Promise.reject(new BillingError('unavailable')),
    restore: getPlan,
  };
}
