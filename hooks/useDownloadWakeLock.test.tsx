import { act, renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { StoresContext } from '@/context/AppContext';
import { createPackDevice, FREE_PACK_ID, pauseNextDownload } from '@/test/packDevice';

import { useDownloadWakeLock } from './useDownloadWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

async function renderDuringDownload() {
  const device = await createPackDevice([FREE_PACK_ID]);
  const pausedDownload = pauseNextDownload(device);
  void device.stores.downloads.downloadPack(FREE_PACK_ID);
  const download = await pausedDownload;
  renderHook(useDownloadWakeLock, {
    wrapper: ({ children }) => <StoresContext value={device.stores}>{children}</StoresContext>,
  });
  return download;
}

test('keeps the screen on during a download', async () => {
  await renderDuringDownload();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('downloads');
});

test.each(['complete', 'fail'])('lets the screen lock once downloads %s', async (outcome) => {
  const download = await renderDuringDownload();
  await act(async () => download[outcome]());
  expect(deactivateKeepAwake).toHaveBeenCalledWith('downloads');
});
