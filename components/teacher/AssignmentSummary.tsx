import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClassAssignment } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowContent } from '@/components/common/RowContent';
import { getSchoolDate } from '@/domain/classes/dueDates';
import { useAssignmentLabels } from '@/hooks/useAssignmentLabels';
import { useClockValue } from '@/hooks/useClockValue';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { BadgeRow } from './BadgeRow';
import { getAssignmentStatus } from './classAssignments';
import { TopicTile } from './TopicTile';

const STATUS_TONES = { current: 'primary', overdue: 'help', closed: 'success' } as const;

interface AssignmentSummaryProps {
  assignment: ClassAssignment;
  memberCount: number;
}

export function AssignmentSummary({
  assignment,
  memberCount,
}: AssignmentSummaryProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const styles = useStyles(createStyles);
  const status = getAssignmentStatus(assignment, useClockValue(getSchoolDate));
  const { title, subtitle, due, completion } = useAssignmentLabels(assignment, memberCount);
  const { completionPercent, topicId } = assignment;

  return (
    <Card style={styles.card}>
      <RowContent
        leading={<TopicTile topicId={topicId} size={60} />}
        title={title}
        description={subtitle}
      />
      <BadgeRow>
        <Badge label={t(`assignments.statuses.${status}`)} tone={STATUS_TONES[status]} />
        <Badge icon="calendar-outline" label={due} tone="neutral" />
      </BadgeRow>
      {completionPercent !== null && (
        <View style={styles.progress}>
          <View style={styles.progressLabels}>
            <AppText variant="bodyBold">{completion}</AppText>
            <AppText color="textSecondary">
              {t('common:percent', { value: completionPercent })}
            </AppText>
          </View>
          <ProgressBar progress={completionPercent / 100} label={completion} />
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.gap },
    progress: { gap: spacing.xs },
    progressLabels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  });
