import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useIsDense } from '@/components/exercises/DensityContext';
import { Owl } from '@/components/owl/Owl';
import { ScrollPaneContext } from '@/context/ScrollPaneContext';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { ScrollDownButton } from './ScrollDownButton';
import { usePlayerLayout } from './usePlayerLayout';

interface ScrollPaneProps {
  /** Called when the content changes its size and is `overflowHeight` taller than the pane. */
  onOverflow?: (overflowHeight: number) => void;
  /** Makes the pane only as tall as its content, so that the next view follows directly. */
  isContentSized?: boolean;
  isCentered?: boolean;
  /** Shows the owl below content that leaves room for her. */
  hasWaitingOwl?: boolean;
  children: ReactNode;
}

/** Less hidden content than this is padding or the lower edge of a visible control. */
const MIN_HIDDEN_HEIGHT = 18;
const PAGE_SCROLL_SHARE = 0.7;
const BORDER_WIDTH = 1;
const OWL_SIZE = 104;

/** Scrolls its content and shows an arrow while there is more below, which a child would miss. */
export function ScrollPane({
  onOverflow,
  isContentSized = false,
  isCentered = false,
  hasWaitingOwl = false,
  children,
}: ScrollPaneProps): ReactElement {
  const { isMotionEnabled } = useTheme();
  const styles = useStyles(createStyles);
  const { isShort } = usePlayerLayout();
  const isDense = useIsDense();
  const paneRef = useRef<View>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [paneHeight, setPaneHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isMeasured = paneHeight > 0 && contentHeight > 0;
  const freeHeight = isMeasured ? paneHeight - contentHeight : 0;
  const scrollableHeight = Math.max(0, -freeHeight);

  function handleContentSizeChange(_width: number, height: number): void {
    setContentHeight(height);
    // `paneHeight` is stale here when the pane has grown with its content.
    paneRef.current?.measure((_x, _y, _paneWidth, measuredHeight) => {
      const overflowHeight = Math.round(height + BORDER_WIDTH - measuredHeight);
      if (overflowHeight > 0) onOverflow?.(overflowHeight);
    });
  }

  function scrollDown(): void {
    scrollRef.current?.scrollTo({
      y: scrollOffset + paneHeight * PAGE_SCROLL_SHARE,
      animated: isMotionEnabled,
    });
  }

  return (
    <View
      ref={paneRef}
      collapsable={false}
      style={[styles.pane, !isContentSized && styles.fill, scrollOffset > 0 && styles.scrolledPane]}
    >
      <Animated.ScrollView
        ref={scrollRef}
        testID="scroll-pane"
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onMomentumScrollEnd={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onLayout={(event) => setPaneHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={handleContentSizeChange}
        style={isContentSized && styles.contentSized}
        contentContainerStyle={[
          styles.content,
          isShort && styles.shortContent,
          isCentered && styles.centeredContent,
          isDense && styles.denseContent,
        ]}
      >
        <ScrollPaneContext value={{ scrollRef, isScrollable: scrollableHeight > 1 }}>
          {children}
        </ScrollPaneContext>
      </Animated.ScrollView>
      {hasWaitingOwl && freeHeight >= OWL_SIZE && (
        <View testID="waiting-owl" style={styles.owl}>
          <Owl isStatic pose="idle" size={OWL_SIZE} />
        </View>
      )}
      {scrollableHeight - scrollOffset > MIN_HIDDEN_HEIGHT && (
        <ScrollDownButton onPress={scrollDown} />
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    contentSized: { flexGrow: 0 },
    pane: { flexShrink: 1, borderTopWidth: BORDER_WIDTH, borderColor: 'transparent' },
    scrolledPane: { borderColor: colors.border },
    owl: { position: 'absolute', left: spacing.gutter, bottom: 0, pointerEvents: 'none' },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.gap,
    },
    shortContent: { gap: spacing.gutter },
    centeredContent: { flexGrow: 1, justifyContent: 'center' },
    denseContent: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  });
