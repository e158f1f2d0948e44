import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/common/IconCircle';
import { RowContent } from '@/components/common/RowContent';
import { TopicTile } from '@/components/teacher/TopicTile';
import { getSchoolDate } from '@/domain/classes/dueDates';
import type { OpenAssignment } from '@/domain/classLinks';
import { useAssignedTopic, useDayFormatter } from '@/hooks/useAssignmentLabels';

interface AssignmentRowProps {
  assignment: OpenAssignment;
  isCompleted: boolean;
}

/** Shows a parent the due date, which a child's screens omit. */
export function AssignmentRow({ assignment, isCompleted }: AssignmentRowProps): ReactElement {
  const { t } = useTranslation(['teacher', 'classLinks']);
  const topic = useAssignedTopic(assignment.topicId);
  const formatDay = useDayFormatter();
  const day = formatDay(getSchoolDate(new Date(assignment.dueAt)));
  return (
    <RowContent
      leading={<TopicTile topicId={assignment.topicId} size={56} />}
      title={topic?.title ?? t('unknownTopic')}
      description={isCompleted ? t('classLinks:completed') : t('dates.due', { day })}
      trailing={isCompleted && <IconCircle icon="checkmark" tone="success" size={36} />}
    />
  );
}
