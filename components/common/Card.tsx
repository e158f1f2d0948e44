import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
  isDisabled?: boolean;
  /** Draws the outline and tint only. Pass `role` and `aria-checked` for screen readers. */
  isSelected?: boolean;
}

export function Card({
  onPress,
  isDisabled = false,
  isSelected = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, isSelected && styles.selected, style];

  if (onPress === undefined) {
    return <View style={cardStyle} {...viewProps} />;
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={cardStyle} {...viewProps} />
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.md,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      ...shadows.card,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
      // A spread shadow thickens the border without moving the content.
      boxShadow: `0 0 0 1.5px ${colors.primary}`,
    },
  });
