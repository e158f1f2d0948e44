import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwlBanner } from '@/components/owl/OwlBanner';

export function ClassPrivacyBanner(): ReactElement {
  const { t } = useTranslation('classLinks');
  return (
    <OwlBanner outfitId="graduate" title={t('privacy.title')} message={t('privacy.message')} />
  );
}
