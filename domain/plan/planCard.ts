import { z } from 'zod';

import type { ClassLink } from '../classLinks';
import type { Topic } from '../content/pack';
import type { LocalDate } from '../dates';
import { getTopicProgress, type Progress } from '../progress/progress';
import { difficultySchema, type Grade } from '../subjects';

export const MAX_CARD_COUNT = 8;

export const planCardSchema = z.discriminatedUnion('source', [
  z.object({
    source: z.literal('assignment'),
    topicId: z.string(),
    assignmentId: z.string(),
    membershipId: z.string(),
    difficulty: difficultySchema,
  }),
  z.object({ source: z.enum(['review', 'foundation', 'new']), topicId: z.string() }),
]);
export type PlanCard = z.infer<typeof planCardSchema>;
export type AssignmentCard = Extract<PlanCard, { source: 'assignment' }>;

export interface PlanInput {
  today: LocalDate;
  grade: Grade;
  /** All topics of the catalogue, in its order. */
  topics: Topic[];
  /** The topics that are neither locked nor waiting for a download. */
  playableTopicIds: Set<string>;
  progress: Progress;
  /** The links of this profile only. */
  classLinks: ClassLink[];
}

export function getCardKey(card: PlanCard): string {
  return card.source === 'assignment' ? card.assignmentId : card.topicId;
}

export function isCardFinished(
  card: PlanCard,
  { progress, today }: Pick<PlanInput, 'progress' | 'today'>,
): boolean {
  const topicProgress = getTopicProgress(progress, card.topicId);
  return card.source === 'assignment'
    ? topicProgress.completedAssignmentIds.includes(card.assignmentId)
    : topicProgress.lastFinishedDate === today;
}
