import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getProgressAccessibilityProps, toPercent, type ProgressProps } from './progress';

const RING = { cx: 30, cy: 30, r: 27, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const MAX_FONT_SCALE = 1.5;

interface ProgressRingProps extends ProgressProps {
  /** The diameter at the default text size. The ring grows with the percentage inside it. */
  size?: number;
}

export function ProgressRing({
  progress,
  label,
  color,
  size = 60,
}: ProgressRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const diameter = size * Math.min(fontScale, MAX_FONT_SCALE);
  const percent = toPercent(progress);

  return (
    <View
      {...getProgressAccessibilityProps(label, percent)}
      style={[styles.centered, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} viewBox="0 0 60 60" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.surfaceMuted} />
        {percent > 0 && (
          <Circle
            {...RING}
            stroke={color ?? colors.primary}
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform="rotate(-90 30 30)"
          />
        )}
      </Svg>
      <AppText variant="captionBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('percent', { value: percent })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
