import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassAssignment, ClassOverview } from '@/api/types';
import { groupAssignments } from '@/domain/classes/schoolClass';

import { AssignmentCard } from './AssignmentCard';
import { EmptySection } from './EmptySection';
import { Section } from './Section';

interface AssignmentsTabProps {
  schoolClass: ClassOverview;
  onOpenAssignment: (assignmentId: string) => void;
}

export function AssignmentsTab({
  schoolClass,
  onOpenAssignment,
}: AssignmentsTabProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { open, closed } = groupAssignments(schoolClass.assignments);

  function renderAssignment(assignment: ClassAssignment): ReactElement {
    return (
      <AssignmentCard
        key={assignment.id}
        assignment={assignment}
        memberCount={schoolClass.memberCount}
        onPress={() => onOpenAssignment(assignment.id)}
      />
    );
  }

  if (schoolClass.assignments.length === 0) {
    return (
      <EmptySection title={t('assignments.emptyTitle')} message={t('assignments.emptyMessage')} />
    );
  }
  return (
    <>
      {open.map(renderAssignment)}
      {closed.length > 0 && (
        <Section title={t('assignments.states.closed')}>{closed.map(renderAssignment)}</Section>
      )}
    </>
  );
}
