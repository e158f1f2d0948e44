import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTapHaptic } from '@/hooks/useTapHaptic';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { Card } from './Card';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const playTapHaptic = useTapHaptic();

  function toggleValue(): void {
    playTapHaptic();
    onChange(!value);
  }

  return (
    <Card style={isTextLarge ? styles.stack : styles.row}>
      {/* The text widens the touch target. Screen readers get the switch alone. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={toggleValue}
        style={({ pressed }) => [
          isTextLarge ? styles.stackContent : styles.rowContent,
          pressed && styles.pressed,
        ]}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        accessible
        accessibilityLabel={content.title}
        accessibilityHint={content.description}
        value={value}
        onValueChange={toggleValue}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
        ios_backgroundColor={colors.borderStrong}
        thumbColor={colors.switchThumb}
      />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    rowContent: { flex: 1 },
    stack: { alignItems: 'flex-start', gap: spacing.sm },
    stackContent: { alignSelf: 'stretch' },
    pressed: { opacity: 0.75 },
  });
