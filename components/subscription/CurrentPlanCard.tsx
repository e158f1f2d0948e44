import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Notice } from '@/components/common/Notice';
import { Owl } from '@/components/owl/Owl';
import { countTopics } from '@/domain/content/topicCounts';
import { MAX_PROFILE_COUNT } from '@/domain/profile';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useStores } from '@/hooks/useStores';
import { useStyles } from '@/hooks/useStyles';
import { useTier } from '@/hooks/useTier';
import type { Theme } from '@/theme';

export function CurrentPlanCard(): ReactElement {
  const { t } = useTranslation('subscription');
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  const tier = useTier();
  const { topics } = useCatalog();
  const expiresAt = useStore(useStores().entitlement, (entitlement) => entitlement.expiresAt);
  const date = expiresAt === null ? null : dayjs(expiresAt).format(t('dateFormat'));

  return (
    <>
      <View style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText color="onPrimary">{t('currentPlan')}</AppText>
            <AppText role="heading" variant="heading" color="onPrimary">
              {t(`plans.${tier}`)}
            </AppText>
            <AppText variant={isWide ? 'body' : 'detail'} color="onPrimary">
              {t(`included.${tier}`, { ...countTopics(topics), profiles: MAX_PROFILE_COUNT })}
            </AppText>
          </View>
          {!isNarrow && (
            <View style={styles.owlCircle}>
              <Owl pose="waving" size={isWide ? 128 : 92} isStatic />
            </View>
          )}
        </View>
        {tier === 'full' && date !== null && (
          <Badge icon="calendar-outline" label={t('validUntil', { date })} />
        )}
      </View>
      {tier === 'free' && date !== null && <Notice message={t('expired', { date })} />}
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.primary,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    texts: { flex: 1 },
    // The owl's scarf has the card's colour and needs another background.
    owlCircle: {
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.md,
      borderRadius: radii.round,
      backgroundColor: colors.primaryTint,
    },
  });
