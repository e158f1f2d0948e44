import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/client';
import { Dialog } from '@/components/common/Dialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { isDeletionConfirmed } from '@/domain/credentials';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface DeleteAccountProps {
  /** Tells the user what will be deleted. */
  message: string;
  /** False when there is no account on the server. */
  requiresConnection: boolean;
  /** A rejection is shown in the dialog. */
  onDelete: () => Promise<void>;
}

export function DeleteAccountRow(dialogProps: DeleteAccountProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('deletion.title')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <DeleteAccountDialog {...dialogProps} onClose={() => setIsDialogVisible(false)} />
      )}
    </>
  );
}

function DeleteAccountDialog({
  message,
  requiresConnection,
  onDelete,
  onClose,
}: DeleteAccountProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [input, setInput] = useState('');
  const { mutate, isPending, error } = useMutation({ mutationFn: onDelete, onSuccess: onClose });
  const keyword = t('deletion.keyword');
  const isBlocked = requiresConnection && !isOnline;

  return (
    <Dialog
      isVisible
      title={t('deletion.title')}
      // Without the icon and message, the field and the button fit above the keyboard.
      {...(!isKeyboardVisible && { icon: 'trash-outline', message })}
      onClose={onClose}
      action={{
        variant: 'destructive',
        label: t('deletion.confirm'),
        isDisabled: isBlocked || !isDeletionConfirmed(input, keyword),
        isLoading: isPending,
        onPress: mutate,
      }}
    >
      <TextField
        label={t('deletion.prompt', { keyword })}
        value={input}
        onChangeText={setInput}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {isBlocked || hasErrorCode(error, 'network_error') ? (
        <Notice variant="offline" message={t('common:states.connectionRequired')} />
      ) : (
        <ErrorNotice error={error} />
      )}
    </Dialog>
  );
}
