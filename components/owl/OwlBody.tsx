import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import type { OwlPartProps } from './types';

export function OwlBody({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path
        d="M100 30c-16 0-30 3-41 9-7-6-15-12-24-14-4-1-6 2-5 6 1 9 3 19 7 27-7 11-11 26-11 46 0 52 30 80 74 80s74-28 74-80c0-20-4-35-11-46 4-8 6-18 7-27 1-4-1-7-5-6-9 2-17 8-24 14-11-6-25-9-41-9z"
        fill={palette.brown400}
      />
      <Path
        d="M37 33q9 3 15 10-6 3-10 9-4-9-5-19zM163 33q-9 3-15 10 6 3 10 9 4-9 5-19z"
        fill={palette.brown600}
      />
      <Path
        d="M33 141c11 28 35 43 67 43s56-15 67-43c-14 20-38 31-67 31s-53-11-67-31z"
        fill={palette.brown500}
      />
      <Path
        d="M91 44l3 8M100 42v12M109 44l-3 8"
        stroke={palette.brown200}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Ellipse cx={100} cy={154} rx={45} ry={27} fill={palette.brown100} />
      <Path
        d="M77 153q6 7 12 0M94 153q6 7 12 0M111 153q6 7 12 0M85 165q6 7 12 0M103 165q6 7 12 0"
        fill="none"
        stroke={palette.brown200}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}

export function OwlFeet({ palette }: OwlPartProps): ReactElement {
  return (
    <Path
      d="M74 182l-2 5.5M81.5 182v6M89 182l2 5.5M111 182l-2 5.5M118.5 182v6M126 182l2 5.5"
      stroke={palette.orange400}
      strokeWidth={9}
      strokeLinecap="round"
    />
  );
}
