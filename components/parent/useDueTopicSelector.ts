import { sortBy } from 'es-toolkit/array/sortBy';

import type { CatalogTopic } from '@/domain/content/pack';
import { getTopicAccess } from '@/domain/content/topicAccess';
import { formatLocalDate } from '@/domain/dates';
import { getTopicProgress, type Progress } from '@/domain/progress/progress';
import { isReviewDue } from '@/domain/progress/review';
import { useActivePacks } from '@/hooks/useActivePacks';
import { useCatalog } from '@/hooks/useCatalog';
import { useClockValue } from '@/hooks/useClockValue';
import { useTier } from '@/hooks/useTier';

/**
 * The selector lists the topics with a due review, least recently reviewed first. Like the daily
 * plan, it skips those that the child cannot open.
 */
export function useDueTopicSelector(): (progress: Progress) => CatalogTopic[] {
  const { topics } = useCatalog();
  const tier = useTier();
  const activePacks = useActivePacks();
  const today = useClockValue(formatLocalDate);

  return (progress) => {
    const dueTopics = topics.filter(
      (topic) =>
        isReviewDue(getTopicProgress(progress, topic.id), today) &&
        getTopicAccess(topic, tier, activePacks) === 'playable',
    );
    return sortBy(dueTopics, [({ id }) => getTopicProgress(progress, id).reviewedDate]);
  };
}
