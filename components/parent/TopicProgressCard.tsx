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
import type { TopicAccess } from '@/domain/content/topicAccess';
import type { LocalDate } from '@/domain/dates';
import { getNextReviewDate, isReviewDue } from '@/domain/progress/review';
import { getMastery, type TopicProgress } from '@/domain/progress/topicProgress';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

interface TopicProgressCardProps {
  topic: Topic;
  access: TopicAccess;
  progress: TopicProgress;
  today: LocalDate;
}

const ACCESS_ICONS = { locked: 'lock-closed', downloadNeeded: 'cloud-download-outline' } as const;

function StatusBadge({ access, progress, today }: TopicProgressCardProps): ReactElement | null {
  const { t } = useTranslation('progress');
  const nextReviewDate = getNextReviewDate(progress);

  if (access !== 'playable') {
    return <Badge icon={ACCESS_ICONS[access]} tone="neutral" label={t(`access.${access}`)} />;
  }
  if (progress.lastAttempt === null) return <Badge tone="neutral" label={t('notPracticed')} />;
  if (nextReviewDate === null) return null;
  if (isReviewDue(progress, today)) {
    return <Badge icon="refresh" tone="help" label={t('reviews.due')} />;
  }
  const dayCount = dayjs(nextReviewDate).diff(today, 'day');
  return <Badge icon="refresh" label={t('reviews.scheduled', { count: dayCount })} />;
}

export function TopicProgressCard(props: TopicProgressCardProps): ReactElement {
  const { topic, progress } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { color } = useTheme().subjectColors[topic.subject];
  const mastery = getMastery(progress);

  return (
    <Card style={styles.card}>
      <RowContent
        leading={<TopicTile topicId={topic.id} size={52} />}
        title={topic.title}
        description={`${t('grade', { grade: topic.grade })} · ${topic.competenceArea}`}
      />
      {progress.lastAttempt !== null && (
        <View style={styles.mastery}>
          <View style={styles.bar}>
            <ProgressBar label={topic.title} progress={mastery / 100} color={color} />
          </View>
          <AppText variant="bodyBold">{t('percent', { value: mastery })}</AppText>
        </View>
      )}
      <StatusBadge {...props} />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.sm },
    mastery: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    bar: { flex: 1 },
  });
