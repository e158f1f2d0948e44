import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { OutfitId } from '@/domain/outfits';

import { OUTFIT_COMPONENTS } from './outfits/outfitComponents';
import { OwlBody, OwlFeet } from './OwlBody';
import { OwlFace } from './OwlFace';
import { OwlWing } from './OwlWing';
import type { PosedOwlPartProps } from './types';

interface OwlFigureProps extends PosedOwlPartProps {
  outfitId: OutfitId;
}

/** The owl without her raised wings, which `Owl` animates in layers of their own. */
export function OwlFigure({ palette, pose, outfitId }: OwlFigureProps): ReactElement {
  const Outfit = OUTFIT_COMPONENTS[outfitId];
  return (
    <>
      <OwlBody palette={palette} />
      <OwlFace palette={palette} pose={pose} />
      <Outfit palette={palette} />
      {pose !== 'happy' && <OwlWing palette={palette} shape="folded" side="left" />}
      {(pose === 'idle' || pose === 'sleeping') && (
        <OwlWing palette={palette} shape="folded" side="right" />
      )}
      {pose === 'thinking' && (
        <>
          <OwlWing palette={palette} shape="bent" side="right" />
          <G fill={palette.blue200}>
            <Circle cx={183} cy={48} r={3.5} />
            <Circle cx={190} cy={34} r={5.5} />
            <Circle cx={198} cy={14} r={8.5} />
          </G>
        </>
      )}
      {pose === 'sleeping' && (
        <Path
          d="M179 36h10l-10 12h10M190 8h15l-15 18h15"
          fill="none"
          stroke={palette.blue300}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      <OwlFeet palette={palette} />
    </>
  );
}
