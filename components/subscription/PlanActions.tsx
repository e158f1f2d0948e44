import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlanChange } from '@/hooks/usePlanChange';
import { useTier } from '@/hooks/useTier';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { PlanAction } from '@/stores/subscription';

/** The purchase and restore buttons, below the outcome of the last one pressed. */
export function PlanActions({ onOpenDownloads }: { onOpenDownloads: () => void }): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const tier = useTier();
  const isOnline = useIsOnline();
  const { pendingAction, outcome, startAction } = usePlanChange();
  useVoiceOverAnnouncement(outcome ? t(`outcomes.${outcome}`) : undefined);

  function getButtonProps(action: PlanAction): ButtonProps {
    const isLoading = pendingAction === action;
    return {
      label: t(action),
      isLoading,
      isDisabled: !isLoading && (!isOnline || pendingAction !== null),
      onPress: () => startAction(action),
    };
  }

  return (
    <>
      {!isOnline && (
        <Notice variant="offline" title={t('common:states.noConnection')} message={t('offline')} />
      )}
      {outcome && (
        <Notice
          variant={outcome === 'activated' ? 'success' : 'info'}
          message={t(`outcomes.${outcome}`)}
        />
      )}
      {tier === 'full' ? (
        <Button
          icon="cloud-download-outline"
          label={t('openDownloads')}
          onPress={onOpenDownloads}
        />
      ) : (
        <>
          <Button {...getButtonProps('purchase')} />
          <AppText variant="detail" color="textSecondary" align="center">
            {t('priceNote')}
          </AppText>
        </>
      )}
      <Button variant="ghost" {...getButtonProps('restore')} />
    </>
  );
}
