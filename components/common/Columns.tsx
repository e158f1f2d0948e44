import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

/** Places each `Column` side by side on tablets, and stacks them on phones. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  return <View style={isWide ? styles.row : styles.stack}>{children}</View>;
}

export function Column({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  return <View style={[styles.stack, isWide && styles.equalWidth]}>{children}</View>;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gutter },
    stack: { gap: spacing.gap },
    equalWidth: { flex: 1 },
  });
