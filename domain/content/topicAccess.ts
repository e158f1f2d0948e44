import { type ActivePack, type ActivePacks, listPacksWithTopic } from '../packs/activePacks';
import type { Tier } from '../subjects';
import type { CatalogTopic } from './pack';

export type TopicAccess = 'playable' | 'locked' | 'downloadNeeded';

/** The free packs are bundled without their speech. */
export function isPlayableFromBundle(topic: CatalogTopic): boolean {
  return topic.tier === 'free' && topic.isPlayableWithoutSpeech;
}

export function listPlayablePacks(topic: CatalogTopic, activePacks: ActivePacks): ActivePack[] {
  return listPacksWithTopic(activePacks, topic.id).filter(
    ({ hasSpeech }) => hasSpeech || topic.isPlayableWithoutSpeech,
  );
}

/** Ignores the family's tier, because homework is never locked. */
export function isTopicOnDevice(topic: CatalogTopic, activePacks: ActivePacks): boolean {
  return isPlayableFromBundle(topic) || listPlayablePacks(topic, activePacks).length > 0;
}

export function getTopicAccess(
  topic: CatalogTopic,
  tier: Tier,
  activePacks: ActivePacks,
): TopicAccess {
  if (topic.tier === 'full' && tier === 'free') return 'locked';
  return isTopicOnDevice(topic, activePacks) ? 'playable' : 'downloadNeeded';
}
