import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { showToast } from '@/components/common/Toast';
import { Owl } from '@/components/owl/Owl';
import { isDownloadRunning, listDownloadablePacks } from '@/domain/packs/subjectPacks';
import type { Grade } from '@/domain/subjects';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useStores } from '@/hooks/useStores';
import { useSubjectPacks } from '@/hooks/useSubjectPacks';

interface DownloadOfferDialogProps {
  grade: Grade;
  onClose: () => void;
}

/** Offers the packs that read-aloud needs. Closes itself when there is nothing to offer. */
export function DownloadOfferDialog({ grade, onClose }: DownloadOfferDialogProps): ReactElement {
  const { t } = useTranslation('downloads');
  const { appendSize } = usePackLabels();
  const { downloads } = useStores();
  const isOnline = useIsOnline();
  const { subjectPacks, listQuery } = useSubjectPacks(grade);
  const missingPacks = subjectPacks.filter(
    (pack) => !pack.activePack?.hasSpeech && !isDownloadRunning(pack),
  );
  const offeredPacks = listDownloadablePacks(missingPacks);
  const isServerReachable = isOnline && (!listQuery.isError || listQuery.isFetching);
  const hasOffer =
    isServerReachable && (listQuery.isPending ? missingPacks : offeredPacks).length > 0;

  const closeWithoutOffer = useEffectEvent(() => {
    if (!isServerReachable && missingPacks.length > 0) showToast(t('offer.postponed'));
    onClose();
  });

  useEffect(() => {
    if (!hasOffer) closeWithoutOffer();
  }, [hasOffer]);

  function acceptOffer(): void {
    offeredPacks.forEach(({ id }) => void downloads.downloadPack(id));
    showToast(t('offer.started'), 'info');
    onClose();
  }

  return (
    <Dialog
      isVisible={hasOffer}
      illustration={<Owl pose="idle" outfitId="headphones" size={110} isStatic />}
      title={t('offer.title', { grade })}
      message={t('offer.message')}
      closeLabel={t('offer.decline')}
      action={{
        icon: 'cloud-download-outline',
        label: appendSize(t('offer.accept'), offeredPacks),
        isDisabled: listQuery.isPending,
        onPress: acceptOffer,
      }}
      onClose={onClose}
    />
  );
}
