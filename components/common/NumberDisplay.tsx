import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { AppText } from './AppText';

interface NumberDisplayProps {
  value: string;
  /** Read by screen readers before the value. */
  label: string;
}

/** Shows the text that was typed on a Keypad. */
export function NumberDisplay({ value, label }: NumberDisplayProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${label} ${value}`.trim()}
      style={styles.box}
    >
      {/* A no-break space keeps the height of the empty box. */}
      <AppText variant="numeralLarge" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value === '' ? '\u00A0' : value}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    box: {
      alignSelf: 'center',
      minWidth: 76,
      maxWidth: '100%',
      paddingHorizontal: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
  });
