import type { CatalogTopic } from '@/domain/content/pack';
import { getTopicAccess } from '@/domain/content/topicAccess';
import { formatLocalDate } from '@/domain/dates';
import { listDueTopicIds } from '@/domain/plan/candidates';
import type { Progress } from '@/domain/progress/progress';
import { useActivePacks } from '@/hooks/useActivePacks';
import { useCatalog } from '@/hooks/useCatalog';
import { useClockValue } from '@/hooks/useClockValue';
import { useTier } from '@/hooks/useTier';

/** The selector lists the due reviews that the child can open, in the order of the daily plan. */
export function useDueTopicSelector(): (progress: Progress) => CatalogTopic[] {
  const { topics } = useCatalog();
  const tier = useTier();
  const activePacks = useActivePacks();
  const today = useClockValue(formatLocalDate);

  return (progress) =>
    listDueTopicIds({ progress, today })
      .flatMap((topicId) => topics.find(({ id }) => id === topicId) ?? [])
      .filter((topic) => getTopicAccess(topic, tier, activePacks) === 'playable');
}
