import { createContext } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

interface ScrollPaneState {
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  /** True when the content is taller than the pane, so that a swipe may be meant to scroll. */
  isScrollable: boolean;
}

export const ScrollPaneContext = createContext<ScrollPaneState>({ isScrollable: false });
