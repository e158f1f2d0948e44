import { createProfileSettings } from '@/test/factories';
import { createTestServices, FULL_ENTITLEMENT, startStores } from '@/test/testServices';

import { changePlan } from './subscription';

async function createFamilyDevice(grades = [2]) {
  const services = createTestServices();
  const stores = await startStores(services);
  for (const grade of grades) await stores.profiles.addProfile(createProfileSettings({ grade }));
  return { services, stores };
}

test("a purchase downloads the full packs of the family's grades", async () => {
  const { stores } = await createFamilyDevice([4, 2, 2]);
  await changePlan(stores, 'purchase');
  const packIds = Object.entries(stores.downloads.getState()).flatMap(([id, download]) =>
    download ? id : [],
  );
  expect(packIds).toHaveLength(16);
  expect(packIds.filter((id) => id.startsWith('music'))).toEqual(['music-2-full', 'music-4-full']);
});

test('a restore that finds no purchase downloads nothing', async () => {
  const { stores } = await createFamilyDevice();
  expect(await changePlan(stores, 'restore')).toBe('free');
  expect(stores.downloads.getState()).toEqual({});
});

test('a purchase survives a restart', async () => {
  const { services, stores } = await createFamilyDevice();
  await changePlan(stores, 'purchase');
  expect((await startStores(services)).entitlement.getState()).toEqual(FULL_ENTITLEMENT);
});

test('a failed refresh keeps the current plan', async () => {
  const { services, stores } = await createFamilyDevice();
  await changePlan(stores, 'purchase');
  services.billing.getPlan.mockRejectedValue(new Error('Timeout'));
  await expect(stores.entitlement.refreshPlan()).rejects.toThrow('Timeout');
  expect(stores.entitlement.getState()).toEqual(FULL_ENTITLEMENT);
});

test('a slow refresh does not overwrite a later purchase', async () => {
  const { services, stores } = await createFamilyDevice();
  services.billing.getPlan.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 10, { tier: 'free', expiresAt: null })),
  );
  await Promise.all([stores.entitlement.refreshPlan(), changePlan(stores, 'purchase')]);
  expect(stores.entitlement.getState()).toEqual(FULL_ENTITLEMENT);
});
