import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { getRandomBytes } from 'expo-crypto';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { customRandom, urlAlphabet } from 'nanoid';

import { createHttpClient } from '@/api/client';
import { createChangeSubscriber } from '@/api/liveUpdates';
import { BACKGROUND_SOUND_ASSET } from '@/assets/generated/contentAssets';

import { createAssetContent } from './assetContent';
import { createDeviceAudioOutput } from './audio/deviceAudioOutput';
import { createDeviceConnectivity } from './deviceConnectivity';
import { deviceSharing } from './deviceSharing';
import type { Services } from './services';

const ID_LENGTH = 21;

async function readAssetFile(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no local file`);
  return new File(localUri).text();
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    audio: createDeviceAudioOutput(BACKGROUND_SOUND_ASSET),
    bundledContent: createAssetContent(readAssetFile),
    connectivity: createDeviceConnectivity(apiUrl),
    http: createHttpClient(apiUrl),
    keyValueStorage: AsyncStorage,
    sharing: deviceSharing,
    tokenStorage: SecureStore,
    subscribeToChanges: createChangeSubscriber(apiUrl),
    // Hermes has no `crypto.getRandomValues`, which nanoid uses by default.
    createId: customRandom(urlAlphabet, ID_LENGTH, getRandomBytes),
    getCurrentTime: () => new Date(),
  };
}
