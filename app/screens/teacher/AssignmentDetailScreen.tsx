import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Column, Columns } from '@/components/common/Columns';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { AssignmentSummary } from '@/components/teacher/AssignmentSummary';
import { ClassQueryView } from '@/components/teacher/ClassQueryView';
import { ClassStatistics } from '@/components/teacher/ClassStatistics';
import { CloseAssignmentButton } from '@/components/teacher/CloseAssignmentButton';
import { EmptySection } from '@/components/teacher/EmptySection';
import { MemberList } from '@/components/teacher/MemberList';
import { Section } from '@/components/teacher/Section';
import { useClassQuery } from '@/hooks/useClassQueries';

import type { TeacherScreenProps } from '../../navigation/routes';

export function AssignmentDetailScreen({
  navigation,
  route,
}: TeacherScreenProps<'AssignmentDetail'>): ReactElement {
  const { classId, assignmentId } = route.params;
  const { t } = useTranslation('teacher');
  const query = useClassQuery(classId);
  const assignment = query.data?.assignments.find(({ id }) => id === assignmentId);

  function openPreview(firstExerciseId?: string): void {
    if (!assignment) return;
    const { topicId, difficulty } = assignment;
    navigation.navigate('TopicPreview', { topicId, difficulty, firstExerciseId });
  }

  return (
    <Screen
      isWide
      title={t('assignment.title')}
      onBack={navigation.goBack}
      headerRight={
        assignment && (
          <IconButton icon="eye-outline" label={t('preview.title')} onPress={openPreview} />
        )
      }
      footer={assignment?.state === 'open' && <CloseAssignmentButton assignment={assignment} />}
    >
      <ClassQueryView query={query}>
        {({ members, memberCount }) =>
          assignment && (
            <Columns>
              <Column>
                <AssignmentSummary assignment={assignment} memberCount={memberCount} />
                <ClassStatistics assignment={assignment} onOpenExercise={openPreview} />
              </Column>
              <Column>
                {memberCount === 0 ? (
                  <EmptySection
                    title={t('members.emptyTitle')}
                    message={t('progress.needsMembers')}
                  />
                ) : (
                  <Section title={t('assignment.members')}>
                    <MemberList
                      members={members}
                      renderTrailing={({ membershipId }) =>
                        assignment.completedMembershipIds.includes(membershipId) ? (
                          <Badge
                            icon="checkmark"
                            tone="success"
                            label={t('assignment.completed')}
                          />
                        ) : (
                          <Badge tone="neutral" label={t('assignment.incomplete')} />
                        )
                      }
                    />
                  </Section>
                )}
              </Column>
            </Columns>
          )
        }
      </ClassQueryView>
    </Screen>
  );
}
