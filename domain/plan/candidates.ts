import { sortBy } from 'es-toolkit/array/sortBy';

import type { Topic } from '../content/pack';
import { addDays } from '../dates';
import { getTopicProgress } from '../progress/progress';
import { getNextReviewDate, isReviewDue } from '../progress/review';
import { getMastery } from '../progress/topicProgress';
import { type Subject, SUBJECTS } from '../subjects';
import { type AssignmentCard, isCardFinished, type PlanInput } from './planCard';

/** A prerequisite below this mastery is a missing foundation. */
export const FOUNDATION_MASTERY = 60;

/** Earliest due date first. */
export function listIncompleteAssignmentCards(input: PlanInput): AssignmentCard[] {
  const assignments = input.classLinks.flatMap(({ membershipId, assignments }) =>
    assignments.map((assignment) => ({ ...assignment, membershipId })),
  );
  return sortBy(assignments, ['dueAt'])
    .map(({ id, topicId, membershipId, difficulty }): AssignmentCard => ({
      source: 'assignment',
      topicId,
      assignmentId: id,
      membershipId,
      difficulty,
    }))
    .filter((card) => !isCardFinished(card, input));
}

/** Longest overdue first. */
export function listDueTopicIds({
  progress,
  today,
}: Pick<PlanInput, 'progress' | 'today'>): string[] {
  const reviews = Object.entries(progress.topics)
    .filter(([, topic]) => isReviewDue(topic, today))
    .map(([topicId, topic]) => ({ topicId, date: getNextReviewDate(topic) }));
  return sortBy(reviews, ['date', 'topicId']).map(({ topicId }) => topicId);
}

export function listMissingFoundationIds(
  topicIds: string[],
  { topics, progress }: PlanInput,
): string[] {
  return topicIds
    .flatMap((topicId) => topics.find(({ id }) => id === topicId)?.prerequisiteIds ?? [])
    .filter((topicId) => getMastery(getTopicProgress(progress, topicId)) < FOUNDATION_MASTERY);
}

/** Returns an empty string for a subject that was never practised, which sorts first. */
function getLastPracticeTime(subject: Subject, { topics, progress, today }: PlanInput): string {
  // A later time comes from a wrong clock and would keep the subject in last position.
  const timeLimit = addDays(today, 2);
  return topics
    .filter((topic) => topic.subject === subject)
    .map((topic) => getTopicProgress(progress, topic.id).lastAttempt?.at ?? '')
    .filter((at) => at < timeLimit)
    .reduce((latest, at) => (at > latest ? at : latest), '');
}

/** Lists each subject's next playable topic, least recently practised subject first. */
export function listNewTopics(input: PlanInput): Topic[] {
  const unfinishedTopics = input.topics.filter(
    ({ id, grade }) =>
      grade === input.grade &&
      input.playableTopicIds.has(id) &&
      getTopicProgress(input.progress, id).reviewStage === 0,
  );
  const nextTopics = SUBJECTS.flatMap(
    (subject) => unfinishedTopics.find((topic) => topic.subject === subject) ?? [],
  );
  return sortBy(nextTopics, [({ subject }) => getLastPracticeTime(subject, input)]);
}
