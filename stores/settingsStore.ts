import { z } from 'zod';

import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';

const settingsSchema = z.object({
  /** Null until the first launch has chosen one. */
  role: z.enum(['family', 'teacher']).nullable(),
  /** Null follows the device language. */
  language: z.enum(['de', 'en']).nullable(),
});

type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore({ keyValueStorage }: Services): SettingsStore {
  return createPersistedStore(keyValueStorage, {
    key: 'settings',
    schema: settingsSchema,
    initialState: { role: null, language: null },
  });
}
