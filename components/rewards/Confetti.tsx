import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';
import { useTheme } from '@/hooks/useTheme';

const PIECE_COUNT = 28;
const MAX_DELAY_MS = 1400;
const FALL_DURATION_MS = 3400;

/** Returns a value in [0, 1). An irrational `step` spreads consecutive indices evenly. */
function getScatterFraction(index: number, step: number): number {
  return (index * step) % 1;
}

function createFallAnimation(index: number, fallDistance: number): CSSAnimationProperties {
  const drift = getScatterFraction(index, Math.E) - 0.5;
  return {
    animationName: {
      '0%': { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
      '70%': { opacity: 1 },
      '100%': {
        opacity: 0,
        transform: [
          { translateX: drift * 120 },
          { translateY: fallDistance },
          { rotate: `${drift * 900}deg` },
        ],
      },
    },
    animationDelay: getScatterFraction(index, Math.SQRT2) * MAX_DELAY_MS,
    animationDuration: FALL_DURATION_MS,
    animationTimingFunction: 'linear',
  };
}

/** Falls once over its parent. Renders nothing when motion is disabled. */
export function Confetti(): ReactElement | null {
  const { isMotionEnabled } = useTheme();
  const palette = useIllustrationPalette('figure');
  const { height } = useWindowDimensions();
  if (!isMotionEnabled) {
    return null;
  }

  const pieceColors = [
    palette.yellow300,
    palette.pink300,
    palette.blue400,
    palette.green300,
    palette.violet300,
  ];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]} testID="confetti">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            index % 3 === 0 && styles.roundPiece,
            {
              left: `${(index / PIECE_COUNT) * 100}%`,
              backgroundColor: pieceColors[index % pieceColors.length],
            },
            createFallAnimation(index, height * 0.75),
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 10, height: 16, borderRadius: 3 },
  roundPiece: { height: 10, borderRadius: 5 },
});
