import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowContent } from '@/components/common/RowContent';
import { TopicTile } from '@/components/teacher/TopicTile';
import { getSchoolDate } from '@/domain/classes/dueDates';
import type { OpenAssignment } from '@/domain/classLinks';
import { useAssignedTopic, useDayFormatter } from '@/hooks/useAssignmentLabels';

/** Shows a parent the due date, which a child's screens omit. */
export function AssignmentRow({ assignment }: { assignment: OpenAssignment }): ReactElement {
  const { t } = useTranslation('teacher');
  const topic = useAssignedTopic(assignment.topicId);
  const formatDay = useDayFormatter();
  return (
    <RowContent
      leading={<TopicTile topicId={assignment.topicId} size={56} />}
      title={topic?.title ?? t('unknownTopic')}
      description={t('dates.due', { day: formatDay(getSchoolDate(new Date(assignment.dueAt))) })}
    />
  );
}
