import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { illustrationColors } from '@/theme/illustrationColors';

/** Position of a shape's origin and its scale, in the units of the enclosing `viewBox`. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
}

export interface ColoredPlacement extends Placement {
  color: string;
}

export function PlacedGroup({
  x,
  y,
  scale = 1,
  children,
}: Placement & { children: ReactNode }): ReactElement {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

/** A rounded star, 24 units wide and centred on its origin. */
export function StarShape({ color, ...placement }: ColoredPlacement): ReactElement {
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M0-9.5l3.1 6.3 6.9 1-5 4.9 1.2 6.9L0 6.3l-6.2 3.3L-5 2.7l-5-4.9 6.9-1z"
        fill={color}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </PlacedGroup>
  );
}

interface BlossomProps extends ColoredPlacement {
  centerColor?: string;
}

/** A five-petal blossom, 32 units wide and centred on its origin. */
export function Blossom({
  color,
  centerColor = illustrationColors.white,
  ...placement
}: BlossomProps): ReactElement {
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M-5.9-8.1a6.2 6.2 0 1 1 11.8 0A6.2 6.2 0 1 1 9.5 3.1 6.2 6.2 0 1 1 0 10a6.2 6.2 0 1 1-9.5-6.9 6.2 6.2 0 1 1 3.6-11.2z"
        fill={color}
      />
      <Circle r={5.5} fill={centerColor} opacity={0.85} />
    </PlacedGroup>
  );
}
