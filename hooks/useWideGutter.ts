import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './useTheme';

const WIDE_CONTENT_WIDTH = 960;

/** The side padding of the child's overview screens, which use most of a tablet's width. */
export function useWideGutter(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { spacing } = useTheme();
  return Math.max(spacing.gutter + Math.max(left, right), (width - WIDE_CONTENT_WIDTH) / 2);
}
