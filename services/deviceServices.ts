import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { getRandomBytes } from 'expo-crypto';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { customRandom, urlAlphabet } from 'nanoid';

import { createHttpClient } from '@/api/client';
import { createChangeSubscriber } from '@/api/liveUpdates';
import { BACKGROUND_SOUND_ASSET } from '@/assets/generated/contentAssets';

import { emptyAdSlot } from './ads/adSlot';
import { createAssetContent } from './assetContent';
import { createDeviceAudioOutput } from './audio/deviceAudioOutput';
import { createServerBilling } from './billing/serverBilling';
import { createDeviceConnectivity } from './deviceConnectivity';
import { deviceSharing } from './deviceSharing';
import { devicePackStorage } from './packs/devicePackStorage';
import type { Services } from './services';

const ID_LENGTH = 21;

async function readAssetFile(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no local file`);
  return new File(localUri).text();
}

export function createDeviceServices(apiUrl: string): Services {
  const http = createHttpClient(apiUrl);
  return {
    adSlot: emptyAdSlot,
    audio: createDeviceAudioOutput(BACKGROUND_SOUND_ASSET),
    billing: createServerBilling(http, SecureStore),
    bundledContent: createAssetContent(readAssetFile),
    connectivity: createDeviceConnectivity(apiUrl),
    http,
    keyValueStorage: AsyncStorage,
    packStorage: devicePackStorage,
    sharing: deviceSharing,
    tokenStorage: SecureStore,
    subscribeToChanges: createChangeSubscriber(apiUrl),
    // Hermes has no `crypto.getRandomValues`, which nanoid uses by default.
    createId: customRandom(urlAlphabet, ID_LENGTH, getRandomBytes),
    getCurrentTime: () => new Date(),
  };
}
