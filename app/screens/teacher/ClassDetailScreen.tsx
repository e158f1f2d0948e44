import { pick } from 'es-toolkit/object/pick';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { WholeWordText } from '@/components/common/WholeWordText';
import { AssignmentsTab } from '@/components/teacher/AssignmentsTab';
import { ClassHeader } from '@/components/teacher/ClassHeader';
import { ClassQueryView } from '@/components/teacher/ClassQueryView';
import { CreateAssignmentButton } from '@/components/teacher/CreateAssignmentButton';
import { MembersTab } from '@/components/teacher/MembersTab';
import { ProgressTab } from '@/components/teacher/ProgressTab';
import type { Grade } from '@/domain/subjects';
import { useClassQuery } from '@/hooks/useClassQueries';
import { useIsWide } from '@/hooks/useIsWide';

import type { TeacherScreenProps } from '../../navigation/routes';

const TABS = ['assignments', 'progress', 'members'] as const;
/** A longer class name would wrap in a phone's fixed header, so it scrolls with the content. */
const MAX_HEADER_NAME_LENGTH = 14;

export function ClassDetailScreen({
  navigation,
  route,
}: TeacherScreenProps<'ClassDetail'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('teacher');
  const [tab, setTab] = useState<(typeof TABS)[number]>('assignments');
  const isWide = useIsWide();
  const query = useClassQuery(classId);
  const loadedClass = query.data;
  const name = loadedClass?.name ?? t('classes.detailTitle');
  const isNameInHeader = isWide || name.length <= MAX_HEADER_NAME_LENGTH;

  function openAssignment(assignmentId: string): void {
    navigation.navigate('AssignmentDetail', { classId, assignmentId });
  }

  function openTopicPicker(grade: Grade): void {
    // The teacher returns to the tab that shows the new assignment.
    setTab('assignments');
    navigation.navigate('TopicPicker', { classId, grade });
  }

  const editButton = loadedClass && (
    <IconButton
      icon="create-outline"
      label={t('editor.editTitle')}
      onPress={() => navigation.navigate('ClassEditor', pick(loadedClass, ['id', 'name', 'grade']))}
    />
  );
  const createButton = loadedClass && (
    <CreateAssignmentButton
      assignments={loadedClass.assignments}
      onCreate={() => openTopicPicker(loadedClass.grade)}
      onOpenAssignment={openAssignment}
    />
  );

  return (
    <Screen
      isWide
      title={isNameInHeader ? name : t('classes.detailTitle')}
      onBack={navigation.goBack}
      headerRight={editButton}
      footer={createButton}
    >
      <ClassQueryView query={query}>
        {(schoolClass) => (
          <>
            {!isNameInHeader && (
              <WholeWordText role="heading" variant="subtitle">
                {name}
              </WholeWordText>
            )}
            <ClassHeader schoolClass={schoolClass} />
            <SegmentedControl
              label={t('tabs.label')}
              options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'assignments' && (
              <AssignmentsTab schoolClass={schoolClass} onOpenAssignment={openAssignment} />
            )}
            {tab === 'progress' && <ProgressTab schoolClass={schoolClass} />}
            {tab === 'members' && <MembersTab schoolClass={schoolClass} />}
          </>
        )}
      </ClassQueryView>
    </Screen>
  );
}
