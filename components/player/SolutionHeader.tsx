import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useIsDense } from '@/components/exercises/DensityContext';
import { Owl } from '@/components/owl/Owl';
import { EarnedStars } from '@/components/rewards/EarnedStars';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

export function SolutionHeader({
  title,
  starCount,
}: {
  title: string;
  starCount: number;
}): ReactElement {
  const { t } = useTranslation('player');
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const isDense = useIsDense();
  const owlSize = (isNarrow || isDense ? 88 : 140) * scale;
  const detail =
    starCount > 0 ? t('solution.stars', { count: starCount }) : t('solution.explainedDetail');

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title} ${detail}`),
    [detail, title],
  );

  return (
    <View style={[styles.header, !isTextLarge && styles.row]}>
      <View style={styles.owl}>
        <Owl pose={starCount > 0 ? 'happy' : 'waving'} size={owlSize} />
      </View>
      <View style={[styles.result, !isTextLarge && styles.fill]}>
        {starCount > 0 && <EarnedStars count={starCount} size={owlSize / 3} />}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="exercise" color="textSecondary" align="center">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    header: { alignItems: 'center', gap: spacing.sm },
    row: { flexDirection: 'row' },
    owl: { borderRadius: radii.round, backgroundColor: colors.helpSurface },
    result: { gap: spacing.xs },
    fill: { flex: 1 },
  });
