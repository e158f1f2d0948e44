import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { isTabletWindow } from '@/theme/isTabletWindow';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors, isMotionEnabled } = useTheme();
  const isTablet = isTabletWindow(useWindowDimensions());
  return {
    headerShown: false,
    // Android's manifest cannot lock phones alone, and a locked app is letterboxed on tablets.
    orientation: isTablet ? 'default' : 'portrait_up',
    animation: isMotionEnabled ? 'default' : 'none',
    contentStyle: { backgroundColor: colors.background },
  };
}
