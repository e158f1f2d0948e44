import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

import { StarIcon } from './StarIcon';

interface EarnedStarsProps {
  count: number;
  size: number;
}

/** The start times of all stars are spread over this interval. */
const STAGGER_DURATION_MS = 600;

function createPopAnimation(delayMs: number): CSSAnimationProperties {
  return {
    animationName: {
      '0%': { opacity: 0, transform: [{ scale: 0.2 }] },
      '60%': { opacity: 1, transform: [{ scale: 1.2 }] },
      '100%': { opacity: 1, transform: [{ scale: 1 }] },
    },
    animationDelay: delayMs,
    animationDuration: 420,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  };
}

/** Shows `count` stars and no empty slots, so that no result looks like a loss. */
export function EarnedStars({ count, size }: EarnedStarsProps): ReactElement {
  const { t } = useTranslation('rewards');
  const { isMotionEnabled, spacing } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('starCount', { count })}
      style={[styles.row, { gap: spacing.sm }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Animated.View
          key={index}
          style={isMotionEnabled && createPopAnimation((index / count) * STAGGER_DURATION_MS)}
          testID="earned-star"
        >
          <StarIcon size={size} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
