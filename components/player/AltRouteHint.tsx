import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDense } from '@/components/exercises/DensityContext';

import { OwlHint } from './OwlHint';
import { usePlayerLayout } from './usePlayerLayout';

/** Where a small phone is short of room, the introduction is only spoken. */
export function AltRouteHint(): ReactElement {
  const { t } = useTranslation('player');
  const { isShort } = usePlayerLayout();
  const isDense = useIsDense();
  const text = t('altRoute.intro');
  return (
    <OwlHint
      title={t('altRoute.title')}
      markup={isShort && isDense ? undefined : text}
      cue={{ text }}
      pose="waving"
    />
  );
}
