import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import {
  PlacedGroup,
  StarShape,
  type ColoredPlacement,
  type Placement,
} from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';
import { useTheme } from '@/hooks/useTheme';

export function Cloud(placement: Placement): ReactElement {
  const { isDark } = useTheme();
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M8 22a8 8 0 0 1 1-16 15 15 0 0 1 27-2 10 10 0 0 1 14 5 6.5 6.5 0 0 1 0 13z"
        fill={palette.white}
        opacity={isDark ? 0.35 : 0.9}
      />
    </PlacedGroup>
  );
}

export function Moon(placement: Placement): ReactElement {
  const palette = useIllustrationPalette('figure');
  return (
    <PlacedGroup {...placement}>
      <Path d="M2-16A16 16 0 1 0 15 6 13 13 0 0 1 2-16z" fill={palette.yellow200} />
      <StarShape x={22} y={-10} scale={0.3} color={palette.yellow200} />
      <StarShape x={-32} y={10} scale={0.22} color={palette.yellow200} />
    </PlacedGroup>
  );
}

/** The sun, or the moon in dark mode. */
export function SunOrMoon(placement: Placement): ReactElement {
  const { isDark } = useTheme();
  const palette = useIllustrationPalette('figure');
  if (isDark) return <Moon {...placement} />;
  return (
    <PlacedGroup {...placement}>
      <Circle r={26} fill={palette.yellow200} opacity={0.45} />
      <Circle r={17} fill={palette.yellow300} />
    </PlacedGroup>
  );
}

export function Birds(placement: Placement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M0 0q5-4 8 2 3-6 8-2M20 10q4-3 6 2 2-5 6-2"
        fill="none"
        stroke={palette.grey500}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </PlacedGroup>
  );
}

export function Butterfly({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path d="M0 0C-6-16-20-10-9 1-16 9-4 14 0 3 4 14 16 9 9 1 20-10 6-16 0 0z" fill={color} />
      <Path d="M0-4V7" stroke={palette.brown700} strokeWidth={2.4} strokeLinecap="round" />
    </PlacedGroup>
  );
}
