import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Birds, Cloud, SunOrMoon } from './scenery/sky';

const SUN = { Shape: SunOrMoon, viewBox: '-36 -36 72 72' };
const CLOUD = { Shape: Cloud, viewBox: '-2 -22 60 60' };
const BIRDS = { Shape: Birds, viewBox: '-2 -12 36 36' };

/** The positions leave the title at the top and the owl in the lower middle clear. */
const DECORATIONS = [
  { ...SUN, size: 124, position: { right: '2%', top: '17%' } },
  { ...CLOUD, size: 84, position: { left: '3%', top: '19%' } },
  { ...CLOUD, size: 48, position: { right: '25%', top: '4%' } },
  { ...CLOUD, size: 64, position: { right: '-2%', top: '39%' } },
  { ...CLOUD, size: 46, position: { left: '-2%', top: '46%' } },
  { ...BIRDS, size: 44, position: { left: '40%', top: '24%' } },
] as const;

/** Spreads over its parent, whatever that one's proportions. */
export function OpenSky({ scale }: { scale: number }): ReactElement {
  return (
    <>
      {DECORATIONS.map(({ Shape, viewBox, size, position }, index) => (
        <Svg
          key={index}
          width={size * scale}
          height={size * scale}
          viewBox={viewBox}
          style={{ position: 'absolute', ...position }}
        >
          <Shape x={0} y={0} />
        </Svg>
      ))}
    </>
  );
}
