import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { PlacedGroup, type ColoredPlacement } from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { Bush, FirTree } from '../scenery/plants';
import { Cloud } from '../scenery/sky';
import { Hills, SIDE_PLACEMENTS } from '../scenery/terrain';

export function BeamedNotes({ color, ...placement }: ColoredPlacement): ReactElement {
  return (
    <PlacedGroup {...placement}>
      <Path
        d="M7-10v-32l26-6v32"
        fill="none"
        stroke={color}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Ellipse cy={-9} rx={9.5} ry={7.5} fill={color} />
      <Ellipse cx={26} cy={-15} rx={9.5} ry={7.5} fill={color} />
    </PlacedGroup>
  );
}

function Glockenspiel(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  const barColors = [
    palette.violet500,
    palette.blue400,
    palette.green500,
    palette.yellow300,
    palette.orange300,
    palette.pink300,
  ];
  return (
    <>
      <Path
        d="M72 104l180 42M72 168h180"
        stroke={palette.cream}
        strokeWidth={7}
        strokeLinecap="round"
      />
      {barColors.map((color, index) => {
        const centerX = 90 + index * 29;
        const topY = 94 + index * 7;
        return (
          <G key={color} fill={palette.white}>
            <Rect x={centerX - 12} y={topY} width={24} height={181 - topY} rx={10} fill={color} />
            <Circle cx={centerX} cy={topY + 14} r={2.8} />
            <Circle cx={centerX} cy={168} r={2.8} />
          </G>
        );
      })}
      <Path d="M208 104l44-22" stroke={palette.brown400} strokeWidth={4} strokeLinecap="round" />
      <Circle cx={206} cy={105} r={8.5} fill={palette.plum500} />
    </>
  );
}

export function MusicLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <Cloud x={236} y={24} />
      <Cloud x={84} y={28} scale={0.6} />
      <Hills farColor={palette.violet200} nearColor={palette.violet300} />
      <FirTree x={30} y={176} scale={0.75} color={palette.violet500} />
      <Bush x={292} y={180} scale={0.9} color={palette.violet500} />
      <Glockenspiel />
      <BeamedNotes x={28} y={92} scale={0.85} color={palette.violet500} />
      <BeamedNotes x={152} y={82} color={palette.pink400} />
      <BeamedNotes x={274} y={112} scale={0.7} color={palette.blue400} />
      {[-130, 450].map((x) => (
        <BeamedNotes key={x} x={x} y={92} scale={0.7} color={palette.pink300} />
      ))}
      {SIDE_PLACEMENTS.map((placement) => (
        <FirTree key={placement.x} {...placement} color={palette.violet500} />
      ))}
    </>
  );
}
