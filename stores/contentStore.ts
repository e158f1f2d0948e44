import { createStore } from 'zustand/vanilla';

import type { Exercise } from '@/domain/content/exercise';
import { type Catalog, type CatalogTopic, packSchema, type Pictures } from '@/domain/content/pack';
import type { PackFiles } from '@/services/bundledContent';
import type { Services } from '@/services/services';

import type { ReadonlyStore } from './persistence/persistedStore';

export interface TopicContent extends Pick<PackFiles, 'getAudioSource'> {
  topic: CatalogTopic;
  /** Includes the alternative routes. */
  exercises: Exercise[];
  pictures: Pictures;
}

/** Holds the catalogue. Packs are read on demand and not kept. */
export interface ContentStore extends ReadonlyStore<Catalog> {
  load(): Promise<void>;
  loadTopic(topicId: string): Promise<TopicContent>;
}

export function createContentStore({ bundledContent }: Services): ContentStore {
  const { setState, ...store } = createStore<Catalog>(() => ({ topics: [], pictures: {} }));

  return {
    ...store,
    async load() {
      setState(await bundledContent.readCatalog());
    },
    async loadTopic(topicId) {
      const topic = store.getState().topics.find(({ id }) => id === topicId);
      if (!topic) throw new Error(`Unknown topicId "${topicId}"`);
      const { packJson, getAudioSource } = await bundledContent.openPack(topic.packId);
      const { exercises, pictures } = packSchema.parse(JSON.parse(packJson));
      return {
        topic,
        exercises: exercises.filter((exercise) => exercise.topicId === topicId),
        pictures,
        getAudioSource,
      };
    },
  };
}
