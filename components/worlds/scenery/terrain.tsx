import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Placement } from '@/components/pictures/shapes';

interface WaveBandProps {
  color: string;
  /** Mean height of the upper edge. */
  y: number;
  /** Offset of the first curve's control point. Its sign selects crest or trough. */
  amplitude: number;
  halfWavelength: number;
}

// Terrain extends far beyond every `viewBox`, so that a wide container shows more of it.
const TERRAIN_START_X = -960;
const TERRAIN_WIDTH = 2240;
const TERRAIN_BOTTOM_Y = 210;

/** A filled band with a wavy upper edge, for hills and water. */
export function WaveBand({ color, y, amplitude, halfWavelength }: WaveBandProps): ReactElement {
  const firstCurve = `q${halfWavelength / 2} ${amplitude} ${halfWavelength} 0`;
  const nextCurves = `t${halfWavelength} 0`.repeat(Math.ceil(TERRAIN_WIDTH / halfWavelength));
  return (
    <Path
      d={`M${TERRAIN_START_X} ${y}${firstCurve}${nextCurves}V${TERRAIN_BOTTOM_Y}H${TERRAIN_START_X}z`}
      fill={color}
    />
  );
}

export function Hills({
  farColor,
  nearColor,
}: {
  farColor: string;
  nearColor: string;
}): ReactElement {
  return (
    <>
      <WaveBand color={farColor} y={130} amplitude={-28} halfWavelength={160} />
      <WaveBand color={nearColor} y={161} amplitude={16} halfWavelength={190} />
    </>
  );
}

/** Ground positions left and right of a world's central 320 units, visible in wide containers. */
export const SIDE_PLACEMENTS: Placement[] = [
  { x: -350, y: 184, scale: 1 },
  { x: -250, y: 178, scale: 0.7 },
  { x: -180, y: 188, scale: 1.1 },
  { x: -110, y: 178, scale: 0.65 },
  { x: -55, y: 186, scale: 0.9 },
  { x: 378, y: 184, scale: 0.9 },
  { x: 436, y: 174, scale: 0.65 },
  { x: 505, y: 186, scale: 1.1 },
  { x: 585, y: 178, scale: 0.7 },
  { x: 680, y: 186, scale: 1 },
];
