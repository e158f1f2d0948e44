import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { SIZES } from '@/theme';

interface PlayerLayout {
  /** True on tablets in landscape, where task and answer each get a pane. */
  isSideBySide: boolean;
  isTablet: boolean;
  /** True on small phones, where the task leaves more room for the answer. */
  isShort: boolean;
  /** The width of all panes, including their gutters. */
  totalWidth: number;
  /** The width of a pane's content. */
  contentWidth: number;
}

const MIN_REGULAR_HEIGHT = 700;
const MIN_TABLET_SIZE = 700;
const MIN_SIDE_BY_SIDE_WIDTH = 800;
const MAX_SIDE_BY_SIDE_WIDTH = 1120;

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { spacing } = useTheme();
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && width > height;
  const totalWidth = Math.min(
    width - left - right,
    isSideBySide ? MAX_SIDE_BY_SIDE_WIDTH : SIZES.contentMaxWidth,
  );
  const paneWidth = isSideBySide ? totalWidth / 2 : totalWidth;
  return {
    isSideBySide,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIZE,
    isShort: height < MIN_REGULAR_HEIGHT,
    totalWidth,
    contentWidth: paneWidth - 2 * spacing.gutter,
  };
}
