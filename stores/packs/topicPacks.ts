import type { ClassLink } from '@/domain/classLinks';
import { isTopicOnDevice } from '@/domain/content/topicAccess';
import { isSingleTopicPack, listPacksWithTopic } from '@/domain/packs/activePacks';

import type { TopicContent } from '../contentStore';
import type { Stores } from '../stores';

function listAssignedTopicIds(links: ClassLink[]): string[] {
  return links.flatMap(({ assignments }) => assignments.map(({ topicId }) => topicId));
}

async function downloadMissingTopic(stores: Stores, topicId: string): Promise<void> {
  const topic = stores.content.getState().topics.find(({ id }) => id === topicId);
  if (topic && !isTopicOnDevice(topic, stores.activePacks.getState())) {
    await stores.downloads.downloadTopic(topicId, stores.familySession);
  }
}

/** Downloads the assigned topics that are not on the device, so that homework works offline. */
export async function downloadAssignedTopics(stores: Stores): Promise<void> {
  const topicIds = listAssignedTopicIds(stores.classLinks.getState().links);
  await Promise.all(topicIds.map((topicId) => downloadMissingTopic(stores, topicId)));
}

/** Removes the single-topic packs of former assignments and of previews. */
export function removeUnassignedTopics({ activePacks, classLinks }: Stores): Promise<void> {
  const assignedIds = listAssignedTopicIds(classLinks.getState().links);
  const unassignedPacks = Object.values(activePacks.getState()).filter(
    (pack) => isSingleTopicPack(pack) && !assignedIds.includes(pack.id),
  );
  return activePacks.removePacks(unassignedPacks.map(({ id }) => id));
}

/** Like `loadTopic`, but first downloads the topic if it is not on the device. */
export async function loadAssignedTopic(stores: Stores, topicId: string): Promise<TopicContent> {
  await downloadMissingTopic(stores, topicId);
  return stores.content.loadTopic(topicId);
}

/** Like `loadTopic`, but first downloads the topic as the teacher if its speech is missing. */
export async function loadPreviewTopic(stores: Stores, topicId: string): Promise<TopicContent> {
  const packs = listPacksWithTopic(stores.activePacks.getState(), topicId);
  if (!packs.some(({ hasSpeech }) => hasSpeech)) {
    await stores.downloads.downloadTopic(topicId, stores.teacherSession);
  }
  return stores.content.loadTopic(topicId);
}
