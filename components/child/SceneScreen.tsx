import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { StatusBarBackdrop } from './StatusBarBackdrop';
import { WideColumn } from './WideColumn';

interface SceneScreenProps {
  /** Spans the full width. */
  scene: ReactNode;
  /** The colour at the top edge of `scene`. */
  skyColor?: string;
  bottomInset?: number;
  children: ReactNode;
}

export function SceneScreen({
  scene,
  skyColor,
  bottomInset = 0,
  children,
}: SceneScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <StatusBarBackdrop color={skyColor} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset }]}
      >
        {scene}
        <WideColumn style={styles.content}>{children}</WideColumn>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { flexGrow: 1 },
    content: { gap: spacing.gap, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  });
