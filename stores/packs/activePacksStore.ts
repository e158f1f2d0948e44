import { difference } from 'es-toolkit/array/difference';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';

import {
  type ActivePack,
  type ActivePacks,
  activePackSchema,
  addActivePack,
} from '@/domain/packs/activePacks';
import type { Services } from '@/services/services';

import { createPersistedStore, type ReadonlyStore } from '../persistence/persistedStore';

/** The verified packs. Each change is one write, after which unused directories are deleted. */
export interface ActivePacksStore extends ReadonlyStore<ActivePacks> {
  /** Also deletes every file that belongs to no active pack. */
  load(): Promise<void>;
  activatePack(pack: ActivePack): Promise<void>;
  removePacks(packIds: string[]): Promise<void>;
  /** Defers deletions until the returned function is called, so an open set keeps its audio. */
  retainFiles(): () => void;
}

function listDirectoryNames(activePacks: ActivePacks): string[] {
  return Object.values(activePacks).map(({ directoryName }) => directoryName);
}

export function createActivePacksStore({
  keyValueStorage,
  packStorage,
}: Services): ActivePacksStore {
  const { update, ...store } = createPersistedStore(keyValueStorage, {
    key: 'activePacks',
    schema: z.record(z.string(), activePackSchema),
    initialState: {},
  });
  const unusedNames: string[] = [];
  let retainCount = 0;

  async function deleteUnusedEntries(candidateNames: string[] = []): Promise<void> {
    unusedNames.push(...difference(candidateNames, listDirectoryNames(store.getState())));
    if (retainCount > 0 || unusedNames.length === 0) return;
    // What cannot be deleted now is deleted at the next start.
    await packStorage.deleteEntries(unusedNames.splice(0)).catch(() => undefined);
  }

  async function updatePacks(getNextPacks: (packs: ActivePacks) => ActivePacks): Promise<void> {
    let previousNames: string[] = [];
    await update((packs) => {
      previousNames = listDirectoryNames(packs);
      return getNextPacks(packs);
    });
    await deleteUnusedEntries(previousNames);
  }

  return {
    ...store,
    async load() {
      await store.load();
      // A file system error must not keep the bundled packs from being played.
      await deleteUnusedEntries(await packStorage.listEntries().catch(() => []));
    },
    activatePack: (pack) => updatePacks((packs) => addActivePack(packs, pack)),
    async removePacks(packIds) {
      const omitPacks = (packs: ActivePacks): ActivePacks =>
        packIds.some((id) => id in packs) ? omit(packs, packIds) : packs;
      try {
        await updatePacks(omitPacks);
      } catch (error) {
        if (retainCount > 0) throw error;
        // On a full disk, only deleting the files makes room for the write.
        await packStorage.deleteEntries(listDirectoryNames(pick(store.getState(), packIds)));
        await updatePacks(omitPacks);
      }
    },
    retainFiles() {
      retainCount += 1;
      return () => {
        retainCount -= 1;
        void deleteUnusedEntries();
      };
    },
  };
}
