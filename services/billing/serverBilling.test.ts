import { createHttpClient } from '@/api/client';
import { createMemoryTokenStorage } from '@/test/testServices';

import { createServerBilling } from './serverBilling';

const EXPIRES_AT = '2027-06-30T22:00:00Z';

function createBilling(tokens = {}) {
  const http = createHttpClient('http://127.0.0.1');
  http.defaults.adapter = async ({ headers }) => {
    if (headers.Authorization !== 'Bearer parent-token') throw new Error('Unexpected token');
    return { status: 200, data: { entitlement: 'full', entitlementExpiresAt: EXPIRES_AT } };
  };
  return createServerBilling(http, createMemoryTokenStorage(new Map(Object.entries(tokens))));
}

test.each(['getPlan', 'restore'])("%s reads the signed-in family's entitlement", async (method) => {
  const billing = createBilling({ 'token.parent': 'parent-token' });
  expect(await billing[method]()).toEqual({ tier: 'full', expiresAt: EXPIRES_AT });
});

test('reports the free tier when no parent is signed in', async () => {
  const billing = createBilling({ 'token.teacher': 'teacher-token' });
  expect(await billing.getPlan()).toEqual({ tier: 'free', expiresAt: null });
});

test('reports a purchase as unavailable', async () => {
  await expect(createBilling().purchase('full')).rejects.toMatchObject({ code: 'unavailable' });
});
