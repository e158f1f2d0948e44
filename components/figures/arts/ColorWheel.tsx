import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLOR_WHEEL_NAMES } from '@/domain/figures/artsFigures';
import { COLOR_WHEEL_COLORS, FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureText } from '../canvas/FigureText';
import { createCenteredBox, createRingSegmentPath, getPolarPoint } from '../canvas/geometry';
import { Marker } from '../canvas/Marker';
import { ASKED_VALUE, describeCell } from '../descriptions';
import type { FigureProps } from '../types';

const SIZE = 260;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const RADII = { inner: 62, outer: 126 };

export function ColorWheel({ figure }: FigureProps<'colorWheel'>): ReactElement {
  const { segmentCount, hiddenSegments = [], markedSegments = [] } = figure;
  const segmentDegrees = 360 / segmentCount;
  const segments = COLOR_WHEEL_NAMES.flatMap((name, index) => {
    const degrees = (360 * index) / COLOR_WHEEL_NAMES.length;
    if (degrees % segmentDegrees !== 0) return [];
    const isHidden = hiddenSegments.includes(name);
    const isMarked = markedSegments.includes(name);
    const center = getPolarPoint(CENTER, (RADII.inner + RADII.outer) / 2, degrees);
    return {
      name,
      center,
      isHidden,
      isMarked,
      isFramed: true,
      fill: isHidden ? FIGURE_COLORS.white : COLOR_WHEEL_COLORS[index],
      label: `${describeCell(isHidden ? ASKED_VALUE : name)}${isMarked ? ' markiert' : ''}`,
      box: createCenteredBox(center, RADII.outer - RADII.inner),
      outline: createRingSegmentPath(
        CENTER,
        RADII,
        degrees - segmentDegrees / 2,
        degrees + segmentDegrees / 2,
      ),
      // A hidden segment has its "?" in the centre, so its marker moves to the inner edge.
      markerCenter: isHidden ? getPolarPoint(CENTER, RADII.inner, degrees) : center,
    };
  });
  const emptySegments = segments.filter(({ isHidden }) => isHidden);

  return (
    <FigureCanvas
      width={SIZE}
      height={SIZE}
      label={`Farbkreis, von oben im Uhrzeigersinn: ${segments.map(({ label }) => label).join(', ')}.`}
      regions={segments}
    >
      {segments.map(({ name, outline, fill }) => (
        <Path
          key={name}
          d={outline}
          fill={fill}
          stroke={FIGURE_COLORS.white}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      ))}
      {emptySegments.map(({ name, outline }) => (
        <Path
          key={name}
          d={outline}
          fill="none"
          stroke={FIGURE_COLORS.outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      {emptySegments.map(({ name, center }) => (
        <FigureText
          key={name}
          {...center}
          value={ASKED_VALUE}
          fontSize={32}
          color={FIGURE_COLORS.accent}
        />
      ))}
      {segments.map(
        ({ name, isMarked, markerCenter }) => isMarked && <Marker key={name} {...markerCenter} />,
      )}
    </FigureCanvas>
  );
}
