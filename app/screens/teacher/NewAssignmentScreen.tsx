import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAssignment } from '@/api/assignmentsApi';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { RowContent } from '@/components/common/RowContent';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/Toast';
import { DifficultySelector } from '@/components/profiles/DifficultySelector';
import { DueDateSelector } from '@/components/teacher/DueDateSelector';
import { Section } from '@/components/teacher/Section';
import { TopicTile } from '@/components/teacher/TopicTile';
import { DAYS_PER_WEEK, getSchoolDate } from '@/domain/classes/dueDates';
import { addDays } from '@/domain/dates';
import { SET_SIZE } from '@/domain/progress/attempt';
import type { Difficulty } from '@/domain/subjects';
import { useClassMutation } from '@/hooks/useClassQueries';
import { useClockValue } from '@/hooks/useClockValue';
import { useTheme } from '@/hooks/useTheme';

import type { TeacherScreenProps } from '../../navigation/routes';

export function NewAssignmentScreen({
  navigation,
  route,
}: TeacherScreenProps<'NewAssignment'>): ReactElement {
  const { classId, topic } = route.params;
  const { t } = useTranslation(['teacher', 'common']);
  const { spacing } = useTheme();
  const today = useClockValue(getSchoolDate);
  const [difficulty, setDifficulty] = useState<Difficulty>(2);
  const [dueDate, setDueDate] = useState(addDays(today, DAYS_PER_WEEK));
  const { mutate, isPending, isSuccess, error } = useClassMutation(createAssignment, () =>
    showToast(t('newAssignment.created')),
  );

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
        isLoading={isPending || isSuccess}
        onPress={submitAssignment}
      />
    </>
  );

  return (
    <Screen title={t('assignments.create')} onBack={navigation.goBack} footer={footer}>
      <Card style={{ gap: spacing.gap }}>
        <RowContent
          leading={<TopicTile topicId={topic.id} size={60} />}
          title={topic.title}
          description={`${t(`common:subjects.${topic.subject}`)} · ${t('common:grade', { grade: topic.grade })}`}
        />
        <AppText variant="detail" color="textSecondary">
          {t('newAssignment.competenceArea', { area: topic.competenceArea })}
        </AppText>
        <Button
          variant="outline"
          size="compact"
          icon="eye-outline"
          label={t('preview.title')}
          onPress={() => navigation.navigate('TopicPreview', { topicId: topic.id, difficulty })}
        />
      </Card>
      <Section title={t('common:difficulty')}>
        <DifficultySelector value={difficulty} onChange={setDifficulty} />
      </Section>
      <Section
        title={t('newAssignment.dueDate')}
        hint={t('newAssignment.explanation', { count: SET_SIZE })}
      >
        <DueDateSelector today={today} value={dueDate} onChange={setDueDate} />
      </Section>
    </Screen>
  );
}
