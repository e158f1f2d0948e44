import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAssetContent } from '@/services/assetContent';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import type { TokenStorage } from '@/services/tokenStorage';

import { browserSharing } from './browserSharing';

const DEV_SERVER_PORT = 5050;

/** The browser has no keychain. */
const browserTokenStorage: TokenStorage = {
  getItemAsync: (key) => AsyncStorage.getItem(key),
  setItemAsync: (key, value) => AsyncStorage.setItem(key, value),
  deleteItemAsync: (key) => AsyncStorage.removeItem(key),
};

/** Without `API_URL`, the development server runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return Constants.expoConfig?.extra?.apiUrl ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** The browser has no file system, so assets come from the bundler. */
async function fetchAssetText(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return response.text();
}

export function createDevServices(): Services {
  const services = createDeviceServices(getApiUrl());
  if (Platform.OS !== 'web') return services;
  return {
    ...services,
    bundledContent: createAssetContent(fetchAssetText),
    sharing: browserSharing,
    tokenStorage: browserTokenStorage,
  };
}
