import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import {
  Blossom,
  PlacedGroup,
  type ColoredPlacement,
  type Placement,
} from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { Bush, LeafTree } from '../scenery/plants';
import { Butterfly, Cloud, SunOrMoon } from '../scenery/sky';
import { Hills, SIDE_PLACEMENTS } from '../scenery/terrain';

function Duck({
  color,
  wingColor,
  ...placement
}: Placement & { color: string; wingColor: string }): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Ellipse cx={2} rx={29} ry={4} fill={palette.cyan400} />
      <Path d="M-22-36l-12 3q4 7 13 4z" fill={palette.orange400} />
      <Path
        d="M-18-23a12 12 0 1 1 13-1q16 6 31-5C31-10 22 0 8 0h-18c-14 0-16-14-8-23z"
        fill={color}
      />
      <Path d="M-6-15q12 2 23-3C14-3-2-3-6-15z" fill={wingColor} />
      <Circle cx={-15} cy={-36} r={2} fill={palette.ink} />
    </PlacedGroup>
  );
}

export function Reeds({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M0 0v-50M13 3v-40M-2 0q-2-20-12-30M15 3q2-14 10-22"
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M0-62v17M13-47v15" stroke={palette.brown600} strokeWidth={8} strokeLinecap="round" />
    </PlacedGroup>
  );
}

export function GeneralStudiesLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <SunOrMoon x={96} y={44} />
      <Cloud x={176} y={26} />
      <Hills farColor={palette.green200} nearColor={palette.green300} />
      <LeafTree x={274} y={166} scale={1.35} color={palette.green500} />
      <Bush x={300} y={176} scale={0.9} color={palette.green400} />
      <Ellipse cx={142} cy={164} rx={107} ry={28} fill={palette.sand100} />
      <Ellipse cx={142} cy={163} rx={100} ry={23} fill={palette.cyan200} />
      <Path
        d="M132 178h22M198 153h16"
        stroke={palette.cyan50}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Duck x={118} y={164} scale={1.15} color={palette.white} wingColor={palette.grey300} />
      <Duck x={174} y={168} scale={0.55} color={palette.yellow300} wingColor={palette.orange400} />
      <Duck x={210} y={170} scale={0.48} color={palette.yellow300} wingColor={palette.orange400} />
      <Ellipse cx={76} cy={171} rx={14} ry={4.5} fill={palette.green500} />
      <Blossom x={76} y={166} scale={0.4} color={palette.pink300} />
      <Reeds x={32} y={176} color={palette.green700} />
      <Butterfly x={192} y={90} color={palette.orange500} />
      {SIDE_PLACEMENTS.map((placement) => (
        <LeafTree key={placement.x} {...placement} color={palette.green500} />
      ))}
    </>
  );
}
