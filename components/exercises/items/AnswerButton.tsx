import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { useIsExtraDense } from '../DensityContext';
import { CARD_BORDER_WIDTH } from './cardLayout';

export interface AnswerButtonProps extends TouchableProps {
  /** Draws the outline and tint only. Pass `role` and `aria-checked` for screen readers. */
  isSelected?: boolean;
  /** A colour value from the theme that replaces the neutral outline. */
  outlineColor?: string;
}

/** The raised surface of everything that a child taps to answer. */
export function AnswerButton({
  isSelected = false,
  outlineColor,
  style,
  ...touchableProps
}: AnswerButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const isExtraDense = useIsExtraDense();
  return (
    <Touchable
      style={[
        styles.button,
        isExtraDense && styles.lowButton,
        outlineColor !== undefined && {
          borderColor: outlineColor,
          boxShadow: `0 3px 0 ${outlineColor}`,
        },
        isSelected && styles.selected,
        style,
      ]}
      pressedStyle={styles.selected}
      {...touchableProps}
    />
  );
}

const createStyles = ({ colors, scale }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZES.control * scale,
      borderRadius: 18 * scale,
      borderWidth: CARD_BORDER_WIDTH,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 3px 0 ${colors.border}`,
      userSelect: 'none',
    },
    lowButton: { minHeight: SIZES.touchTarget * scale },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
      boxShadow: `0 2px 0 1px ${colors.primary}`,
    },
  });
