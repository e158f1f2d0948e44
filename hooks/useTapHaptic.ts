import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useTheme } from './useTheme';

/** Returns a function that plays a light haptic tap, except in calm mode. */
export function useTapHaptic(): () => void {
  const { isCalm } = useTheme();
  return () => {
    if (!isCalm) {
      void impactAsync(ImpactFeedbackStyle.Light);
    }
  };
}
