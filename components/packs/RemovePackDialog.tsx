import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { showSaveError } from '@/components/common/showSaveError';
import { getPackId } from '@/domain/content/pack';
import type { SubjectPack } from '@/domain/packs/subjectPacks';
import { TIERS } from '@/domain/subjects';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useStores } from '@/hooks/useStores';

interface RemovePackDialogProps {
  pack: SubjectPack;
  onClose: () => void;
}

export function RemovePackDialog({ pack, onClose }: RemovePackDialogProps): ReactElement {
  const { t } = useTranslation(['downloads', 'common']);
  const { formatName } = usePackLabels();
  const { downloads } = useStores();

  function removePack(): void {
    const packIds = TIERS.map((tier) => getPackId(pack.subject, pack.grade, tier));
    downloads.removePacks(packIds).catch(showSaveError);
    onClose();
  }

  return (
    <Dialog
      isVisible
      icon="trash-outline"
      title={t('remove.title', { name: formatName(pack) })}
      message={t('remove.message')}
      action={{ variant: 'destructive', label: t('common:actions.remove'), onPress: removePack }}
      onClose={onClose}
    />
  );
}
