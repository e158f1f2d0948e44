import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListRow } from '@/components/common/ListRow';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { useStores } from '@/hooks/useStores';
import { signOutFamily } from '@/stores/account/familySignOut';

type SignOutPrompt = 'signOut' | 'discardQueue' | 'removeCopy';

/** Signs out, or removes this device's copy of an account that was deleted elsewhere. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('familyAccount');
  const stores = useStores();
  const isAccountDeleted = useFamilySessionStatus() === 'deleted';
  const [prompt, setPrompt] = useState<SignOutPrompt | null>(null);
  const signOut = useMutation({
    mutationFn: () => signOutFamily(stores, { discardsQueue: prompt !== 'signOut' }),
    onSuccess: (result) => setPrompt(result === 'queueNotUploaded' ? 'discardQueue' : null),
  });

  return (
    <>
      {isAccountDeleted ? (
        <Button
          icon="trash-outline"
          label={t('removeCopy.action')}
          onPress={() => setPrompt('removeCopy')}
        />
      ) : (
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => setPrompt('signOut')}
        />
      )}
      {prompt && (
        <Dialog
          isVisible
          icon={prompt === 'removeCopy' ? 'trash-outline' : 'log-out-outline'}
          title={t(`${prompt}.title`)}
          message={t(`${prompt}.message`)}
          onClose={() => setPrompt(null)}
          action={{
            variant: prompt === 'signOut' ? 'primary' : 'destructive',
            label: t(`${prompt}.confirm`),
            isLoading: signOut.isPending,
            onPress: signOut.mutate,
          }}
        >
          <ErrorNotice error={signOut.error} />
        </Dialog>
      )}
    </>
  );
}
