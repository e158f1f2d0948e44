import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { getProgressAccessibilityProps, toPercent, type ProgressProps } from './progress';

export function ProgressBar({ progress, label, color }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percent = toPercent(progress);

  return (
    <View {...getProgressAccessibilityProps(label, percent)} style={styles.track}>
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 10,
      overflow: 'hidden',
      borderRadius: radii.round,
      backgroundColor: colors.surfaceMuted,
    },
    fill: { height: '100%', borderRadius: radii.round },
  });
