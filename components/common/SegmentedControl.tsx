import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** A picture or icon before the label. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Segments wrap onto further lines when their labels do not fit on one. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.leading}
            <AppText
              variant="bodyBold"
              color={isSelected ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, isDark, radii, shadows }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 4,
      borderRadius: radii.xl,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      minWidth: SIZES.touchTarget,
      maxWidth: '100%',
      minHeight: SIZES.touchTarget,
      paddingHorizontal: 4,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    selected: {
      backgroundColor: colors.card,
      // A shadow is not visible on the dark track.
      borderColor: isDark ? colors.borderStrong : colors.border,
      ...shadows.raised,
    },
    label: { flexShrink: 1 },
  });
