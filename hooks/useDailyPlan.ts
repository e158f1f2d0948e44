import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { CatalogTopic } from '@/domain/content/pack';
import { getTopicAccess } from '@/domain/content/topicAccess';
import { formatLocalDate } from '@/domain/dates';
import { updatePlan } from '@/domain/plan/dailyPlan';
import { isCardFinished, type PlanCard, type PlanInput } from '@/domain/plan/planCard';
import { findSuggestion, type Suggestion } from '@/domain/plan/suggestion';
import type { ChildProfile } from '@/domain/profile';
import { getTopicProgress } from '@/domain/progress/progress';

import { useActivePacks } from './useActivePacks';
import { useCatalog } from './useCatalog';
import { useClockValue } from './useClockValue';
import { useProgress } from './useProgress';
import { useStores } from './useStores';
import { useTier } from './useTier';

export interface PlanEntry {
  card: PlanCard;
  topic: CatalogTopic;
  stars: number;
  isFinished: boolean;
  /** False for a finished card whose topic is locked or no longer on the device. */
  isPlayable: boolean;
}

interface DailyPlanView {
  entries: PlanEntry[];
  /** Undefined while a card is unfinished. */
  suggestion: Suggestion | undefined;
}

function usePlanInput(profile: ChildProfile): PlanInput {
  const { topics } = useCatalog();
  const tier = useTier();
  const activePacks = useActivePacks();
  const progress = useProgress(profile.id);
  const today = useClockValue(formatLocalDate);
  const links = useStore(useStores().classLinks, (state) => state.links);
  const playableTopics = topics.filter(
    (topic) => getTopicAccess(topic, tier, activePacks) === 'playable',
  );
  return {
    today,
    grade: profile.grade,
    topics,
    playableTopicIds: new Set(playableTopics.map(({ id }) => id)),
    progress,
    classLinks: links.filter(({ profileId }) => profileId === profile.id),
  };
}

export function useDailyPlan(profile: ChildProfile): DailyPlanView {
  const practiceStore = useStores().profiles.getPracticeStore(profile.id);
  const storedPlan = useStore(practiceStore, (state) => state.plan);
  const { topics } = useCatalog();
  const input = usePlanInput(profile);
  const plan = updatePlan(storedPlan, input);

  useEffect(() => {
    // An unsaved plan stays in memory and is rebuilt from the progress after a restart.
    practiceStore.savePlan(plan).catch(() => undefined);
  }, [practiceStore, plan]);

  const entries = plan.cards.flatMap((card) => {
    // A teacher with a newer app can assign a topic that this catalogue lacks.
    const topic = topics.find(({ id }) => id === card.topicId);
    if (!topic) return [];
    const isFinished = isCardFinished(card, input);
    return {
      card,
      topic,
      stars: getTopicProgress(input.progress, topic.id).stars,
      isFinished,
      isPlayable: !isFinished || input.playableTopicIds.has(topic.id),
    };
  });
  const isComplete = entries.every(({ isFinished }) => isFinished);
  return {
    entries,
    suggestion: isComplete ? findSuggestion(input, profile.defaultDifficulty) : undefined,
  };
}
