import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { SegmentOption } from '@/components/common/SegmentedControl';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

interface ChipGroupProps<Value> {
  label: string;
  options: Omit<SegmentOption<Value>, 'accessibilityLabel'>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among more options than a SegmentedControl can hold. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Card
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        >
          {option.leading}
          <AppText variant="bodyBold" style={styles.label}>
            {option.label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chip: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      maxWidth: '100%',
      minHeight: SIZES.touchTarget,
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.xs,
      borderRadius: radii.xl,
    },
    label: { flexShrink: 1 },
  });
