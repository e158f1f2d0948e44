import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface SpeechBubbleProps extends ViewProps {
  variant?: 'card' | 'help';
}

/** What the owl says. Its lower left corner points to her. */
export function SpeechBubble({
  variant = 'card',
  style,
  ...viewProps
}: SpeechBubbleProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.bubble, styles[variant], style]} {...viewProps} />;
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    bubble: {
      flexShrink: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.gap,
      borderRadius: radii.lg,
      borderBottomLeftRadius: 4,
    },
    card: { backgroundColor: colors.card, ...shadows.card },
    help: { backgroundColor: colors.helpSurface },
  });
