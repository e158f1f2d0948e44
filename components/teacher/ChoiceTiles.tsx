import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { SegmentOption } from '@/components/common/SegmentedControl';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface ChoiceTilesProps<Value> {
  label: string;
  options: Omit<SegmentOption<Value>, 'accessibilityLabel'>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among more options than a SegmentedControl can hold. */
export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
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
          style={[styles.tile, isWide && styles.equalWidth]}
        >
          {option.leading}
          <AppText variant="captionBold" align="center">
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
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      // With the gaps, at most four tiles share a row.
      minWidth: '20%',
      maxWidth: '100%',
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
    equalWidth: { flexBasis: '20%' },
  });
