import { AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';

import { createHttpClient } from '@/api/client';
import { createStores, loadStores } from '@/stores/stores';

import { createTestId } from './factories';
import { testBundledContent } from './testContent';

export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryTokenStorage(values = new Map()) {
  return {
    values,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
}

function createUnreachableHttpClient() {
  const http = createHttpClient('http://127.0.0.1');
  http.defaults.adapter = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
  return http;
}

/** A device with empty storage and no server. Set `clock.now` to move its time. */
export function createTestServices(overrides = {}) {
  const clock = { now: new Date('2027-01-11T10:00:00.000Z') };
  return {
    clock,
    audio: {
      playClips: jest.fn(async () => {}),
      speakText: jest.fn(),
      stopPlayback: jest.fn(),
      stopSpeech: jest.fn(),
      setBackgroundSound: jest.fn(),
    },
    bundledContent: testBundledContent,
    connectivity: createStore(() => ({ isOnline: true })),
    http: createUnreachableHttpClient(),
    keyValueStorage: createMemoryStorage(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareJsonFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
    tokenStorage: createMemoryTokenStorage(),
    subscribeToChanges: () => () => {},
    createId: createTestId,
    getCurrentTime: () => clock.now,
    ...overrides,
  };
}

/** Call it again with the same `services` to simulate a relaunch. */
export async function startStores(services) {
  const stores = createStores(services);
  await loadStores(stores);
  return stores;
}
