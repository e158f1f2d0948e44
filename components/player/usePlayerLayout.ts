import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { classifyWindow, type PlayerWindow } from './playerWindow';

interface PlayerLayout extends PlayerWindow {
  /** The width of all panes, including their gutters. */
  totalWidth: number;
  /** The widths of the panes' content. */
  primaryWidth: number;
  secondaryWidth: number;
}

const MAX_STACKED_WIDTH = 500;
const MAX_SIDE_BY_SIDE_WIDTH = 1000;
const PRIMARY_SHARE_OF_WIDTH = 0.47;

export function usePlayerLayout(): PlayerLayout {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { spacing } = useTheme();
  const playerWindow = classifyWindow(window);
  const { isSideBySide, scale } = playerWindow;
  const maxWidth = (isSideBySide ? MAX_SIDE_BY_SIDE_WIDTH : MAX_STACKED_WIDTH) * scale;
  const totalWidth = Math.min(window.width - left - right, maxWidth);

  function getContentWidth(shareOfWidth: number): number {
    return (isSideBySide ? totalWidth * shareOfWidth : totalWidth) - 2 * spacing.gutter;
  }

  return {
    ...playerWindow,
    totalWidth,
    primaryWidth: getContentWidth(PRIMARY_SHARE_OF_WIDTH),
    secondaryWidth: getContentWidth(1 - PRIMARY_SHARE_OF_WIDTH),
  };
}
