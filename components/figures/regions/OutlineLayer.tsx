import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { G, Path } from 'react-native-svg';

import { useTapHaptic } from '@/hooks/useTapHaptic';
import { SIZES } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import type { Size } from '../canvas/geometry';
import { SvgLayer } from '../canvas/SvgLayer';
import type { RegionSelection } from '../FigureContext';
import { findNearestRegionIndex, findRegionIndexAt, type RegionShape } from './regionGeometry';

export interface RegionLayerProps {
  regions: readonly RegionShape[];
  canvasSize: Size;
  selection: RegionSelection;
}

/** In points. A press on the background this close to a small region selects it. */
const MIN_TARGET_RADIUS = SIZES.control / 2;

/** Draws the outlines and handles presses that hit an outline beside its checkbox. */
export function OutlineLayer({ regions, canvasSize, selection }: RegionLayerProps): ReactElement {
  const playTapHaptic = useTapHaptic();

  function handlePress({ currentTarget, nativeEvent }: GestureResponderEvent): void {
    currentTarget.measure((_x, _y, width, _height, pageX, pageY) => {
      const scale = width / canvasSize.width;
      const point = {
        x: (nativeEvent.pageX - pageX) / scale,
        y: (nativeEvent.pageY - pageY) / scale,
      };
      const regionIndex =
        findRegionIndexAt(point, regions) ??
        findNearestRegionIndex(point, regions, MIN_TARGET_RADIUS / scale);
      if (regionIndex === undefined) return;
      playTapHaptic();
      selection.toggleRegion(regionIndex);
    });
  }

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="outline-layer"
      disabled={selection.isDisabled}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      <SvgLayer {...canvasSize}>
        {regions.map(
          ({ outline, isFramed }, index) =>
            outline !== undefined &&
            !isFramed &&
            !selection.isDisabled && (
              // The halo is dashed too, so that a border of the picture shows in the gaps.
              <G key={index} fill="none" strokeDasharray="4 3">
                <Path d={outline} stroke={FIGURE_COLORS.white} strokeWidth={2.8} opacity={0.9} />
                <Path d={outline} stroke={FIGURE_COLORS.ink} strokeWidth={1.2} opacity={0.85} />
              </G>
            ),
        )}
        {regions.map(
          ({ outline }, index) =>
            outline !== undefined &&
            selection.isRegionSelected(index) && (
              <G key={index} fill="none" strokeLinejoin="round">
                <Path d={outline} stroke={FIGURE_COLORS.white} strokeWidth={7} />
                <Path d={outline} stroke={FIGURE_COLORS.accent} strokeWidth={3.5} />
              </G>
            ),
        )}
      </SvgLayer>
    </Pressable>
  );
}
