import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/common/Touchable';
import { OwlBanner } from '@/components/owl/OwlBanner';

export function PrivacyCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Touchable aria-label={`${t('privacy.title')}, ${t('privacy.summary')}`} onPress={onPress}>
      <OwlBanner outfitId="glasses" title={t('privacy.title')} message={t('privacy.summary')} />
    </Touchable>
  );
}
