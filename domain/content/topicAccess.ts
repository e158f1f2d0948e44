import type { Tier } from '../subjects';
import { type CatalogTopic, getPackId, type Topic } from './pack';

export type TopicAccess = 'playable' | 'locked' | 'downloadNeeded';

/** The active version of each downloaded pack, by pack id. */
export type ActivePackVersions = Record<string, number>;

/** Finds the downloaded pack that holds `topic`, preferring the largest. */
export function findActivePack(
  topic: Topic,
  activeVersions: ActivePackVersions,
): { packId: string; version: number } | undefined {
  const packIds = [getPackId(topic.subject, topic.grade, 'full'), topic.packId, topic.id];
  return packIds.flatMap((packId) => {
    const version = activeVersions[packId];
    return version === undefined ? [] : { packId, version };
  })[0];
}

export function getTopicAccess(
  topic: CatalogTopic,
  tier: Tier,
  activeVersions: ActivePackVersions,
): TopicAccess {
  if (topic.tier === 'full' && tier === 'free') return 'locked';
  if (findActivePack(topic, activeVersions)) return 'playable';
  return topic.tier === 'free' && topic.isPlayableWithoutSpeech ? 'playable' : 'downloadNeeded';
}

/** Homework is never locked. */
export function getAssignedTopicAccess(
  topic: CatalogTopic,
  activeVersions: ActivePackVersions,
): TopicAccess {
  return getTopicAccess(topic, 'full', activeVersions);
}
