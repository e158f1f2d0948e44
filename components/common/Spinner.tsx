import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

const ICON_SIZES = { small: 20, large: 36 };

interface SpinnerProps {
  size?: keyof typeof ICON_SIZES;
  color?: string;
}

/** Shows a still hourglass when motion is off. */
export function Spinner({ size = 'large', color }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isMotionEnabled } = useTheme();
  const indicatorColor = color ?? colors.primary;

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.centered}>
      {isMotionEnabled ? (
        <ActivityIndicator aria-hidden size={size} color={indicatorColor} />
      ) : (
        <Icon name="hourglass-outline" size={ICON_SIZES[size]} color={indicatorColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
