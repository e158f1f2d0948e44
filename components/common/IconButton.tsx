import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'ghost';
  size?: number;
  /** A colour value from the theme that replaces the variant's icon colour. */
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = SIZES.touchTarget,
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const variantColor = variant === 'primary' ? colors.onPrimary : colors.primary;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={color ?? variantColor} />
    </Touchable>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
    surface: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
    primary: { backgroundColor: colors.primary },
    ghost: { backgroundColor: 'transparent' },
    disabled: { opacity: 0.4 },
  });
