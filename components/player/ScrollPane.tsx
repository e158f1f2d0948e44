import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { ScrollPaneContext } from '@/context/ScrollPaneContext';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

/** Less hidden content than this is padding or the lower edge of a visible control. */
const MIN_HIDDEN_HEIGHT = 32;
const PAGE_SCROLL_SHARE = 0.8;

/** Scrolls its content and shows an arrow while there is more below, which a child would miss. */
export function ScrollPane({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('player');
  const { isMotionEnabled } = useTheme();
  const styles = useStyles(createStyles);
  const { isShort, isTablet } = usePlayerLayout();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [paneHeight, setPaneHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  function scrollDown(): void {
    scrollRef.current?.scrollTo({
      y: scrollOffset + paneHeight * PAGE_SCROLL_SHARE,
      animated: isMotionEnabled,
    });
  }

  return (
    <View style={[styles.pane, scrollOffset > 0 && styles.scrolledPane]}>
      <Animated.ScrollView
        ref={scrollRef}
        testID="scroll-pane"
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onMomentumScrollEnd={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onLayout={(event) => setPaneHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={[
          styles.content,
          isShort && styles.shortContent,
          isTablet && styles.tabletContent,
        ]}
      >
        <ScrollPaneContext value={{ scrollRef, isScrollable: contentHeight > paneHeight + 1 }}>
          {children}
        </ScrollPaneContext>
      </Animated.ScrollView>
      {contentHeight - paneHeight - scrollOffset > MIN_HIDDEN_HEIGHT && (
        <IconButton
          icon="arrow-down"
          label={t('scrollDown')}
          onPress={scrollDown}
          style={styles.arrow}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, shadows, spacing }: Theme) =>
  StyleSheet.create({
    pane: { flex: 1, borderTopWidth: 1, borderColor: 'transparent' },
    scrolledPane: { borderColor: colors.border },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.gap,
    },
    shortContent: { gap: spacing.gap },
    tabletContent: { gap: spacing.gutter, paddingTop: spacing.xxl },
    arrow: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      borderColor: colors.primary,
      ...shadows.raised,
    },
  });
