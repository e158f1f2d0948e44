import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { closeAssignment } from '@/api/assignmentsApi';
import type { ClassAssignment } from '@/api/types';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { MIN_STATISTICS_RESULT_COUNT } from '@/domain/classes/schoolClass';

import { RequestDialog } from './RequestDialog';

export function CloseAssignmentButton({
  assignment,
}: {
  assignment: ClassAssignment;
}): ReactElement {
  const { t } = useTranslation('teacher');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        icon="checkmark-done"
        label={t('assignment.close')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <RequestDialog
          icon="checkmark-done"
          title={t('assignment.closeTitle')}
          message={t('assignment.closeMessage')}
          actionLabel={t('assignment.closeAction')}
          request={(sendRequest) => closeAssignment(sendRequest, assignment.id)}
          successMessage={t('assignment.closed')}
          onClose={() => setIsDialogVisible(false)}
        >
          {assignment.completedCount < MIN_STATISTICS_RESULT_COUNT && (
            <Notice
              message={t('assignment.closeWithoutStatistics', { min: MIN_STATISTICS_RESULT_COUNT })}
            />
          )}
        </RequestDialog>
      )}
    </>
  );
}
