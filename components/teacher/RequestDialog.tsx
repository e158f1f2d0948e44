import type { ReactElement } from 'react';

import type { SendRequest } from '@/api/client';
import { Dialog, type DialogProps } from '@/components/common/Dialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { showToast } from '@/components/common/Toast';
import { useClassMutation } from '@/hooks/useClassQueries';

interface RequestDialogProps extends Omit<DialogProps, 'action' | 'isVisible'> {
  actionLabel: string;
  isDestructive?: boolean;
  request: (sendRequest: SendRequest) => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
}

/** Asks before it sends `request`, and stays open when that fails. Mount it to show it. */
export function RequestDialog({
  actionLabel,
  isDestructive = false,
  request,
  successMessage,
  onSuccess,
  children,
  ...dialogProps
}: RequestDialogProps): ReactElement {
  const { mutate, isPending, error } = useClassMutation(request, () => {
    dialogProps.onClose();
    showToast(successMessage);
    onSuccess?.();
  });

  return (
    <Dialog
      {...dialogProps}
      isVisible
      action={{
        label: actionLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        isLoading: isPending,
        onPress: mutate,
      }}
    >
      {children}
      <ErrorNotice error={error} />
    </Dialog>
  );
}
