import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Blossom,
  PlacedGroup,
  type ColoredPlacement,
  type Placement,
} from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

// The origin of each plant is the point where it meets the ground.

export function LeafTree({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path d="M-3.5-30h7L5 2q-5 3-10 0z" fill={palette.brown600} />
      <G fill={color}>
        <Circle cy={-52} r={27} />
        <Circle cx={-17} cy={-40} r={17} />
        <Circle cx={17} cy={-40} r={17} />
      </G>
      <Path
        d="M-19-59q3-10 13-13"
        fill="none"
        stroke={palette.white}
        strokeOpacity={0.28}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </PlacedGroup>
  );
}

export function FirTree({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Rect x={-3} y={-9} width={6} height={13} rx={2} fill={palette.brown700} />
      <Path
        d="M0-58l14 24h-7l13 24h-40l13-24h-7z"
        fill={color}
        stroke={color}
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </PlacedGroup>
  );
}

export function Bush({ color, ...placement }: ColoredPlacement): ReactElement {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-22 0a10 10 0 0 1 9-14 13 13 0 0 1 25-1A11 11 0 0 1 23 0z" fill={color} />
    </PlacedGroup>
  );
}

export function GrassTuft({ color, ...placement }: ColoredPlacement): ReactElement {
  return (
    <PlacedGroup {...placement}>
      <Path d="M-3 0l-3-5M0 0v-8M3 0l3-5" stroke={color} strokeWidth={2} strokeLinecap="round" />
    </PlacedGroup>
  );
}

export function Flower({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path d="M0 0v-26" stroke={palette.green500} strokeWidth={3.5} strokeLinecap="round" />
      <Path d="M0-6q11-1 13-11Q2-17 0-6zM0-3q-10-1-12-9 10 0 12 9z" fill={palette.green500} />
      <Blossom x={0} y={-33} color={color} />
    </PlacedGroup>
  );
}

export function Mushroom(placement: Placement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Rect x={-3.5} y={-11} width={7} height={12} rx={3} fill={palette.cream} />
      <Path d="M-12-9c0-16 24-16 24 0z" fill={palette.coral500} />
      <G fill={palette.cream}>
        <Circle cx={-4} cy={-14} r={2} />
        <Circle cx={4} cy={-16} r={1.6} />
      </G>
    </PlacedGroup>
  );
}
