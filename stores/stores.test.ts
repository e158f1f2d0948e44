import {
  createPackDevice,
  FREE_PACK_ID,
  pauseNextDownload,
  readAudioText,
} from '@/test/packDevice';

import { getStores, loadStores } from './stores';

jest.useFakeTimers();

test('completes a running download when the app is mounted again in the same process', async () => {
  const device = await createPackDevice([FREE_PACK_ID]);
  await loadStores(getStores(device.services));
  const pausedDownload = pauseNextDownload(device);
  const completion = getStores(device.services).downloads.downloadPack(FREE_PACK_ID);
  const { complete } = await pausedDownload;

  const remountedStores = getStores(device.services);
  await loadStores(remountedStores);
  complete();
  await completion;

  expect(await readAudioText(remountedStores)).toBe('mathematics-2-free v1');
});

test('keeps the temporary file of a running download when loaded again', async () => {
  const device = await createPackDevice([FREE_PACK_ID]);
  const pausedDownload = pauseNextDownload(device);
  void device.stores.downloads.downloadPack(FREE_PACK_ID);
  await pausedDownload;

  await loadStores(device.stores);

  expect(await device.storage.listEntries()).toEqual([expect.stringMatching(/\.zip$/)]);
});
