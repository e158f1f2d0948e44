import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { login, register } from '@/api/authApi';
import { createRequestSender } from '@/api/client';
import { EMAIL_INPUT_PROPS } from '@/components/auth/inputProps';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { createCredentialSchemas } from '@/domain/credentials';
import { useServices } from '@/hooks/useServices';

import type { SignInScreenProps } from './types';

const MODES = ['signIn', 'register'] as const;
type Mode = (typeof MODES)[number];

export function CredentialsScreen({
  navigation,
  role,
  description,
  sessionStatus,
  onAuthenticated,
  onBack,
  children,
}: SignInScreenProps<'Credentials'>): ReactElement {
  const { t } = useTranslation(['auth', 'apiErrors']);
  const { http } = useServices();
  const [mode, setMode] = useState<Mode>('signIn');
  const isRegistering = mode === 'register';

  const { email, password, newPassword } = createCredentialSchemas(t);
  const schema = z.object({ email, password: isRegistering ? newPassword : password });
  const { control, clearErrors, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(values: z.infer<typeof schema>) {
      const requestSession = isRegistering ? register : login;
      const session = await requestSession(createRequestSender(http, null), { ...values, role });
      await onAuthenticated(session);
    },
  });
  const submitForm = handleSubmit((values) => {
    if (!isPending) mutate(values);
  });

  function changeMode(nextMode: Mode): void {
    if (isPending) return;
    setMode(nextMode);
    clearErrors();
    reset();
  }

  return (
    <SignInLayout
      accountRole={role}
      owlPose="waving"
      title={t(`titles.${role}`)}
      message={description}
      onBack={onBack}
    >
      {sessionStatus === 'expired' && <Notice message={t('apiErrors:unauthorized')} />}
      {sessionStatus === 'deleted' && <Notice message={t('apiErrors:account_deleted')} />}
      <SegmentedControl
        label={t('mode')}
        options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('fields.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      {isRegistering ? (
        <NewPasswordField
          control={control}
          name="password"
          label={t('fields.password')}
          onSubmit={submitForm}
        />
      ) : (
        <FormField
          isPassword
          control={control}
          name="password"
          label={t('fields.password')}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      )}
      <ErrorNotice error={error} />
      <Button label={t(`submit.${mode}`)} isLoading={isPending} onPress={submitForm} />
      {isRegistering ? (
        <AppText variant="detail" color="textSecondary" align="center">
          {t('privacy')}
        </AppText>
      ) : (
        <Button
          variant="ghost"
          size="compact"
          label={t('reset.link')}
          onPress={() => navigation.navigate('RequestResetCode', { email: getValues('email') })}
        />
      )}
      {children}
    </SignInLayout>
  );
}
