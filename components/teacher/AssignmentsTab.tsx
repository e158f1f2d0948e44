import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassAssignment, ClassOverview } from '@/api/types';
import { CardGrid } from '@/components/common/CardGrid';
import { getSchoolDate } from '@/domain/classes/dueDates';
import { useClockValue } from '@/hooks/useClockValue';

import { AssignmentCard } from './AssignmentCard';
import { groupAssignmentsByStatus } from './classAssignments';
import { EmptySection } from './EmptySection';
import { OwlBanner } from '@/components/owl/OwlBanner';
import { Section } from './Section';
import { TruncatedList } from '@/components/common/TruncatedList';

interface AssignmentsTabProps {
  schoolClass: ClassOverview;
  onOpenAssignment: (assignmentId: string) => void;
}

export function AssignmentsTab({
  schoolClass,
  onOpenAssignment,
}: AssignmentsTabProps): ReactElement {
  const { t } = useTranslation('teacher');
  const today = useClockValue(getSchoolDate);
  const { assignments, memberCount } = schoolClass;
  const { current, overdue, closed } = groupAssignmentsByStatus(assignments, today);

  function renderCards(group: ClassAssignment[]): ReactElement {
    return (
      <CardGrid>
        {group.map((assignment) => (
          <AssignmentCard
            key={assignment.id}
            assignment={assignment}
            memberCount={memberCount}
            onPress={() => onOpenAssignment(assignment.id)}
          />
        ))}
      </CardGrid>
    );
  }

  if (assignments.length === 0) {
    return (
      <EmptySection
        title={t('assignments.emptyTitle')}
        message={t(
          memberCount === 0 ? 'assignments.firstStepsMessage' : 'assignments.emptyMessage',
        )}
      />
    );
  }
  return (
    <>
      {current.length > 0 && renderCards(current)}
      {overdue.length > 0 && (
        <Section title={t('assignments.statuses.overdue')} hint={t('assignments.overdueHint')}>
          {renderCards(overdue)}
        </Section>
      )}
      {closed.length > 0 && (
        <Section title={t('assignments.statuses.closed')}>
          <TruncatedList items={closed} renderItems={renderCards} />
        </Section>
      )}
      {memberCount === 0 && (
        <OwlBanner title={t('members.emptyTitle')} message={t('members.emptyMessage')} />
      )}
    </>
  );
}
