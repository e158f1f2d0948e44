import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { createClass, updateClass } from '@/api/classesApi';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/common/Button';
import { Column, Columns } from '@/components/common/Columns';
import { DiscardChangesDialog } from '@/components/common/DiscardChangesDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormField } from '@/components/common/FormField';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/Toast';
import { ClassBanner } from '@/components/teacher/ClassBanner';
import { DeleteClassButton } from '@/components/teacher/DeleteClassButton';
import { GradeField } from '@/components/teacher/GradeField';
import { inferGrade } from '@/components/teacher/inferGrade';
import { createClassNameSchema } from '@/domain/classes/schoolClass';
import { type Grade, gradeSchema } from '@/domain/subjects';
import { useClassMutation } from '@/hooks/useClassQueries';
import { useIsWide } from '@/hooks/useIsWide';

import type { TeacherScreenProps } from '../../navigation/routes';

const TABLET_BANNER_HEIGHT_RATIO = 0.45;

export function ClassEditorScreen({
  navigation,
  route,
}: TeacherScreenProps<'ClassEditor'>): ReactElement {
  const existingClass = route.params;
  const { t } = useTranslation(['teacher', 'common']);
  const isWide = useIsWide();
  const windowHeight = useWindowDimensions().height;
  const [isDeleted, setIsDeleted] = useState(false);
  const [isGradeChosen, setIsGradeChosen] = useState(existingClass !== undefined);

  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ name: createClassNameSchema(t), grade: gradeSchema })),
    defaultValues: { name: existingClass?.name ?? '', grade: existingClass?.grade ?? 1 },
  });
  const { isDirty } = useFormState({ control });
  const [name, grade] = useWatch({ control, name: ['name', 'grade'] });
  const inferredGrade = isGradeChosen ? null : inferGrade(name);
  const save = useClassMutation(
    (sendRequest, values: Schemas['CreateClassRequest']) =>
      existingClass
        ? updateClass(sendRequest, existingClass.id, values)
        : createClass(sendRequest, values),
    () => showToast(t('editor.saved')),
  );
  const savedClassId = save.data?.id;

  useEffect(() => {
    if (inferredGrade) setValue('grade', inferredGrade);
  }, [inferredGrade, setValue]);

  // Navigation runs in an effect, after DiscardChangesDialog has stopped preventing it.
  useEffect(() => {
    if (isDeleted) navigation.popToTop();
    else if (savedClassId) navigation.popTo('ClassDetail', { classId: savedClassId });
  }, [isDeleted, navigation, savedClassId]);

  function chooseGrade(chosenGrade: Grade): void {
    setIsGradeChosen(true);
    setValue('grade', chosenGrade, { shouldDirty: true });
  }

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
      isWide
      title={t(existingClass ? 'editor.editTitle' : 'editor.newTitle')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <Columns>
        <Column>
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
        </Column>
        <Column>
          <GradeField value={grade} onChange={chooseGrade} />
        </Column>
      </Columns>
      <ClassBanner
        grade={grade}
        height={isWide ? windowHeight * TABLET_BANNER_HEIGHT_RATIO : 160}
      />
      {existingClass && (
        <DeleteClassButton schoolClass={existingClass} onDeleted={() => setIsDeleted(true)} />
      )}
      <DiscardChangesDialog hasChanges={isDirty && !save.isSuccess && !isDeleted} />
    </Screen>
  );
}
