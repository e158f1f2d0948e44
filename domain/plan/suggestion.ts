import { sortBy } from 'es-toolkit/array/sortBy';

import type { Topic } from '../content/pack';
import { getTopicProgress } from '../progress/progress';
import { getMastery } from '../progress/topicProgress';
import { DIFFICULTIES, type Difficulty } from '../subjects';
import { listNewTopics } from './candidates';
import type { PlanInput } from './planCard';

/** From this mastery on, a topic is suggested one difficulty above the profile's default. */
const CHALLENGE_MASTERY = 80;

export interface Suggestion {
  source: 'new' | 'practice' | 'challenge';
  topic: Topic;
  /** Set for a `challenge` only. */
  difficulty?: Difficulty;
}

/** Finds the playable topic of the grade whose last set is oldest, unless that was today. */
function findLeastRecentTopic(input: PlanInput): Topic | undefined {
  const getFinishedDate = ({ id }: Topic): string | null =>
    getTopicProgress(input.progress, id).lastFinishedDate;
  const topics = input.topics.filter(
    (topic) =>
      topic.grade === input.grade &&
      input.playableTopicIds.has(topic.id) &&
      getFinishedDate(topic) !== input.today,
  );
  return sortBy(topics, [getFinishedDate])[0];
}

/** What the owl suggests when no card is left: a new topic or, after the last one, an earlier one. */
export function findSuggestion(
  input: PlanInput,
  defaultDifficulty: Difficulty,
): Suggestion | undefined {
  const newTopics = listNewTopics(input);
  const newTopic = newTopics.find(({ id }) => id in input.progress.topics) ?? newTopics[0];
  if (newTopic) return { source: 'new', topic: newTopic };

  const topic = findLeastRecentTopic(input);
  if (!topic) return undefined;
  const difficulty = DIFFICULTIES.find((value) => value > defaultDifficulty);
  const isMastered = getMastery(getTopicProgress(input.progress, topic.id)) >= CHALLENGE_MASTERY;
  return difficulty && isMastered
    ? { source: 'challenge', topic, difficulty }
    : { source: 'practice', topic };
}
