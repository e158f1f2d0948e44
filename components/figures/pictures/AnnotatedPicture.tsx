import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, SvgXml } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { createLinePath, getCenter, insetBox, type Point, type Size } from '../canvas/geometry';
import { Marker } from '../canvas/Marker';
import { joinSentences } from '../descriptions';
import { getTargetBox, type RegionShape } from '../regions/regionGeometry';
import { CAPTION_FONT_SIZE, layOutCaptions } from './captionLayout';

interface AnnotatedPictureProps {
  figure: FigureOf<'diagram' | 'drawing'>;
  xml: string | undefined;
}

const POSITION_LABELS = [
  ['links oben', 'oben in der Mitte', 'rechts oben'],
  ['links', 'in der Mitte', 'rechts'],
  ['links unten', 'unten in der Mitte', 'rechts unten'],
];

function describePosition({ x, y }: Point, { width, height }: Size): string | undefined {
  return POSITION_LABELS[Math.floor((3 * y) / height)]?.[Math.floor((3 * x) / width)];
}

interface RegionMarkProps extends RegionShape {
  anchor: Point;
}

/** Frames the region without covering it. Outlines can nest, so they also get a marker. */
function RegionMark({ box, outline, anchor }: RegionMarkProps): ReactElement {
  const shape =
    outline === undefined ? <Rect {...insetBox(box, 3)} rx={20} /> : <Path d={outline} />;
  return (
    <>
      <G fill="none" strokeLinejoin="round">
        <G stroke={FIGURE_COLORS.ink} strokeWidth={6}>
          {shape}
        </G>
        <G stroke={FIGURE_COLORS.mark} strokeWidth={3.4}>
          {shape}
        </G>
      </G>
      {outline !== undefined && <Marker {...anchor} />}
    </>
  );
}

/** An SVG document with the markers, captions and tap regions of `figure`. */
export function AnnotatedPicture({ figure, xml }: AnnotatedPictureProps): ReactElement {
  const { markedRegions = [], captionedRegions = [] } = figure;
  const size = { width: figure.width, height: figure.height };
  const regions = (figure.regions ?? []).map(({ label, box: [x, y, width, height], outline }) => {
    const region = { label, outline, box: { x, y, width, height } };
    const targetBox = getTargetBox(region);
    return {
      ...region,
      isFramed: markedRegions.includes(label),
      targetBox,
      anchor: getCenter(targetBox),
    };
  });
  const markers = regions.filter(({ label }) => markedRegions.includes(label));
  const captions = layOutCaptions(
    regions
      .filter(({ label }) => captionedRegions.includes(label))
      .map((region) => ({
        text: region.label,
        anchor: region.anchor,
        otherRegionBoxes: regions
          .filter((other) => other !== region)
          .map(({ targetBox }) => targetBox),
      })),
    size,
  );
  const label = joinSentences(
    figure.label,
    ...markers.map(({ anchor }) => `Eine Markierung ist ${describePosition(anchor, size)}`),
    ...captions.map(
      ({ text, anchor }) => `Beschriftung ${describePosition(anchor, size)}: ${text}`,
    ),
  );

  return (
    <FigureCanvas
      {...size}
      label={label}
      regions={regions}
      isTall={figure.type === 'diagram'}
      overlay={captions.map(({ text, box }) => (
        <FigureCell key={text} box={box} value={text} fontSize={CAPTION_FONT_SIZE} />
      ))}
      background={xml && <SvgXml xml={xml} width="100%" height="100%" />}
    >
      {markers.map((region) => (
        <RegionMark key={region.label} {...region} />
      ))}
      {captions.map(({ anchor, box }, index) => (
        <G key={index}>
          <Path
            d={createLinePath(anchor, getCenter(box))}
            stroke={FIGURE_COLORS.ink}
            strokeWidth={1.5}
          />
          <Circle
            cx={anchor.x}
            cy={anchor.y}
            r={3.5}
            fill={FIGURE_COLORS.ink}
            stroke={FIGURE_COLORS.white}
            strokeWidth={1.2}
          />
        </G>
      ))}
    </FigureCanvas>
  );
}
