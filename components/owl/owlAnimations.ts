import type { CSSAnimationProperties } from 'react-native-reanimated';

import type { OwlPose } from './types';

export const BLINK_ANIMATION: CSSAnimationProperties = {
  animationName: {
    '0%': { opacity: 0 },
    '95%': { opacity: 0 },
    '96%': { opacity: 1 },
    '99%': { opacity: 1 },
    '100%': { opacity: 0 },
  },
  animationDuration: 4600,
  animationIterationCount: 'infinite',
};

function createWingAnimation(angleDegrees: number): CSSAnimationProperties {
  return {
    animationName: {
      '0%': { transform: [{ rotate: '0deg' }] },
      '50%': { transform: [{ rotate: `${angleDegrees}deg` }] },
      '100%': { transform: [{ rotate: '0deg' }] },
    },
    animationDuration: 620,
    animationIterationCount: 3,
    animationTimingFunction: 'ease-in-out',
  };
}

export const WING_ANIMATIONS = { left: createWingAnimation(-20), right: createWingAnimation(20) };

/** Returns the whole-body animation of `pose`. The hop height is proportional to `size`. */
export function createBodyAnimation(pose: OwlPose, size: number): CSSAnimationProperties | null {
  switch (pose) {
    case 'thinking':
      return {
        animationName: {
          from: { transform: [{ rotate: '0deg' }] },
          to: { transform: [{ rotate: '-6deg' }] },
        },
        animationDuration: 600,
        animationFillMode: 'forwards',
        animationTimingFunction: 'ease-in-out',
      };
    case 'happy':
      return {
        animationName: {
          from: { transform: [{ translateY: 0 }] },
          to: { transform: [{ translateY: -0.07 * size }] },
        },
        animationDirection: 'alternate',
        animationDuration: 310,
        animationIterationCount: 4,
        animationTimingFunction: 'ease-out',
      };
    default:
      return null;
  }
}
