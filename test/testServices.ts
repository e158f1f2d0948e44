import { AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';

import { createHttpClient } from '@/api/client';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { createStores, loadStores } from '@/stores/stores';

import { createTestId } from './factories';
import { testBundledContent } from './testContent';
import { createMemoryPackStorage } from './testPacks';

export const FULL_ENTITLEMENT = {
  tier: 'full',
  expiresAt: '2028-01-11T10:00:00.000Z',
  receipt: 'test-receipt',
};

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

export function createTestBilling(entitlement = FREE_ENTITLEMENT) {
  return {
    getPlan: jest.fn(async () => entitlement),
    purchase: jest.fn(async () => {
      entitlement = FULL_ENTITLEMENT;
      return entitlement;
    }),
    restore: jest.fn(async () => entitlement),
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
    adSlot: { requestInterstitial: jest.fn(async () => true), show: jest.fn(async () => {}) },
    audio: {
      playClips: jest.fn(async () => {}),
      speakText: jest.fn(),
      stopPlayback: jest.fn(),
      stopSpeech: jest.fn(),
      setBackgroundSound: jest.fn(),
    },
    billing: createTestBilling(),
    bundledContent: testBundledContent,
    connectivity: createStore(() => ({ isOnline: true })),
    http: createUnreachableHttpClient(),
    keyValueStorage: createMemoryStorage(),
    packStorage: createMemoryPackStorage(),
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
