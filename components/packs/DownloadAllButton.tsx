import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import {
  isDownloadRunning,
  listDownloadablePacks,
  type SubjectPack,
} from '@/domain/packs/subjectPacks';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useStores } from '@/hooks/useStores';

interface DownloadAllButtonProps {
  subjectPacks: SubjectPack[];
  canDownload: boolean;
}

/** Becomes "Cancel all" while several packs are in the queue, or the last one is. */
export function DownloadAllButton({
  subjectPacks,
  canDownload,
}: DownloadAllButtonProps): ReactElement {
  const { t } = useTranslation('downloads');
  const { appendSize } = usePackLabels();
  const { downloads } = useStores();
  const downloadablePacks = listDownloadablePacks(subjectPacks);
  const runningPacks = subjectPacks.filter(isDownloadRunning);

  if (runningPacks.length > 1 || (runningPacks.length === 1 && downloadablePacks.length === 0)) {
    return (
      <Button
        variant="outline"
        icon="close"
        label={t('actions.cancelAll')}
        onPress={() => runningPacks.forEach(({ packId }) => downloads.cancelDownload(packId))}
      />
    );
  }
  return (
    <Button
      icon="cloud-download-outline"
      label={appendSize(t('actions.downloadAll'), downloadablePacks)}
      isDisabled={!canDownload || downloadablePacks.length === 0}
      onPress={() => downloadablePacks.forEach(({ id }) => void downloads.downloadPack(id))}
    />
  );
}
