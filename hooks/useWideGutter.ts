import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/theme';

import { useTheme } from './useTheme';

/** The side padding of the child's overview screens, which use most of a tablet's width. */
export function useWideGutter(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { spacing } = useTheme();
  return Math.max(spacing.gutter + Math.max(left, right), (width - SIZES.wideContentMaxWidth) / 2);
}
