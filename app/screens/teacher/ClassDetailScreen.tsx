import { pick } from 'es-toolkit/object/pick';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Column, Columns } from '@/components/common/Columns';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { AssignmentsTab } from '@/components/teacher/AssignmentsTab';
import { ClassBanner } from '@/components/teacher/ClassBanner';
import { ClassQueryView } from '@/components/teacher/ClassQueryView';
import { InviteCodeCard } from '@/components/teacher/InviteCodeCard';
import { MembersTab } from '@/components/teacher/MembersTab';
import { ProgressTab } from '@/components/teacher/ProgressTab';
import { MAX_OPEN_ASSIGNMENT_COUNT } from '@/domain/classes/schoolClass';
import { useClassQuery } from '@/hooks/useClassQueries';
import { useIsWide } from '@/hooks/useIsWide';

import type { TeacherScreenProps } from '../../navigation/routes';

const TABS = ['assignments', 'progress', 'members'] as const;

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
  const isAtLimit = (loadedClass?.openAssignmentCount ?? 0) >= MAX_OPEN_ASSIGNMENT_COUNT;

  const editButton = loadedClass && (
    <IconButton
      icon="create-outline"
      label={t('editor.editTitle')}
      onPress={() => navigation.navigate('ClassEditor', pick(loadedClass, ['id', 'name', 'grade']))}
    />
  );
  const createButton = loadedClass && (
    <Button
      icon="add"
      label={t('assignments.create')}
      isDisabled={isAtLimit}
      onPress={() => navigation.navigate('TopicPicker', { classId, grade: loadedClass.grade })}
    />
  );

  return (
    <Screen
      isWide
      title={loadedClass?.name}
      onBack={navigation.goBack}
      headerRight={editButton}
      footer={createButton}
    >
      <ClassQueryView query={query}>
        {(schoolClass) => (
          <>
            {isAtLimit && (
              <Notice message={t('assignments.limit', { max: MAX_OPEN_ASSIGNMENT_COUNT })} />
            )}
            <Columns>
              <Column>
                {isWide && <ClassBanner grade={schoolClass.grade} height={240} />}
                <InviteCodeCard schoolClass={schoolClass} />
              </Column>
              <Column>
                <SegmentedControl
                  label={t('tabs.label')}
                  options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                  value={tab}
                  onChange={setTab}
                />
                {tab === 'assignments' && (
                  <AssignmentsTab
                    schoolClass={schoolClass}
                    onOpenAssignment={(assignmentId) =>
                      navigation.navigate('AssignmentDetail', { classId, assignmentId })
                    }
                  />
                )}
                {tab === 'progress' && <ProgressTab schoolClass={schoolClass} />}
                {tab === 'members' && <MembersTab schoolClass={schoolClass} />}
              </Column>
            </Columns>
          </>
        )}
      </ClassQueryView>
    </Screen>
  );
}
