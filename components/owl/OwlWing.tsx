import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { OwlPartProps } from './types';

interface WingProps extends OwlPartProps {
  shape: keyof typeof WING_PATHS;
  side: 'left' | 'right';
}

/** Paths of the wing on the viewer's right. */
const WING_PATHS = {
  folded: {
    outline: 'M170 100c14 18 12 48-12 64-12-16-12-48 12-64z',
    feathers: 'M169 124q1 13-4 23M160 128q-2 9-1 17',
  },
  raised: {
    outline: 'M158 140c30-2 50-30 48-60-1-6-7-6-10-2-2-6-9-6-11 0-16 10-28 34-27 62z',
    feathers: 'M195 90q-2 17-11 28M186 92q-5 8-7 16',
  },
  bent: {
    outline: 'M172 108c10 20 2 46-20 44-17-2-32-12-39-26-2-5 2-8 7-6 1-5 6-5 10-2 14 8 30 4 42-10z',
    feathers: 'M127 129q9 10 22 13M138 128q8 4 17 4',
  },
};

export function OwlWing({ palette, shape, side }: WingProps): ReactElement {
  const { outline, feathers } = WING_PATHS[shape];
  return (
    <G transform={side === 'left' ? 'translate(200 0) scale(-1 1)' : undefined}>
      <Path d={outline} fill={palette.brown600} />
      <Path
        d={feathers}
        fill="none"
        stroke={palette.brown500}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}
