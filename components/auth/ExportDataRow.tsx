import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportAccount } from '@/api/accountApi';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListRow } from '@/components/common/ListRow';
import { Spinner } from '@/components/common/Spinner';
import { formatLocalDate } from '@/domain/dates';
import { useServices } from '@/hooks/useServices';
import type { SessionStore } from '@/stores/account/sessionStore';

export function ExportDataRow({ sessionStore }: { sessionStore: SessionStore }): ReactElement {
  const { t } = useTranslation('auth');
  const { getCurrentTime, sharing } = useServices();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const accountExport = await exportAccount(sessionStore.sendRequest);
      const fileName = `eulenpfad-${formatLocalDate(getCurrentTime())}.json`;
      await sharing.shareJsonFile(fileName, JSON.stringify(accountExport, null, 2));
    },
  });

  return (
    <>
      <ListRow
        icon="share-outline"
        title={t('export.title')}
        description={t('export.description')}
        trailing={isPending ? <Spinner size="small" /> : undefined}
        isDisabled={isPending}
        onPress={mutate}
      />
      <ErrorNotice error={error} />
    </>
  );
}
