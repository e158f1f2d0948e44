import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { useFigureOptions } from '../FigureContext';
import { HeightReductionContext } from '../HeightReductionContext';
import { PackPicture } from '../PackPicture';
import { RegionLayer } from '../regions/RegionLayer';
import type { RegionShape } from '../regions/regionGeometry';
import { createBoxStyle } from './boxStyle';
import type { Box, Size } from './geometry';
import { STANDARD_HEIGHT } from './layout';
import { reduceScale } from './reduceScale';
import { SvgLayer } from './SvgLayer';

const SIZE_LIMITS = {
  compact: { scale: 0.8, height: 116, tallHeight: 180 },
  regular: { scale: 1.25, height: STANDARD_HEIGHT, tallHeight: 330 },
  tappable: { scale: 1.25, height: 400, tallHeight: 460 },
};

export interface PlacedPicture {
  id: string;
  /** A square. */
  box: Box;
}

interface FigureCanvasProps extends Size {
  /** Describes the figure in German without giving the answer away. */
  label: string;
  /** In the order of `listFigureRegions`. */
  regions?: readonly RegionShape[];
  pictures?: readonly PlacedPicture[];
  /** Raises the height limit, for figures whose details would become too small. */
  isTall?: boolean;
  /** Multiplies the largest scale, for figures that are drawn in small units. */
  magnification?: number;
  /** The scale down to which the drawing may shrink. The default keeps text legible. */
  minLegibleScale?: number;
  /** A view below the SVG content. */
  background?: ReactNode;
  /** SVG content below the pictures. */
  children?: ReactNode;
  /** SVG content above the pictures and regions. */
  overlay?: ReactNode;
}

/** Scales a drawing of `width` by `height` units, with its pictures and regions, to its parent. */
export function FigureCanvas({
  width,
  height,
  label,
  regions = [],
  pictures = [],
  isTall = false,
  magnification = 1,
  minLegibleScale,
  background,
  children,
  overlay,
}: FigureCanvasProps): ReactElement {
  const { isCompact, selection } = useFigureOptions();
  const themeScale = useTheme().scale;
  const heightReduction = useContext(HeightReductionContext);
  const [parentWidth, setParentWidth] = useState(Infinity);
  const canvasSize = { width, height };
  const fullSizeLimits = selection ? SIZE_LIMITS.tappable : SIZE_LIMITS.regular;
  const limits = isCompact ? SIZE_LIMITS.compact : fullSizeLimits;
  const maxHeight = isTall ? limits.tallHeight : limits.height;
  const maxScale = Math.min(limits.scale * magnification, maxHeight / height) * themeScale;
  const fullScale = Math.min(maxScale, parentWidth / width);
  const scale = reduceScale(fullScale, {
    canvasHeight: height,
    heightReduction: isCompact ? 0 : heightReduction,
    targetSizes: selection ? regions.map(({ box }) => box) : [],
    themeScale,
    minLegibleScale,
  });

  return (
    <View
      style={styles.container}
      onLayout={(event) => setParentWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.container, { maxWidth: width * scale }]}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityLanguage="de"
          style={[styles.drawing, { aspectRatio: width / height }]}
        >
          {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
          <SvgLayer {...canvasSize}>{children}</SvgLayer>
          {pictures.map(({ id, box }, index) => (
            <View key={index} style={[styles.picture, createBoxStyle(box, canvasSize)]}>
              <PackPicture id={id} size={Math.round(box.width * scale)} />
            </View>
          ))}
        </View>
        {selection && (
          <RegionLayer regions={regions} canvasSize={canvasSize} selection={selection} />
        )}
        {overlay && (
          <SvgLayer {...canvasSize} zIndex={regions.length}>
            {overlay}
          </SvgLayer>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
  drawing: { width: '100%', pointerEvents: 'box-only' },
  picture: { alignItems: 'center', justifyContent: 'center' },
});
