import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useIsDense } from '@/components/exercises/DensityContext';
import { EarnedStars } from '@/components/rewards/EarnedStars';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

const LAYOUTS = {
  regular: { starSize: 38, columnCount: 5 },
  dense: { starSize: 24, columnCount: 8 },
};

export function SummaryStars({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('player');
  const { scale, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { starSize, columnCount } = useIsDense() ? LAYOUTS.dense : LAYOUTS.regular;
  return (
    <Card style={styles.card}>
      {count > 0 && (
        <View style={{ maxWidth: columnCount * (starSize * scale + spacing.sm) }}>
          <EarnedStars count={count} size={starSize * scale} />
        </View>
      )}
      <AppText variant="exerciseBold" align="center">
        {t('summary.stars', { count })}
      </AppText>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm, padding: spacing.gap },
  });
