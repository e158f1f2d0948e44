import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassAssignment } from '@/api/types';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Owl } from '@/components/owl/Owl';
import { groupAssignments, MAX_OPEN_ASSIGNMENT_COUNT } from '@/domain/classes/schoolClass';

interface CreateAssignmentButtonProps {
  assignments: ClassAssignment[];
  onCreate: () => void;
  onOpenAssignment: (assignmentId: string) => void;
}

/** At the limit of open assignments, it explains the limit and leads to the one due first. */
export function CreateAssignmentButton({
  assignments,
  onCreate,
  onOpenAssignment,
}: CreateAssignmentButtonProps): ReactElement {
  const { t } = useTranslation('teacher');
  const [isLimitDialogVisible, setIsLimitDialogVisible] = useState(false);
  const openAssignments = groupAssignments(assignments).open;
  const [earliestAssignment] = openAssignments;
  const isAtLimit = openAssignments.length >= MAX_OPEN_ASSIGNMENT_COUNT;

  function openAssignment(assignmentId: string): void {
    setIsLimitDialogVisible(false);
    onOpenAssignment(assignmentId);
  }

  return (
    <>
      <Button
        icon="add"
        label={t('assignments.create')}
        onPress={isAtLimit ? () => setIsLimitDialogVisible(true) : onCreate}
      />
      {isLimitDialogVisible && earliestAssignment && (
        <Dialog
          isVisible
          illustration={<Owl pose="thinking" size={96} />}
          title={t('assignments.limitTitle', { max: MAX_OPEN_ASSIGNMENT_COUNT })}
          message={t('assignments.limitMessage')}
          action={{
            label: t('assignments.openEarliest'),
            onPress: () => openAssignment(earliestAssignment.id),
          }}
          onClose={() => setIsLimitDialogVisible(false)}
        />
      )}
    </>
  );
}
