import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

/** The bar below the secondary pane. It stretches compact buttons to the height for the device. */
export function PlayerFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const { isShort, totalWidth, secondaryWidth } = usePlayerLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={[styles.content, isShort && styles.shortContent, { width: totalWidth }]}>
        <View style={[styles.buttons, !isShort && styles.tallButtons, { width: secondaryWidth }]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, scale, spacing }: Theme) =>
  StyleSheet.create({
    footer: {
      alignItems: 'center',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    content: { alignItems: 'flex-end', paddingHorizontal: spacing.gutter, paddingVertical: 10 },
    shortContent: { paddingVertical: 6 },
    buttons: { flexDirection: 'row', gap: spacing.gap },
    tallButtons: { minHeight: SIZES.control * scale },
  });
