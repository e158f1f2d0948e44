import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import type { ClassAssignment } from '@/api/types';
import { countDaysUntil, DAYS_PER_WEEK, getSchoolDate } from '@/domain/classes/dueDates';
import type { Topic } from '@/domain/content/pack';
import type { LocalDate } from '@/domain/dates';

import { useCatalog } from './useCatalog';
import { useClockValue } from './useClockValue';

/** Returns undefined for a topic that another app version assigned. */
export function useAssignedTopic(topicId: string): Topic | undefined {
  return useCatalog().topics.find(({ id }) => id === topicId);
}

/** The formatter names the coming days ("morgen", "Freitag") and gives the date for all others. */
export function useDayFormatter(): (date: LocalDate) => string {
  const { t } = useTranslation('teacher');
  const today = useClockValue(getSchoolDate);
  return (date) => {
    const dayCount = countDaysUntil(date, today);
    if (dayCount === 0) return t('dates.today');
    if (dayCount === 1) return t('dates.tomorrow');
    const isWithinWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
    return dayjs(date).format(isWithinWeek ? 'dddd' : t('dates.dayFormat'));
  };
}

export function useAssignmentLabels(
  { topicId, difficulty, dueDate, completedCount }: ClassAssignment,
  memberCount: number,
): Record<'title' | 'subtitle' | 'due' | 'completion', string> {
  const { t } = useTranslation(['teacher', 'common']);
  const topic = useAssignedTopic(topicId);
  const formatDay = useDayFormatter();
  const difficultyName = t(`common:difficulties.${difficulty}`);

  return {
    title: topic?.title ?? t('unknownTopic'),
    subtitle: topic
      ? `${t(`common:subjectsShort.${topic.subject}`)} · ${difficultyName}`
      : difficultyName,
    due: t('dates.due', { day: formatDay(dueDate) }),
    completion:
      memberCount === 0
        ? t('noMembers')
        : t('completion', { completed: completedCount, total: memberCount }),
  };
}
