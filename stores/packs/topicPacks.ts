import type { ClassLink } from '@/domain/classLinks';
import { isTopicOnDevice } from '@/domain/content/topicAccess';
import { hasTopicSpeech, isSingleTopicPack } from '@/domain/packs/activePacks';

import type { TopicContent } from '../contentStore';
import type { Stores } from '../stores';

function listAssignedTopicIds(links: ClassLink[]): string[] {
  return links.flatMap(({ assignments }) => assignments.map(({ topicId }) => topicId));
}

async function downloadMissingTopic(
  stores: Stores,
  topicId: string,
  needsSpeech = false,
): Promise<void> {
  const topic = stores.content.getState().topics.find(({ id }) => id === topicId);
  const activePacks = stores.activePacks.getState();
  const isSpeechMissing = needsSpeech && !hasTopicSpeech(activePacks, topicId);
  if (topic && (isSpeechMissing || !isTopicOnDevice(topic, activePacks))) {
    await stores.downloads.downloadTopic(topicId, stores.familySession);
  }
}

/** Downloads the assigned topics, so that homework works offline and can be read aloud. */
export async function downloadAssignedTopics(stores: Stores): Promise<void> {
  const { profiles } = stores.profiles.getState();
  const downloads = stores.classLinks.getState().links.flatMap(({ assignments, profileId }) => {
    const needsSpeech = profiles.some(({ id, readAloud }) => id === profileId && readAloud);
    return assignments.map(({ topicId }) => downloadMissingTopic(stores, topicId, needsSpeech));
  });
  await Promise.all(downloads);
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
  if (!hasTopicSpeech(stores.activePacks.getState(), topicId)) {
    await stores.downloads.downloadTopic(topicId, stores.teacherSession);
  }
  return stores.content.loadTopic(topicId);
}
