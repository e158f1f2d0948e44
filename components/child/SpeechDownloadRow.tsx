import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Owl } from '@/components/owl/Owl';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useIsSpeechDownloadNeeded } from '@/hooks/useIsSpeechDownloadNeeded';

/** Explains why the tasks of a profile with read-aloud are silent. */
export function SpeechDownloadRow({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('child');
  const { grade, readAloud } = useChildProfile();
  const isNeeded = useIsSpeechDownloadNeeded(grade);
  if (!readAloud || !isNeeded) return null;
  return (
    <ListRow
      leading={<Owl pose="idle" outfitId="headphones" size={56} isStatic />}
      title={t('speechMissing.title')}
      description={t('speechMissing.description')}
      onPress={onPress}
    />
  );
}
