import { createTestServices, startStores } from '@/test/testServices';

import { deleteFamilyData } from './account/familySignOut';

async function createAdDevice() {
  const services = createTestServices();
  return { services, adSlot: services.adSlot, stores: await startStores(services) };
}

async function runAdBreak({ ads }) {
  await ads.preloadAd();
  await ads.showLoadedAd();
}

test.each([
  ['2027-01-11T10:09:59.000Z', 1],
  ['2027-01-11T10:10:00.000Z', 2],
  ['2027-01-11T09:00:00.000Z', 1],
])('with an ad at 10:00 and a restart, a set at %s brings the total to %i', async (time, count) => {
  const { services, adSlot, stores } = await createAdDevice();
  await runAdBreak(stores);
  services.clock.now = new Date(time);
  await runAdBreak(await startStores(services));
  expect(adSlot.show).toHaveBeenCalledTimes(count);
});

test('requests no ad on the full tier', async () => {
  const { adSlot, stores } = await createAdDevice();
  await stores.entitlement.purchasePlan();
  await runAdBreak(stores);
  expect(adSlot.requestInterstitial).not.toHaveBeenCalled();
});

test('drops a loaded ad after a purchase', async () => {
  const { adSlot, stores } = await createAdDevice();
  await stores.ads.preloadAd();
  await stores.entitlement.purchasePlan();
  await stores.ads.showLoadedAd();
  expect(adSlot.show).not.toHaveBeenCalled();
});

test.each([
  ['unavailable', async () => false],
  ['refused', () => Promise.reject(new Error('Refused'))],
])('shows nothing when the ad is %s', async (_, requestInterstitial) => {
  const { adSlot, stores } = await createAdDevice();
  adSlot.requestInterstitial.mockImplementation(requestInterstitial);
  await runAdBreak(stores);
  expect(adSlot.show).not.toHaveBeenCalled();
});

test('neither waits for a slow ad nor shows it when it arrives', async () => {
  const { adSlot, stores } = await createAdDevice();
  let resolveRequest;
  adSlot.requestInterstitial.mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
  const preload = stores.ads.preloadAd();
  await stores.ads.showLoadedAd();
  resolveRequest(true);
  await preload;
  expect(adSlot.show).not.toHaveBeenCalled();
});

test('shows no ad whose time cannot be stored', async () => {
  const { services, adSlot, stores } = await createAdDevice();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await runAdBreak(stores);
  expect(adSlot.show).not.toHaveBeenCalled();
});

test("deleting the family's data removes the time of the last ad", async () => {
  const { services, stores } = await createAdDevice();
  await runAdBreak(stores);
  await deleteFamilyData(stores);
  expect((await startStores(services)).ads.getState()).toEqual({ lastShownAt: null });
});
