import { delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Uses IndexedDB, because AsyncStorage holds only 5 MB in the browser. */
export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  getAllKeys: () => keys<string>(),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};
