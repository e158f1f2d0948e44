import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAssignment } from '@/api/assignmentsApi';
import { Button } from '@/components/common/Button';
import { Column, Columns } from '@/components/common/Columns';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/Toast';
import { DifficultySelector } from '@/components/profiles/DifficultySelector';
import {
  findLatestAssignment,
  getTopicAssignmentState,
} from '@/components/teacher/classAssignments';
import { DueDateSelector } from '@/components/teacher/DueDateSelector';
import { Section } from '@/components/teacher/Section';
import { TopicSummary } from '@/components/teacher/TopicSummary';
import { getDefaultDueDate, getSchoolDate } from '@/domain/classes/dueDates';
import { SET_SIZE } from '@/domain/progress/attempt';
import { useClassMutation, useClassQuery } from '@/hooks/useClassQueries';
import { useClockValue } from '@/hooks/useClockValue';

import type { TeacherScreenProps } from '../../navigation/routes';

export function NewAssignmentScreen({
  navigation,
  route,
}: TeacherScreenProps<'NewAssignment'>): ReactElement {
  const { classId, topic } = route.params;
  const { t } = useTranslation(['teacher', 'common']);
  const assignments = useClassQuery(classId).data?.assignments ?? [];
  const latestAssignment = findLatestAssignment(assignments);
  const today = useClockValue(getSchoolDate);
  const [difficulty, setDifficulty] = useState(latestAssignment?.difficulty ?? 2);
  const [dueDate, setDueDate] = useState(getDefaultDueDate(today));
  const { mutate, isPending, isSuccess, error } = useClassMutation(createAssignment, () =>
    showToast(t('newAssignment.created')),
  );
  const isSubmitted = isPending || isSuccess;
  const isTopicOpen = getTopicAssignmentState(assignments, topic.id) === 'open';

  function submitAssignment(): void {
    mutate(
      { classId, topicId: topic.id, difficulty, dueDate },
      { onSuccess: () => navigation.popTo('ClassDetail', { classId }) },
    );
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('newAssignment.submit')}
        isLoading={isSubmitted}
        onPress={submitAssignment}
      />
    </>
  );

  return (
    <Screen isWide title={t('assignments.create')} onBack={navigation.goBack} footer={footer}>
      <Columns>
        <Column>
          <TopicSummary
            topic={topic}
            onPreview={() => navigation.navigate('TopicPreview', { topicId: topic.id, difficulty })}
          />
          {isTopicOpen && !isSubmitted && <Notice message={t('newAssignment.stillOpen')} />}
        </Column>
        <Column>
          <Section title={t('common:difficulty')}>
            <DifficultySelector value={difficulty} onChange={setDifficulty} />
          </Section>
          <Section
            title={t('newAssignment.dueDate')}
            hint={t('newAssignment.explanation', { count: SET_SIZE })}
          >
            <DueDateSelector today={today} value={dueDate} onChange={setDueDate} />
          </Section>
        </Column>
      </Columns>
    </Screen>
  );
}
