import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { resetPassword } from '@/api/authApi';
import { createRequestSender } from '@/api/client';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormField } from '@/components/common/FormField';
import { showToast } from '@/components/common/Toast';
import { createCredentialSchemas } from '@/domain/credentials';
import { useResetCodeRequest } from '@/hooks/useResetCodeRequest';
import { useServices } from '@/hooks/useServices';

import type { SignInScreenProps } from './types';

export function ResetPasswordScreen({
  navigation,
  route,
  role,
  onAuthenticated,
}: SignInScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const codeRequest = useResetCodeRequest(role);

  const { resetCode, newPassword } = createCredentialSchemas(t);
  const schema = z.object({ code: resetCode, newPassword });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', newPassword: '' },
  });
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(values: z.infer<typeof schema>) {
      const request = { ...values, email, role };
      await onAuthenticated(await resetPassword(createRequestSender(http, null), request));
    },
  });
  const submitForm = handleSubmit((values) => {
    if (!isPending) mutate(values);
  });

  function resendCode(): void {
    reset();
    codeRequest.mutate(email, { onSuccess: () => showToast(t('reset.resent')) });
  }

  return (
    <SignInLayout
      accountRole={role}
      owlPose="idle"
      title={t('reset.confirmTitle')}
      message={t('reset.confirmMessage', { email })}
      onBack={navigation.goBack}
    >
      <FormField
        control={control}
        name="code"
        label={t('fields.resetCode')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmit={submitForm}
      />
      <ErrorNotice error={error ?? codeRequest.error} />
      <Button label={t('reset.confirm')} isLoading={isPending} onPress={submitForm} />
      <Button
        variant="ghost"
        size="compact"
        label={t('reset.resend')}
        isDisabled={isPending}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </SignInLayout>
  );
}
