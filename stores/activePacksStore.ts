import { z } from 'zod';

import type { ActivePackVersions } from '@/domain/content/topicAccess';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';

/** One write to this store activates a verified pack. */
export type ActivePacksStore = PersistedStore<ActivePackVersions>;

export function createActivePacksStore({ keyValueStorage }: Services): ActivePacksStore {
  return createPersistedStore(keyValueStorage, {
    key: 'activePacks',
    schema: z.record(z.string(), z.int()),
    initialState: {},
  });
}
