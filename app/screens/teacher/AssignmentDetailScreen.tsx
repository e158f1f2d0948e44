import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/common/CardGrid';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { AssignmentSummary } from '@/components/teacher/AssignmentSummary';
import { ClassHeader } from '@/components/teacher/ClassHeader';
import { ClassQueryView } from '@/components/teacher/ClassQueryView';
import { ClassStatistics } from '@/components/teacher/ClassStatistics';
import { CloseAssignmentButton } from '@/components/teacher/CloseAssignmentButton';
import { CompletionList } from '@/components/teacher/CompletionList';
import { MostHelpedExercises } from '@/components/teacher/MostHelpedExercises';
import { NoStatisticsNote } from '@/components/teacher/NoStatisticsNote';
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
  const statistics = assignment?.statistics;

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
        {(schoolClass) =>
          assignment && (
            <>
              <CardGrid>
                <AssignmentSummary assignment={assignment} memberCount={schoolClass.memberCount} />
                {statistics ? (
                  <ClassStatistics statistics={statistics} />
                ) : (
                  <NoStatisticsNote assignment={assignment} memberCount={schoolClass.memberCount} />
                )}
              </CardGrid>
              {statistics && (
                <MostHelpedExercises
                  topicId={assignment.topicId}
                  statistics={statistics.mostHelpedExercises}
                  onOpenExercise={openPreview}
                />
              )}
              {schoolClass.memberCount > 0 ? (
                <CompletionList assignment={assignment} members={schoolClass.members} />
              ) : (
                <ClassHeader schoolClass={schoolClass} />
              )}
            </>
          )
        }
      </ClassQueryView>
    </Screen>
  );
}
