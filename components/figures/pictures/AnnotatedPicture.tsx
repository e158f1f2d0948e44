import type { ReactElement } from 'react';
import { Circle, G, Path, SvgXml } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import {
  createCenteredBox,
  createLinePath,
  getCenter,
  type Point,
  type Size,
} from '../canvas/geometry';
import { Marker, MARKER_RADIUS } from '../canvas/Marker';
import { joinSentences } from '../descriptions';
import { getTargetBox } from '../regions/regionGeometry';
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

/** An SVG document with the markers, captions and tap regions of `figure`. */
export function AnnotatedPicture({ figure, xml }: AnnotatedPictureProps): ReactElement {
  const { markedRegions = [], captionedRegions = [] } = figure;
  const size = { width: figure.width, height: figure.height };
  const regions = (figure.regions ?? []).map(({ label, box: [x, y, width, height], outline }) => {
    const region = { label, outline, box: { x, y, width, height } };
    return { ...region, anchor: getCenter(getTargetBox(region)) };
  });
  const markers = regions.filter(({ label }) => markedRegions.includes(label));
  const captions = layOutCaptions(
    regions
      .filter(({ label }) => captionedRegions.includes(label))
      .map(({ label, anchor }) => ({ text: label, anchor })),
    size,
    markers.map(({ anchor }) => createCenteredBox(anchor, 2 * MARKER_RADIUS)),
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
      background={xml && <SvgXml xml={xml} width="100%" height="100%" />}
    >
      {markers.map(
        ({ outline }, index) =>
          outline && (
            <Path
              key={index}
              d={outline}
              fill={FIGURE_COLORS.orange}
              fillRule="evenodd"
              fillOpacity={0.6}
              stroke={FIGURE_COLORS.ink}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          ),
      )}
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
      {markers.map(({ anchor }, index) => (
        <Marker key={index} {...anchor} />
      ))}
      {captions.map(({ text, box }, index) => (
        <FigureCell key={index} box={box} value={text} fontSize={CAPTION_FONT_SIZE} />
      ))}
    </FigureCanvas>
  );
}
