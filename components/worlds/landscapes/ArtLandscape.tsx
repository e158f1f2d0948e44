import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { Flower } from '../scenery/plants';
import { Butterfly, Cloud } from '../scenery/sky';
import { Hills, SIDE_PLACEMENTS } from '../scenery/terrain';

function Paintbrush(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <G transform="translate(244 104) rotate(38)">
      <Path d="M-6-30l2-52q4-6 8 0l2 52z" fill={palette.plum500} />
      <Path d="M-7-32H7v12H-7z" fill={palette.grey100} />
      <Path d="M-7-20H7C16-6 6 4 0 12-6 4-16-6-7-20z" fill={palette.brown600} />
      <Path d="M-10-5q5-4 10 0t10 0C8 2 4 7 0 12-4 7-8 2-10-5z" fill={palette.pink400} />
    </G>
  );
}

export function ArtLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  const rainbowColors = [
    palette.pink300,
    palette.orange200,
    palette.yellow200,
    palette.green300,
    palette.blue200,
  ];
  return (
    <>
      {rainbowColors.map((color, index) => (
        <Circle
          key={color}
          cx={160}
          cy={152}
          r={112 - index * 11}
          fill="none"
          stroke={color}
          strokeWidth={11.5}
        />
      ))}
      <Cloud x={26} y={88} scale={1.15} />
      <Hills farColor={palette.lime200} nearColor={palette.green300} />
      <Paintbrush />
      <Butterfly x={44} y={50} scale={0.85} color={palette.violet500} />
      <Flower x={42} y={182} scale={1.2} color={palette.pink400} />
      <Flower x={102} y={186} scale={0.85} color={palette.orange500} />
      <Flower x={160} y={184} scale={1.45} color={palette.violet500} />
      <Flower x={218} y={188} scale={0.8} color={palette.yellow400} />
      <Flower x={280} y={184} scale={1.1} color={palette.blue400} />
      {SIDE_PLACEMENTS.map((placement, index) => (
        <Flower
          key={placement.x}
          {...placement}
          color={index % 2 === 0 ? palette.violet500 : palette.pink400}
        />
      ))}
    </>
  );
}
