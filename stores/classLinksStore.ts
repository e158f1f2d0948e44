import { z } from 'zod';

import { classLinkSchema } from '@/domain/classLinks';
import type { Services } from '@/services/services';

import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';

const classLinksStateSchema = z.object({
  links: z.array(classLinkSchema),
  /** Unlinks that the server has not received. */
  unlinkedMembershipIds: z.array(z.string()),
});

/** The children's classes and open assignments, kept so that homework can be done offline. */
export type ClassLinksStore = PersistedStore<z.infer<typeof classLinksStateSchema>>;

export function createClassLinksStore({ keyValueStorage }: Services): ClassLinksStore {
  return createPersistedStore(keyValueStorage, {
    key: 'classLinks',
    schema: classLinksStateSchema,
    initialState: { links: [], unlinkedMembershipIds: [] },
  });
}
