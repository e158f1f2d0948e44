import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Topic } from '@/domain/content/pack';
import type { LocalDate } from '@/domain/dates';
import { getNextReviewDate, isReviewDue } from '@/domain/progress/review';
import { getMastery, type TopicProgress } from '@/domain/progress/topicProgress';
import { useTheme } from '@/hooks/useTheme';

import { SectionCard } from './SectionCard';

interface TopicProgressCardProps {
  topic: Topic;
  progress: TopicProgress;
  today: LocalDate;
}

export function TopicProgressCard({
  topic,
  progress,
  today,
}: TopicProgressCardProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { color } = useTheme().subjectColors[topic.subject];
  const mastery = getMastery(progress);
  const isPracticed = progress.lastAttempt !== null;
  const nextReviewDate = getNextReviewDate(progress);
  const isDue = isReviewDue(progress, today);

  return (
    <SectionCard
      title={topic.title}
      style={{ flexGrow: 1 }}
      detail={isPracticed ? t('common:percent', { value: mastery }) : undefined}
    >
      {isPracticed && <ProgressBar label={topic.title} progress={mastery / 100} color={color} />}
      <AppText variant="detail" color="textSecondary">
        {t('common:grade', { grade: topic.grade })} · {topic.competenceArea}
      </AppText>
      {!isPracticed && <Badge tone="neutral" label={t('notPracticed')} />}
      {nextReviewDate !== null && (
        <Badge
          icon="refresh"
          tone={isDue ? 'help' : 'primary'}
          label={
            isDue
              ? t('reviews.due')
              : t('reviews.scheduled', { count: dayjs(nextReviewDate).diff(today, 'day') })
          }
        />
      )}
    </SectionCard>
  );
}
