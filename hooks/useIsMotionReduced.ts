import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Tracks the system's reduce-motion setting, which Reanimated reads only at launch. */
export function useIsMotionReduced(): boolean {
  const wasReducedAtLaunch = useReducedMotion();
  const [isReduced, setIsReduced] = useState(wasReducedAtLaunch);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
