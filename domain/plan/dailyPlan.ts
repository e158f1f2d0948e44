import { z } from 'zod';

import {
  listDueTopicIds,
  listIncompleteAssignmentCards,
  listMissingFoundationIds,
  listNewTopics,
} from './candidates';
import {
  getCardKey,
  isCardFinished,
  MAX_CARD_COUNT,
  type PlanCard,
  planCardSchema,
  type PlanInput,
} from './planCard';

const MAX_NEW_CARD_COUNT = 4;
const SOURCE_ORDER: PlanCard['source'][] = ['assignment', 'review', 'foundation', 'new'];

export const dailyPlanSchema = z.object({
  date: z.string(),
  /** Identifies the grade and the playable topics that the plan was built for. */
  contentKey: z.string(),
  cards: z.array(planCardSchema),
});
export type DailyPlan = z.infer<typeof dailyPlanSchema>;

/** Fills the plan around `finishedCards`, which a rebuild during the day keeps. */
function buildCards(finishedCards: PlanCard[], input: PlanInput): PlanCard[] {
  const cards = [...finishedCards, ...listIncompleteAssignmentCards(input)].slice(
    0,
    MAX_CARD_COUNT,
  );

  function addCards(
    source: 'review' | 'foundation' | 'new',
    topicIds: string[],
    maxCount = MAX_CARD_COUNT,
  ): void {
    for (const topicId of topicIds) {
      const sourceCardCount = cards.filter((card) => card.source === source).length;
      if (cards.length >= MAX_CARD_COUNT || sourceCardCount >= maxCount) return;
      const isPlanned = cards.some((card) => card.topicId === topicId);
      if (input.playableTopicIds.has(topicId) && !isPlanned) cards.push({ source, topicId });
    }
  }

  addCards('review', listDueTopicIds(input));
  const targetTopicIds = cards
    .filter(({ source }) => source === 'assignment' || source === 'review')
    .map(({ topicId }) => topicId);
  addCards('foundation', listMissingFoundationIds(targetTopicIds, input));
  addCards(
    'new',
    listNewTopics(input).map(({ id }) => id),
    MAX_NEW_CARD_COUNT,
  );
  return cards;
}

/** A finished assignment stays after the teacher closes it, but not after its class is unlinked. */
function isCardCurrent(card: PlanCard, input: PlanInput): boolean {
  if (card.source !== 'assignment') return true;
  const link = input.classLinks.find(({ membershipId }) => membershipId === card.membershipId);
  if (!link) return false;
  return isCardFinished(card, input) || link.assignments.some(({ id }) => id === card.assignmentId);
}

function insertAssignmentCard(cards: PlanCard[], newCard: PlanCard, input: PlanInput): PlanCard[] {
  const otherCards = cards.filter(
    (card) => card.source === 'assignment' || card.topicId !== newCard.topicId,
  );
  if (otherCards.some((card) => getCardKey(card) === getCardKey(newCard))) return otherCards;
  if (otherCards.length < MAX_CARD_COUNT) return [...otherCards, newCard];
  const replacedCard =
    otherCards.find((card) => isCardFinished(card, input)) ??
    otherCards.findLast((card) => card.source !== 'assignment');
  return otherCards.map((card) => (card === replacedCard ? newCard : card));
}

function sortCards(cards: PlanCard[], { classLinks }: PlanInput): PlanCard[] {
  const assignments = classLinks.flatMap((link) => link.assignments);
  function getDueTime(card: PlanCard): number {
    const assignment = assignments.find(({ id }) => id === getCardKey(card));
    return assignment ? Date.parse(assignment.dueAt) : 0;
  }
  return [...cards].sort(
    (first, second) =>
      SOURCE_ORDER.indexOf(first.source) - SOURCE_ORDER.indexOf(second.source) ||
      getDueTime(first) - getDueTime(second),
  );
}

/**
 * Brings `plan` up to date. It is rebuilt on a new day and when the grade or the playable topics
 * change. Otherwise only assignments enter and leave, so that a day can be completed.
 */
export function updatePlan(plan: DailyPlan | null, input: PlanInput): DailyPlan {
  const contentKey = [input.grade, ...input.playableTopicIds].join();
  const todaysPlan = plan?.date === input.today ? plan : null;
  let cards = todaysPlan?.cards.filter((card) => isCardCurrent(card, input)) ?? [];
  if (todaysPlan?.contentKey !== contentKey) {
    cards = buildCards(
      cards.filter((card) => isCardFinished(card, input)),
      input,
    );
  }
  for (const assignmentCard of listIncompleteAssignmentCards(input)) {
    cards = insertAssignmentCard(cards, assignmentCard, input);
  }
  return { date: input.today, contentKey, cards: sortCards(cards, input) };
}
