import dayjs from 'dayjs';

import type { Topic } from '../content/pack';
import { addDays, type LocalDate } from '../dates';
import { FOUNDATION_MASTERY } from '../plan/candidates';
import { SET_SIZE } from './attempt';
import { getTopicProgress, type Progress } from './progress';
import { getMastery } from './topicProgress';

interface DayCount {
  date: LocalDate;
  attemptCount: number;
}

/** Lists Monday to Sunday of the week that holds `today`. */
export function listWeekCounts(progress: Progress, today: LocalDate): DayCount[] {
  const daysSinceMonday = (dayjs(today).day() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => {
    const date = addDays(today, index - daysSinceMonday);
    return { date, attemptCount: progress.attemptCountsByDate[date] ?? 0 };
  });
}

/** Averages the practised ones of `topics`; null when there is none. */
export function getAverageMastery(progress: Progress, topics: Topic[]): number | null {
  const masteries = topics.flatMap(({ id }) => progress.topics[id] ?? []).map(getMastery);
  if (masteries.length === 0) return null;
  return Math.round(masteries.reduce((sum, mastery) => sum + mastery, 0) / masteries.length);
}

/** Lists the topics with low mastery after at least a set's worth of attempts, lowest first. */
export function listTopicsNeedingHelp(progress: Progress, topics: Topic[]): Topic[] {
  const getTopicMastery = ({ id }: Topic): number => getMastery(getTopicProgress(progress, id));
  return topics
    .filter(({ id }) => getTopicProgress(progress, id).recentScores.length >= SET_SIZE)
    .filter((topic) => getTopicMastery(topic) < FOUNDATION_MASTERY)
    .sort((first, second) => getTopicMastery(first) - getTopicMastery(second));
}
