import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logout } from '@/api/authApi';
import { createRequestSender } from '@/api/client';
import type { Schemas } from '@/api/types';
import { Dialog } from '@/components/common/Dialog';
import { showToast } from '@/components/common/Toast';
import { ProfileLimitDialog } from '@/components/parent/ProfileLimitDialog';
import type { ChildProfile } from '@/domain/profile';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import {
  completeFamilySignIn,
  findSignInConflict,
  type SignInConflict,
} from '@/stores/account/familySignIn';

import { SignInFlow } from '../auth/SignInFlow';

interface FamilySignInProps {
  onBack: () => void;
  onSignedIn?: () => void;
  /** Shown below the form. */
  children?: ReactNode;
}

interface PendingSignIn {
  session: Schemas['Session'];
  conflict: SignInConflict;
}

/** Signs a parent in and merges the device's profiles into the account. */
export function FamilySignIn({ onBack, onSignedIn, children }: FamilySignInProps): ReactElement {
  const { t } = useTranslation('familyAccount');
  const services = useServices();
  const stores = useStores();
  const sessionStatus = useFamilySessionStatus();
  const [pending, setPending] = useState<PendingSignIn | null>(null);
  const completion = useMutation({
    mutationFn: ({
      session,
      deletedProfiles,
    }: {
      session: Schemas['Session'];
      deletedProfiles?: ChildProfile[];
    }) => completeFamilySignIn(stores, session, deletedProfiles),
    onSuccess: () => {
      showToast(t('signIn.done'));
      onSignedIn?.();
    },
  });

  async function handleAuthenticated(session: Schemas['Session']): Promise<void> {
    const conflict = await findSignInConflict(stores, services, session);
    if (conflict) setPending({ session, conflict });
    else await completion.mutateAsync({ session });
  }

  function cancelSignIn({ token }: Schemas['Session']): void {
    setPending(null);
    // The token was never stored, so it is harmless if it has to expire on its own.
    logout(createRequestSender(services.http, token)).catch(() => undefined);
  }

  return (
    <>
      <SignInFlow
        role="parent"
        description={t('signIn.description')}
        sessionStatus={sessionStatus}
        onAuthenticated={handleAuthenticated}
        onBack={onBack}
      >
        {children}
      </SignInFlow>
      {pending?.conflict.kind === 'otherAccount' && (
        <Dialog
          isVisible
          icon="people-outline"
          title={t('otherAccount.title')}
          message={t('otherAccount.message')}
          onClose={() => cancelSignIn(pending.session)}
        />
      )}
      {pending?.conflict.kind === 'profileLimit' && (
        <ProfileLimitDialog
          profiles={pending.conflict.profiles}
          isPending={completion.isPending}
          error={completion.error}
          onConfirm={(deletedProfiles) =>
            completion.mutate({ session: pending.session, deletedProfiles })
          }
          onCancel={() => cancelSignIn(pending.session)}
        />
      )}
    </>
  );
}
