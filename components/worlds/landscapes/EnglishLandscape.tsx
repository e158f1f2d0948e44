import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { PlacedGroup, type ColoredPlacement } from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { Bush } from '../scenery/plants';
import { Birds, Cloud } from '../scenery/sky';
import { WaveBand } from '../scenery/terrain';

export function Sailboat({ color, ...placement }: ColoredPlacement): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <PlacedGroup {...placement}>
      <Path d="M3-20v-96" stroke={palette.brown600} strokeWidth={3} strokeLinecap="round" />
      <Path d="M4-117l18 6-18 6z" fill={palette.coral500} />
      <Path d="M-1-104v77h-44q12-48 44-77z" fill={palette.white} />
      <Path d="M7-90q28 26 35 63H7z" fill={color} />
      <Path d="M-50-22h100Q44-2 32 4h-64q-12-6-18-26z" fill={palette.navy700} />
      {[-20, 0, 20].map((x) => (
        <Circle key={x} cx={x} cy={-13} r={3.2} fill={palette.cyan50} />
      ))}
    </PlacedGroup>
  );
}

function Lighthouse(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  const lampColor = useIllustrationPalette('figure').yellow300;
  return (
    <>
      <Path d="M257 55l-66-15q-5 15 0 30zM257 55l66-15q5 15 0 30z" fill={lampColor} opacity={0.3} />
      <Path d="M238 140l7-76h24l7 76z" fill={palette.white} />
      <Path d="M243.5 80h27l1.4 15h-29.8zM240.8 109h32.4l1.4 15h-35.2z" fill={palette.teal500} />
      <Rect x={247} y={46} width={20} height={17} fill={lampColor} />
      <Path
        d="M241 47l16-16 16 16zM240 62h34v5h-34zM252 140v-7a5 5 0 0 1 10 0v7z"
        fill={palette.navy700}
      />
    </>
  );
}

export function EnglishLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <Cloud x={16} y={40} />
      <Cloud x={140} y={20} scale={0.7} />
      <Birds x={164} y={92} />
      <WaveBand color={palette.cyan200} y={140} amplitude={3} halfWavelength={60} />
      <Path
        d="M184 156c30-28 120-30 156 0q-78 8-156 0zM-260 150c30-26 100-26 130 0q-65 6-130 0z"
        fill={palette.sand100}
      />
      <Bush x={286} y={143} scale={0.7} color={palette.green400} />
      <Bush x={-196} y={136} color={palette.green400} />
      <Lighthouse />
      <Sailboat x={-70} y={158} scale={0.5} color={palette.pink300} />
      <Sailboat x={430} y={166} scale={0.65} color={palette.orange300} />
      <Sailboat x={590} y={152} scale={0.4} color={palette.violet300} />
      <Sailboat x={98} y={171} color={palette.yellow300} />
      <WaveBand color={palette.cyan400} y={171} amplitude={-9} halfWavelength={32} />
      <Path
        d="M24 186q6 4 12 0 6 4 12 0M176 186q6 4 12 0 6 4 12 0M270 184q6 4 12 0"
        fill="none"
        stroke={palette.cyan100}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}
