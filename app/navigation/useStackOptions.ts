import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useTheme } from '@/hooks/useTheme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors, isMotionEnabled } = useTheme();
  return {
    headerShown: false,
    animation: isMotionEnabled ? 'default' : 'none',
    contentStyle: { backgroundColor: colors.background },
  };
}
