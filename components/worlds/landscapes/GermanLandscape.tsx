import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PlacedGroup, type ColoredPlacement } from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { Bush, GrassTuft, LeafTree, Mushroom } from '../scenery/plants';
import { Birds, Cloud } from '../scenery/sky';
import { Hills, SIDE_PLACEMENTS } from '../scenery/terrain';

const LETTER_PATHS = {
  A: 'M-9-37l9-23 9 23M-6-44H6',
  B: 'M-6-37v-23c16-2 16 11 2 11 16-1 16 14-2 12',
  C: 'M8-57c-22-12-22 29 0 17',
};

function LetterTree({
  color,
  letter,
  ...placement
}: ColoredPlacement & { letter: keyof typeof LETTER_PATHS }): ReactElement {
  const palette = useIllustrationPalette('figure');
  return (
    <PlacedGroup {...placement}>
      <LeafTree x={0} y={0} color={color} />
      <Path
        d={LETTER_PATHS[letter]}
        fill="none"
        stroke={palette.white}
        strokeWidth={4.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </PlacedGroup>
  );
}

export function GermanLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <Cloud x={236} y={28} />
      <Cloud x={20} y={36} scale={0.7} />
      <Birds x={86} y={40} />
      <Hills farColor={palette.orange100} nearColor={palette.lime200} />
      <Bush x={112} y={160} color={palette.lime300} />
      <Bush x={306} y={172} color={palette.lime300} />
      <LetterTree x={62} y={168} scale={1.15} letter="A" color={palette.orange400} />
      <LetterTree x={258} y={174} scale={1.15} letter="C" color={palette.lime500} />
      <LetterTree x={160} y={176} scale={1.55} letter="B" color={palette.orange500} />
      <Path
        d="M212 74q2-11 13-10-1 11-13 10zM20 140q-10-2-9-12 10 2 9 12zM208 152q1-9 10-9 0 9-10 9z"
        fill={palette.orange400}
      />
      <Mushroom x={92} y={180} />
      <Mushroom x={192} y={182} scale={0.75} />
      <GrassTuft x={30} y={182} color={palette.lime500} />
      <GrassTuft x={226} y={188} color={palette.lime500} />
      {SIDE_PLACEMENTS.map((placement, index) => (
        <LeafTree
          key={placement.x}
          {...placement}
          color={index % 2 === 0 ? palette.lime500 : palette.orange400}
        />
      ))}
    </>
  );
}
