import type { Pack } from '@/domain/content/pack';

import type { CompiledTopic } from './compileTopic';

/** Returns the topics of one pack in their order. A full pack includes the free topics. */
export function selectPackTopics(
  topics: CompiledTopic[],
  { subject, grade, tier }: Pick<Pack, 'subject' | 'grade' | 'tier'>,
): CompiledTopic[] {
  return topics
    .filter(
      ({ topic }) =>
        topic.subject === subject &&
        topic.grade === grade &&
        (tier === 'full' || topic.tier === 'free'),
    )
    .sort((left, right) => left.topic.order - right.topic.order);
}
