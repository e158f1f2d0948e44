import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { changePassword } from '@/api/accountApi';
import type { Schemas } from '@/api/types';
import { Dialog } from '@/components/common/Dialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormField } from '@/components/common/FormField';
import { ListRow } from '@/components/common/ListRow';
import { showToast } from '@/components/common/Toast';
import { createCredentialSchemas } from '@/domain/credentials';
import type { SessionStore } from '@/stores/account/sessionStore';

import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordRow({ sessionStore }: { sessionStore: SessionStore }): ReactElement {
  const { t } = useTranslation('auth');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="key-outline"
        title={t('changePassword.title')}
        description={t('changePassword.description')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <ChangePasswordDialog
          sessionStore={sessionStore}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

interface ChangePasswordDialogProps {
  sessionStore: SessionStore;
  onClose: () => void;
}

function ChangePasswordDialog({ sessionStore, onClose }: ChangePasswordDialogProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { password, newPassword } = createCredentialSchemas(t);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ currentPassword: password, newPassword })),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { mutate, isPending, error } = useMutation({
    async mutationFn(request: Schemas['ChangePasswordRequest']) {
      await sessionStore.saveSession(await changePassword(sessionStore.sendRequest, request));
    },
    onSuccess() {
      onClose();
      showToast(t('changePassword.done'));
    },
  });
  const submitForm = handleSubmit((values) => {
    if (!isPending) mutate(values);
  });

  return (
    <Dialog
      isVisible
      title={t('changePassword.title')}
      onClose={onClose}
      action={{ label: t('common:actions.save'), isLoading: isPending, onPress: submitForm }}
    >
      <FormField
        isPassword
        control={control}
        name="currentPassword"
        label={t('fields.currentPassword')}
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
      <ErrorNotice error={error} />
    </Dialog>
  );
}
