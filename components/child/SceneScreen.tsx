import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { WideColumn } from './WideColumn';

interface SceneScreenProps {
  /** Spans the full width and reaches under the status bar. */
  scene: ReactNode;
  bottomInset?: number;
  children: ReactNode;
}

export function SceneScreen({ scene, bottomInset = 0, children }: SceneScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset }]}
    >
      {scene}
      <WideColumn style={styles.content}>{children}</WideColumn>
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    scrollContent: { flexGrow: 1 },
    content: { gap: spacing.gap, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  });
