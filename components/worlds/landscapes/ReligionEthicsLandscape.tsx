import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { PlacedGroup, type ColoredPlacement } from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { Bush, Flower, LeafTree } from '../scenery/plants';
import { Cloud, SunOrMoon } from '../scenery/sky';
import { Hills, SIDE_PLACEMENTS } from '../scenery/terrain';

export function House({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  const windowColor = useIllustrationPalette('figure').yellow300;
  return (
    <PlacedGroup {...placement}>
      <Rect x={11} y={-62} width={8} height={18} rx={1.5} fill={palette.brown400} />
      <Rect
        x={-24}
        y={-38}
        width={48}
        height={40}
        rx={3}
        fill={palette.white}
        stroke={palette.sand300}
        strokeWidth={1.2}
      />
      <Path
        d="M-28-38L0-62l28 24z"
        fill={color}
        stroke={color}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path d="M-15 2v-16a7 7 0 0 1 14 0V2z" fill={color} />
      <Rect x={5} y={-27} width={13} height={13} rx={2} fill={windowColor} />
      <Path d="M11.5-27v13M5-20.5h13" stroke={palette.white} strokeWidth={1.2} />
    </PlacedGroup>
  );
}

export function ReligionEthicsLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <SunOrMoon x={270} y={44} />
      <Cloud x={46} y={34} />
      <Hills farColor={palette.sand100} nearColor={palette.lime200} />
      <Path d="M139 170h20q0 16 22 32h-56q16-14 14-32z" fill={palette.yellow50} />
      <Bush x={112} y={162} scale={0.8} color={palette.lime500} />
      <Bush x={210} y={168} scale={0.8} color={palette.lime500} />
      <House x={68} y={164} scale={1.1} color={palette.teal500} />
      <House x={252} y={170} scale={1.1} color={palette.violet500} />
      <House x={160} y={170} scale={1.45} color={palette.orange500} />
      <Path
        d="M184 72c-22-14-10-29 0-18 10-11 22 4 0 18zM204 46c-13-8-6-17 0-11 6-6 13 3 0 11z"
        fill={palette.pink300}
      />
      <LeafTree x={16} y={180} scale={0.58} color={palette.lime500} />
      <LeafTree x={304} y={182} scale={0.58} color={palette.lime500} />
      <Flower x={104} y={186} scale={0.4} color={palette.pink400} />
      <Flower x={206} y={190} scale={0.4} color={palette.blue400} />
      {SIDE_PLACEMENTS.map((placement, index) =>
        index % 2 === 0 ? (
          <House key={placement.x} {...placement} color={palette.blue400} />
        ) : (
          <LeafTree key={placement.x} {...placement} color={palette.lime500} />
        ),
      )}
    </>
  );
}
