import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { createClass, deleteClass, updateClass } from '@/api/classesApi';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/common/Button';
import { DiscardChangesDialog } from '@/components/common/DiscardChangesDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/Toast';
import { GradeSelector } from '@/components/profiles/GradeSelector';
import { RequestDialog } from '@/components/teacher/RequestDialog';
import { Section } from '@/components/teacher/Section';
import { createClassNameSchema } from '@/domain/classes/schoolClass';
import { gradeSchema } from '@/domain/subjects';
import { useClassMutation } from '@/hooks/useClassQueries';

import type { TeacherScreenProps } from '../../navigation/routes';

export function ClassEditorScreen({
  navigation,
  route,
}: TeacherScreenProps<'ClassEditor'>): ReactElement {
  const existingClass = route.params;
  const { t } = useTranslation(['teacher', 'common']);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: createClassNameSchema(t), grade: gradeSchema })),
    defaultValues: { name: existingClass?.name ?? '', grade: existingClass?.grade ?? 1 },
  });
  const { isDirty } = useFormState({ control });
  const save = useClassMutation(
    (sendRequest, values: Schemas['CreateClassRequest']) =>
      existingClass
        ? updateClass(sendRequest, existingClass.id, values)
        : createClass(sendRequest, values),
    () => showToast(t('editor.saved')),
  );
  const savedClassId = save.data?.id;

  // Navigation runs in an effect, after DiscardChangesDialog has stopped preventing it.
  useEffect(() => {
    if (isDeleted) navigation.popToTop();
    else if (savedClassId) navigation.popTo('ClassDetail', { classId: savedClassId });
  }, [isDeleted, navigation, savedClassId]);

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={t('common:actions.save')}
        isLoading={save.isPending || save.isSuccess}
        onPress={handleSubmit((values) => save.mutate(values))}
      />
    </>
  );

  return (
    <Screen
      title={t(existingClass ? 'editor.editTitle' : 'editor.newTitle')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <FormField
        control={control}
        name="name"
        label={t('editor.name')}
        hint={t('editor.nameHint')}
        icon="school-outline"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!existingClass}
        enterKeyHint="done"
      />
      <Section title={t('editor.grade')} hint={t('editor.gradeHint')}>
        <Controller
          control={control}
          name="grade"
          render={({ field }) => <GradeSelector value={field.value} onChange={field.onChange} />}
        />
      </Section>
      {existingClass && (
        <Button
          variant="destructiveGhost"
          icon="trash-outline"
          label={t('editor.delete')}
          onPress={() => setIsDeleteDialogVisible(true)}
          style={styles.deleteButton}
        />
      )}
      {existingClass && isDeleteDialogVisible && (
        <RequestDialog
          isDestructive
          icon="trash-outline"
          title={t('editor.deleteTitle', { name: existingClass.name })}
          message={t('editor.deleteMessage')}
          actionLabel={t('common:actions.delete')}
          request={(sendRequest) => deleteClass(sendRequest, existingClass.id)}
          successMessage={t('editor.deleted')}
          onSuccess={() => setIsDeleted(true)}
          onClose={() => setIsDeleteDialogVisible(false)}
        />
      )}
      <DiscardChangesDialog hasChanges={isDirty && !save.isSuccess && !isDeleted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: 'auto' },
});
