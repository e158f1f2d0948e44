import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { PlacedGroup, type ColoredPlacement } from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { FirTree, GrassTuft } from '../scenery/plants';
import { Birds, Cloud, SunOrMoon } from '../scenery/sky';
import { SIDE_PLACEMENTS, WaveBand } from '../scenery/terrain';

const DIGIT_PATHS = {
  1: 'M-5-4l7-5V9',
  2: 'M-6-5c2-7 13-5 11 2C4 1-2 5-6 9H6',
  3: 'M-5-7c8-6 15 5 4 6 12 0 6 15-5 8',
};

export function Mountain({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path d="M-90 6L-6-112q6-7 12 0L90 6z" fill={color} />
      <Path d="M-6-112q6-7 12 0l25 35q-8 4-17-3L0-68l-13-12q-10 7-18 3z" fill={palette.white} />
      <Path d="M3-115l3 3L90 6H26L8-36l10-22L4-86z" fill={palette.navy800} opacity={0.1} />
    </PlacedGroup>
  );
}

function NumberBlock({
  color,
  digit,
  ...placement
}: ColoredPlacement & { digit: keyof typeof DIGIT_PATHS }): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Rect x={-18} y={-18} width={36} height={36} rx={8} fill={color} />
      <Path
        d={DIGIT_PATHS[digit]}
        fill="none"
        stroke={palette.ink}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </PlacedGroup>
  );
}

export function MathematicsLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <SunOrMoon x={276} y={44} />
      <Cloud x={18} y={48} />
      <Birds x={176} y={44} />
      {[-330, -10, 330, 630].map((x) => (
        <Mountain key={x} x={x} y={172} scale={0.65} color={palette.blue200} />
      ))}
      {[-150, 470].map((x) => (
        <Mountain key={x} x={x} y={172} color={palette.blue300} />
      ))}
      <Mountain x={222} y={170} scale={0.88} color={palette.blue200} />
      <Path
        d="M118 46V24l17 6-17 6"
        fill={palette.orange500}
        stroke={palette.orange500}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Mountain x={118} y={172} scale={1.12} color={palette.blue300} />
      <Path
        d="M96 158c50-14 44-24 14-30s-8-18 8-24"
        fill="none"
        stroke={palette.white}
        strokeWidth={2.5}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      <WaveBand color={palette.green300} y={160} amplitude={-14} halfWavelength={160} />
      <FirTree x={26} y={176} scale={0.85} color={palette.green700} />
      <FirTree x={56} y={182} scale={0.58} color={palette.green700} />
      <GrassTuft x={112} y={178} color={palette.green500} />
      <GrassTuft x={170} y={186} color={palette.green500} />
      <NumberBlock x={228} y={162} digit={1} color={palette.yellow300} />
      <NumberBlock x={267} y={162} digit={2} color={palette.white} />
      <NumberBlock x={248} y={125} digit={3} color={palette.orange200} />
      {SIDE_PLACEMENTS.map((placement) => (
        <FirTree key={placement.x} {...placement} color={palette.green700} />
      ))}
    </>
  );
}
