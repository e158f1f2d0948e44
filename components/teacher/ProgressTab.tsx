import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassOverview } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { CardGrid } from '@/components/common/CardGrid';
import { groupAssignments } from '@/domain/classes/schoolClass';
import { useDayFormatter } from '@/hooks/useAssignmentLabels';

import { CompletionCard } from './CompletionCard';
import { EmptySection } from './EmptySection';

export function ProgressTab({ schoolClass }: { schoolClass: ClassOverview }): ReactElement {
  const { t } = useTranslation('teacher');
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

  const assignmentRows = [...open, ...closed].map((assignment) => ({
    id: assignment.id,
    topicId: assignment.topicId,
    percent: assignment.completionPercent ?? 0,
    details: [
      t('dates.due', { day: formatDay(assignment.dueDate) }),
      t('completion', { completed: assignment.completedCount, total: memberCount }),
    ],
  }));
  const topicRows = topics.map(({ topicId, assignmentCount, completionPercent }) => ({
    id: topicId,
    topicId,
    percent: completionPercent ?? 0,
    details: [t('assignmentCount', { count: assignmentCount })],
  }));
  return (
    <>
      <CardGrid>
        <CompletionCard title={t('progress.byAssignment')} rows={assignmentRows} />
        <CompletionCard title={t('progress.byTopic')} rows={topicRows} />
      </CardGrid>
      <AppText variant="detail" color="textSecondary" align="center">
        {t('progress.explanation')}
      </AppText>
    </>
  );
}
