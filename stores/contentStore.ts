import { createStore } from 'zustand/vanilla';

import type { Exercise } from '@/domain/content/exercise';
import type { Catalog, CatalogTopic, Pictures } from '@/domain/content/pack';
import { isPlayableFromBundle, listPlayablePacks } from '@/domain/content/topicAccess';
import { parsePackTopic } from '@/domain/packs/packJson';
import type { PackFiles } from '@/services/bundledContent';
import type { Services } from '@/services/services';

import type { ActivePacksStore } from './packs/activePacksStore';
import type { DownloadsStore } from './packs/downloadsStore';
import type { ReadonlyStore } from './persistence/persistedStore';

export interface TopicContent extends Pick<PackFiles, 'getAudioSource'> {
  topic: CatalogTopic;
  /** Includes the alternative routes. */
  exercises: Exercise[];
  pictures: Pictures;
}

export class DownloadNeededError extends Error {
  constructor(topicId: string) {
    super(`Topic "${topicId}" is not on the device`);
  }
}

/** Holds the catalogue. Packs are read on demand and not kept. */
export interface ContentStore extends ReadonlyStore<Catalog> {
  load(): Promise<void>;
  /** Prefers a downloaded pack to the bundled one. Without either: `DownloadNeededError`. */
  loadTopic(topicId: string): Promise<TopicContent>;
}

function readTopic(topic: CatalogTopic, { packJson, getAudioSource }: PackFiles): TopicContent {
  return { topic, ...parsePackTopic(packJson, topic.id), getAudioSource };
}

export function createContentStore(
  { bundledContent, packStorage }: Services,
  activePacks: ActivePacksStore,
  downloads: DownloadsStore,
): ContentStore {
  const { setState, ...store } = createStore<Catalog>(() => ({ topics: [], pictures: {} }));

  return {
    ...store,
    async load() {
      setState(await bundledContent.readCatalog());
    },
    async loadTopic(topicId) {
      const topic = store.getState().topics.find(({ id }) => id === topicId);
      if (!topic) throw new Error(`Unknown topicId "${topicId}"`);
      for (const pack of listPlayablePacks(topic, activePacks.getState())) {
        try {
          return readTopic(topic, await packStorage.openPack(pack.directoryName));
        } catch {
          await downloads.discardDamagedPack(pack.id);
        }
      }
      if (!isPlayableFromBundle(topic)) throw new DownloadNeededError(topicId);
      return readTopic(topic, await bundledContent.openPack(topic.packId));
    },
  };
}
