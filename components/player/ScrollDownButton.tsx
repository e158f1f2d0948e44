import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

/** Fades the lower edge of a pane, so that a tap on cut-off content scrolls and selects nothing. */
export function ScrollDownButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('player');
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  // A gradient from 'transparent' would pass through grey on iOS.
  const transparentBackground = `${colors.background}00`;

  return (
    <Touchable aria-label={t('scrollDown')} onPress={onPress} style={styles.button}>
      <LinearGradient
        colors={[transparentBackground, colors.background]}
        locations={[0.1, 0.75]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.arrow}>
        <Icon name="arrow-down" size={20 * scale} color={colors.onPrimary} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      left: spacing.gutter,
      right: spacing.gutter,
      bottom: 0,
      alignItems: 'center',
      justifyContent: 'flex-end',
      height: SIZES.touchTarget * scale,
    },
    arrow: {
      alignItems: 'center',
      width: 72 * scale,
      paddingVertical: 3,
      borderTopLeftRadius: radii.md,
      borderTopRightRadius: radii.md,
      backgroundColor: colors.primary,
    },
  });
