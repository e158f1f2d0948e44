import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useIsDense } from '@/components/exercises/DensityContext';
import { HeightReductionContext } from '@/components/figures/HeightReductionContext';
import { Owl } from '@/components/owl/Owl';
import { ScrollPaneContext } from '@/context/ScrollPaneContext';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { ScrollDownButton } from './ScrollDownButton';
import { usePlayerLayout } from './usePlayerLayout';

interface ScrollPaneProps {
  /** Called when a new layout leaves the content `overflowHeight` taller than the pane. */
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

function measureHeight(view: View | null, onMeasure: (height: number) => void): void {
  view?.measure((_x, _y, _width, height) => onMeasure(height));
}

/** Scrolls its content and shows an arrow while there is more below, which a child would miss. */
export function ScrollPane({
  onOverflow,
  isContentSized = false,
  isCentered = false,
  hasWaitingOwl = false,
  children,
}: ScrollPaneProps): ReactElement {
  const { isMotionEnabled, scale } = useTheme();
  const styles = useStyles(createStyles);
  const { width, height, fontScale } = useWindowDimensions();
  const { isShort } = usePlayerLayout();
  const isDense = useIsDense();
  const areFiguresReduced = useContext(HeightReductionContext) > 0;
  const paneRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [paneHeight, setPaneHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isMeasured = paneHeight > 0 && contentHeight > 0;
  const freeHeight = isMeasured ? paneHeight - contentHeight : 0;
  const scrollableHeight = Math.max(0, -freeHeight);
  const heightBelowContent = isCentered ? freeHeight / 2 : freeHeight;
  const owlSize = OWL_SIZE * scale;

  // Layout events arrive late and one by one, so their heights can belong to different layouts.
  function reportOverflow(): void {
    measureHeight(paneRef.current, (outerHeight) =>
      measureHeight(contentRef.current, (innerHeight) => {
        const overflowHeight = Math.round(innerHeight + BORDER_WIDTH - outerHeight);
        if (overflowHeight > 0) onOverflow?.(overflowHeight);
      }),
    );
  }

  // Content starts at full size in each window. A layout effect can shrink it before the paint.
  const reportInitialOverflow = useEffectEvent(reportOverflow);
  useLayoutEffect(() => reportInitialOverflow(), [width, height, fontScale]);

  function handleContentLayout({ nativeEvent }: LayoutChangeEvent): void {
    setContentHeight(nativeEvent.layout.height);
    reportOverflow();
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
        style={isContentSized && styles.contentSized}
        contentContainerStyle={isCentered && styles.centered}
      >
        <View
          ref={contentRef}
          testID="scroll-content"
          collapsable={false}
          onLayout={handleContentLayout}
          style={[
            styles.content,
            isShort && styles.shortContent,
            isDense && styles.denseContent,
            areFiguresReduced && styles.minimumGap,
          ]}
        >
          <ScrollPaneContext value={{ scrollRef, isScrollable: scrollableHeight > 1 }}>
            {children}
          </ScrollPaneContext>
        </View>
      </Animated.ScrollView>
      {hasWaitingOwl && heightBelowContent >= owlSize && (
        <View testID="waiting-owl" style={styles.owl}>
          <Owl isStatic pose="idle" size={owlSize} />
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
    centered: { flexGrow: 1, justifyContent: 'center' },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.gap,
    },
    shortContent: { gap: spacing.gutter },
    denseContent: { gap: spacing.gap, paddingTop: spacing.xs, paddingBottom: spacing.sm },
    minimumGap: { gap: spacing.sm },
  });
