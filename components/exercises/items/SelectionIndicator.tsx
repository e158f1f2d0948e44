import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { INDICATOR_SIZE } from './optionsLayout';

interface SelectionIndicatorProps {
  variant: 'radio' | 'checkbox';
  isSelected: boolean;
  isInCorner: boolean;
}

const MARKS = {
  radio: { name: 'ellipse', size: 12 },
  checkbox: { name: 'checkmark', size: 20 },
} as const;

export function SelectionIndicator({
  variant,
  isSelected,
  isInCorner,
}: SelectionIndicatorProps): ReactElement {
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const { name, size } = MARKS[variant];
  return (
    <View
      style={[
        styles.indicator,
        styles[variant],
        isInCorner && styles.corner,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Icon name={name} size={size * scale} color={colors.onPrimary} />}
    </View>
  );
}

const createStyles = ({ colors, radii, scale }: Theme) =>
  StyleSheet.create({
    indicator: {
      alignItems: 'center',
      justifyContent: 'center',
      width: INDICATOR_SIZE * scale,
      height: INDICATOR_SIZE * scale,
      borderWidth: 2,
      borderColor: colors.borderStrong,
    },
    radio: { borderRadius: radii.round },
    checkbox: { borderRadius: radii.sm },
    corner: { position: 'absolute', top: 7 * scale, right: 7 * scale },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
