import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Android's `sw600dp` size class. */
const MIN_TABLET_SIZE = 600;

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors, isMotionEnabled } = useTheme();
  const { width, height } = useWindowDimensions();
  return {
    headerShown: false,
    // Android's manifest cannot lock phones alone, and a locked app is letterboxed on tablets.
    orientation: Math.min(width, height) >= MIN_TABLET_SIZE ? 'default' : 'portrait_up',
    animation: isMotionEnabled ? 'default' : 'none',
    contentStyle: { backgroundColor: colors.background },
  };
}
