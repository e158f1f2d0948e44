import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type ColorName, type Theme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  ghost: 'primary',
  destructive: 'onPrimary',
  destructiveGhost: 'danger',
} satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  iconPosition?: 'start' | 'end';
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconPosition = 'start',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const isGhost = variant === 'ghost' || variant === 'destructiveGhost';
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        iconPosition === 'end' && styles.reversed,
        isDisabled && !isGhost && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner size="small" color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={22 * scale} color={colors[labelColor]} />}
      <AppText variant="button" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      paddingVertical: spacing.sm,
      borderRadius: radii.xl,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    regular: { minHeight: SIZES.control, paddingHorizontal: spacing.gutter },
    compact: { minHeight: SIZES.touchTarget, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.primary, borderColor: colors.primary },
    outline: { backgroundColor: colors.card, borderColor: colors.primary },
    ghost: { backgroundColor: 'transparent' },
    destructive: { backgroundColor: colors.danger, borderColor: colors.danger },
    destructiveGhost: { backgroundColor: 'transparent' },
    disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
    reversed: { flexDirection: 'row-reverse' },
    label: { flexShrink: 1 },
  });
