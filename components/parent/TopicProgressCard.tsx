import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowContent } from '@/components/common/RowContent';
import { TopicTile } from '@/components/teacher/TopicTile';
import type { Topic } from '@/domain/content/pack';
import type { LocalDate } from '@/domain/dates';
import { getNextReviewDate, isReviewDue } from '@/domain/progress/review';
import { getMastery, type TopicProgress } from '@/domain/progress/topicProgress';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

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
  const styles = useStyles(createStyles);
  const { color } = useTheme().subjectColors[topic.subject];
  const mastery = getMastery(progress);
  const isPracticed = progress.lastAttempt !== null;
  const nextReviewDate = getNextReviewDate(progress);
  const isDue = isReviewDue(progress, today);

  return (
    <Card style={styles.card}>
      <RowContent
        leading={<TopicTile topicId={topic.id} size={52} />}
        title={topic.title}
        description={`${t('common:grade', { grade: topic.grade })} · ${topic.competenceArea}`}
      />
      {isPracticed && (
        <View style={styles.mastery}>
          <View style={styles.bar}>
            <ProgressBar label={topic.title} progress={mastery / 100} color={color} />
          </View>
          <AppText variant="bodyBold">{t('common:percent', { value: mastery })}</AppText>
        </View>
      )}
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
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.sm },
    mastery: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    bar: { flex: 1 },
  });
