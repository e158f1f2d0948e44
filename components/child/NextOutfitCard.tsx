import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { findNextOutfit, OUTFIT_THRESHOLDS } from '@/domain/outfits';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

export function NextOutfitCard({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation('child');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const outfitId = findNextOutfit(stars);
  const threshold = outfitId ? OUTFIT_THRESHOLDS[outfitId] : stars;
  const title = outfitId
    ? t('stars.next', { name: t(`outfits.${outfitId}`) })
    : t('stars.complete');

  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="bodyBold" style={styles.title}>
          {title}
        </AppText>
        {outfitId && (
          <AppText variant="childDetail" color="textSecondary">
            {t('stars.remaining', { count: threshold - stars })}
          </AppText>
        )}
      </View>
      <ProgressBar label={title} color={colors.star} progress={stars / threshold} />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
  });
