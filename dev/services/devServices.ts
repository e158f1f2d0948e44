import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAssetContent } from '@/services/assetContent';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import type { TokenStorage } from '@/services/tokenStorage';

import { browserKeyValueStorage } from './browserKeyValueStorage';
import { browserPackStorage } from './browserPackStorage';
import { browserSharing } from './browserSharing';
import { expoGoPackStorage } from './expoGoPackStorage';
import { fakeAdSlot } from './fakeAdSlot';
import { fakeBilling } from './fakeBilling';

const DEV_SERVER_PORT = 5050;

/** The browser has no keychain. */
const browserTokenStorage: TokenStorage = {
  getItemAsync: (key) => AsyncStorage.getItem(key),
  setItemAsync: (key, value) => AsyncStorage.setItem(key, value),
  deleteItemAsync: (key) => AsyncStorage.removeItem(key),
};

/** Without `EXPO_PUBLIC_API_URL`, the development server runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** The browser has no file system, and Expo Go limits it to the project's own directories. */
async function fetchAssetText(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return response.text();
}

export function createDevServices(): Services {
  const services = {
    ...createDeviceServices(getApiUrl()),
    adSlot: fakeAdSlot,
    billing: fakeBilling,
  };
  const bundledContent = createAssetContent(fetchAssetText);
  if (isRunningInExpoGo()) return { ...services, bundledContent, packStorage: expoGoPackStorage };
  if (Platform.OS !== 'web') return services;
  return {
    ...services,
    bundledContent,
    keyValueStorage: browserKeyValueStorage,
    packStorage: browserPackStorage,
    sharing: browserSharing,
    tokenStorage: browserTokenStorage,
  };
}
