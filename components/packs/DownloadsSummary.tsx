import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwlBanner } from '@/components/owl/OwlBanner';
import { useActivePacks } from '@/hooks/useActivePacks';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useTier } from '@/hooks/useTier';

export function DownloadsSummary(): ReactElement {
  const { t } = useTranslation('downloads');
  const summary = usePackLabels().formatSummary(useActivePacks());
  const tier = useTier();
  return <OwlBanner outfitId="headphones" title={summary} message={t(`explanation.${tier}`)} />;
}
