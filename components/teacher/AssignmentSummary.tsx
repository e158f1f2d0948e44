import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassAssignment } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowContent } from '@/components/common/RowContent';
import { useAssignmentLabels } from '@/hooks/useAssignmentLabels';
import { useTheme } from '@/hooks/useTheme';

import { BadgeRow } from './BadgeRow';
import { TopicTile } from './TopicTile';

interface AssignmentSummaryProps {
  assignment: ClassAssignment;
  memberCount: number;
}

export function AssignmentSummary({
  assignment,
  memberCount,
}: AssignmentSummaryProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const { spacing } = useTheme();
  const { title, subtitle, due, completion } = useAssignmentLabels(assignment, memberCount);
  const { completionPercent, state, topicId } = assignment;

  return (
    <Card style={{ gap: spacing.gap }}>
      <RowContent
        leading={<TopicTile topicId={topicId} size={60} />}
        title={title}
        description={subtitle}
      />
      <BadgeRow>
        <Badge
          label={t(`assignments.states.${state}`)}
          tone={state === 'open' ? 'help' : 'success'}
        />
        <Badge icon="calendar-outline" label={due} tone="neutral" />
      </BadgeRow>
      {completionPercent !== null && (
        <>
          <ProgressBar progress={completionPercent / 100} label={completion} />
          <AppText variant="bodyBold">
            {`${completion} · ${t('common:percent', { value: completionPercent })}`}
          </AppText>
        </>
      )}
    </Card>
  );
}
