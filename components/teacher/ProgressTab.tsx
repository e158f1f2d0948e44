import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClassOverview } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { groupAssignments } from '@/domain/classes/schoolClass';
import { useAssignedTopic, useDayFormatter } from '@/hooks/useAssignmentLabels';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { EmptySection } from './EmptySection';
import { TopicTile } from './TopicTile';

export function ProgressTab({ schoolClass }: { schoolClass: ClassOverview }): ReactElement {
  const { t } = useTranslation('teacher');
  const styles = useStyles(createStyles);
  const formatDay = useDayFormatter();
  const { assignments, memberCount, topics } = schoolClass;
  const { open, closed } = groupAssignments(assignments);

  if (memberCount === 0) {
    return <EmptySection title={t('progress.emptyTitle')} message={t('progress.needsMembers')} />;
  }
  if (assignments.length === 0) {
    return (
      <EmptySection title={t('progress.emptyTitle')} message={t('progress.needsAssignments')} />
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <AppText role="heading" variant="subtitle">
          {t('progress.byAssignment')}
        </AppText>
        {[...open, ...closed].map(({ id, topicId, dueDate, completedCount, completionPercent }) => (
          <CompletionRow
            key={id}
            topicId={topicId}
            percent={completionPercent ?? 0}
            details={[
              t('dates.due', { day: formatDay(dueDate) }),
              t('completion', { completed: completedCount, total: memberCount }),
            ]}
          />
        ))}
      </Card>
      <Card style={styles.card}>
        <AppText role="heading" variant="subtitle">
          {t('progress.byTopic')}
        </AppText>
        {topics.map(({ topicId, assignmentCount, completionPercent }) => (
          <CompletionRow
            key={topicId}
            topicId={topicId}
            percent={completionPercent ?? 0}
            details={[t('assignmentCount', { count: assignmentCount })]}
          />
        ))}
      </Card>
      <AppText variant="detail" color="textSecondary" align="center">
        {t('progress.explanation')}
      </AppText>
    </>
  );
}

interface CompletionRowProps {
  topicId: string;
  percent: number;
  details: string[];
}

function CompletionRow({ topicId, percent, details }: CompletionRowProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const { subjectColors } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const topic = useAssignedTopic(topicId);
  const title = topic?.title ?? t('unknownTopic');

  return (
    <View style={styles.row}>
      {!isTextLarge && <TopicTile topicId={topicId} size={48} />}
      <View style={styles.body}>
        <View style={!isTextLarge && styles.row}>
          <AppText variant="bodyBold" style={styles.title}>
            {title}
          </AppText>
          <AppText color="textSecondary">{t('common:percent', { value: percent })}</AppText>
        </View>
        <ProgressBar
          progress={percent / 100}
          label={title}
          color={topic && subjectColors[topic.subject].color}
        />
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    body: { flex: 1, gap: spacing.xs },
    title: { flexGrow: 1, flexShrink: 1 },
  });
