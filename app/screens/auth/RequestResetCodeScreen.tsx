import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS } from '@/components/auth/inputProps';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormField } from '@/components/common/FormField';
import { createCredentialSchemas } from '@/domain/credentials';
import { useResetCodeRequest } from '@/hooks/useResetCodeRequest';

import type { SignInScreenProps } from './types';

export function RequestResetCodeScreen({
  navigation,
  route,
  role,
}: SignInScreenProps<'RequestResetCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createCredentialSchemas(t).email })),
    defaultValues: { email: route.params.email },
  });
  const { mutate, isPending, error } = useResetCodeRequest(role);

  function openCodeEntry({ email }: { email: string }): void {
    navigation.navigate('ResetPassword', { email });
  }

  const submitForm = handleSubmit((values) => {
    if (!isPending) mutate(values.email, { onSuccess: () => openCodeEntry(values) });
  });

  return (
    <SignInLayout
      accountRole={role}
      owlPose="thinking"
      title={t('reset.requestTitle')}
      message={t('reset.requestMessage')}
      onBack={navigation.goBack}
    >
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('fields.email')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label={t('reset.sendCode')} isLoading={isPending} onPress={submitForm} />
      <Button
        variant="ghost"
        size="compact"
        label={t('reset.hasCode')}
        onPress={handleSubmit(openCodeEntry)}
      />
    </SignInLayout>
  );
}
