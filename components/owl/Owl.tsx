import { useContext, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { OutfitContext } from '@/context/OutfitContext';
import type { OutfitId } from '@/domain/outfits';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';
import { useTheme } from '@/hooks/useTheme';

import { BLINK_ANIMATION, createBodyAnimation, WING_ANIMATIONS } from './owlAnimations';
import { OwlEyelids } from './OwlFace';
import { OwlFigure } from './OwlFigure';
import { OwlWing } from './OwlWing';
import type { OwlPose } from './types';

interface OwlProps {
  pose: OwlPose;
  size: number;
  /** Defaults to the value of `OutfitContext`. */
  outfitId?: OutfitId;
  /** Draws her grey and motionless, for an outfit that is still locked. */
  isSilhouette?: boolean;
  /** Disables her animations, for grids with many owls. */
  isStatic?: boolean;
}

interface OwlLayerProps {
  children: ReactNode;
  style?: ComponentProps<typeof Animated.View>['style'];
  testID?: string;
}

const RAISED_WING_SIDES: Record<OwlPose, ('left' | 'right')[]> = {
  idle: [],
  waving: ['right'],
  thinking: [],
  happy: ['left', 'right'],
  sleeping: [],
};

function OwlLayer({ children, style, testID }: OwlLayerProps): ReactElement {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]} testID={testID}>
      <Svg width="100%" height="100%" viewBox="-10 -22 220 220">
        {children}
      </Svg>
    </Animated.View>
  );
}

/** Ulla, the mascot. She is decorative and hidden from screen readers. */
export function Owl({
  pose,
  size,
  outfitId,
  isSilhouette = false,
  isStatic = false,
}: OwlProps): ReactElement {
  const { isMotionEnabled } = useTheme();
  const contextOutfitId = useContext(OutfitContext);
  const palette = useIllustrationPalette(isSilhouette ? 'silhouette' : 'figure');
  const resolvedOutfitId = outfitId ?? contextOutfitId;
  const isAnimated = isMotionEnabled && !isSilhouette && !isStatic;
  const hasOpenEyes = pose !== 'happy' && pose !== 'sleeping';

  return (
    <View
      aria-hidden
      style={[styles.container, { width: size, height: size }]}
      testID={`owl-${pose}-${resolvedOutfitId}`}
    >
      <Animated.View
        key={pose}
        style={[styles.body, isAnimated && createBodyAnimation(pose, size)]}
      >
        {RAISED_WING_SIDES[pose].map((side) => (
          <OwlLayer key={side} style={[wingPivots[side], isAnimated && WING_ANIMATIONS[side]]}>
            <OwlWing palette={palette} shape="raised" side={side} />
          </OwlLayer>
        ))}
        <OwlLayer>
          <OwlFigure palette={palette} pose={pose} outfitId={resolvedOutfitId} />
        </OwlLayer>
        {isAnimated && hasOpenEyes && (
          <OwlLayer style={[styles.eyelids, BLINK_ANIMATION]} testID="owl-eyelids">
            <OwlEyelids palette={palette} />
          </OwlLayer>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  body: { flex: 1, transformOrigin: '50% 95%' },
  eyelids: { opacity: 0 },
});

const wingPivots = StyleSheet.create({
  left: { transformOrigin: '22% 70%' },
  right: { transformOrigin: '78% 70%' },
});
