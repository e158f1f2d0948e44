import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { PlacedGroup, type ColoredPlacement, type Placement } from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { GrassTuft, LeafTree } from '../scenery/plants';
import { Cloud, SunOrMoon } from '../scenery/sky';
import { Hills, SIDE_PLACEMENTS } from '../scenery/terrain';

function Football(placement: Placement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Ellipse cy={24} rx={20} ry={4} fill={palette.lime500} />
      <Circle r={24} fill={palette.white} />
      <Path d="M0-9l8.6 6.2-3.3 10.1H-5.3L-8.6-2.8z" fill={palette.navy700} />
      {[0, 72, 144, 216, 288].map((angle) => (
        <Path
          key={angle}
          d="M0-9v-8l-8-5q8-3 16 0l-8 5"
          transform={`rotate(${angle})`}
          fill={palette.navy700}
          stroke={palette.navy700}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      ))}
    </PlacedGroup>
  );
}

export function Cone({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M-17 0h34-5L0-38-12 0z"
        fill={color}
        stroke={color}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M-7-22H7l2.6 8H-9.6z" fill={palette.white} />
    </PlacedGroup>
  );
}

function Goal(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <Path d="M176 98h112v72H176z" fill={palette.teal500} opacity={0.16} />
      <Path
        d="M192 98v72m16 0V98m16 0v72m16 0V98m16 0v72m16 0V98M176 114h112m0 16H176m0 16h112m0 16H176"
        stroke={palette.white}
        strokeWidth={1.6}
      />
      <Path
        d="M176 174V98h112v76"
        fill="none"
        stroke={palette.teal500}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M176 95V72l18 7-18 7M288 95V72l18 7-18 7"
        fill={palette.orange400}
        stroke={palette.orange400}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}

export function PhysicalEducationLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <SunOrMoon x={104} y={48} />
      <Cloud x={206} y={26} />
      <Hills farColor={palette.lime200} nearColor={palette.lime300} />
      <LeafTree x={30} y={130} scale={0.6} color={palette.lime500} />
      <Goal />
      <Cone x={32} y={180} scale={0.9} color={palette.orange500} />
      <Cone x={68} y={166} scale={0.65} color={palette.orange500} />
      <Football x={126} y={152} scale={1.1} />
      <GrassTuft x={226} y={188} color={palette.lime500} />
      {SIDE_PLACEMENTS.map((placement) => (
        <LeafTree key={placement.x} {...placement} color={palette.lime500} />
      ))}
    </>
  );
}
