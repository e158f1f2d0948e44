import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Blossom, StarShape } from '@/components/pictures/shapes';

import type { OwlPartProps } from '../types';
import { Shirt } from './Shirt';

export function ScarfOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path d="M120 140l20-5 8 34c-6 5-14 7-22 6z" fill={palette.teal600} />
      <Path d="M123 158l21-5 1.5 6-21.5 5z" fill={palette.yellow300} />
      <Path
        d="M28 108c20 14 46 20 72 20s52-6 72-20v15c-20 16-45 22-72 22s-52-6-72-22z"
        fill={palette.teal500}
      />
    </>
  );
}

export function HeadphonesOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path d="M28 84C26 8 174 8 172 84" fill="none" stroke={palette.violet600} strokeWidth={10} />
      <G fill={palette.violet500}>
        <Rect x={14} y={62} width={24} height={44} rx={12} />
        <Rect x={162} y={62} width={24} height={44} rx={12} />
      </G>
      <Path
        d="M23 75v18M177 75v18"
        stroke={palette.violet200}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Shirt color={palette.violet300} />
      <Path
        d="M95 165v-21l20-4v21"
        fill="none"
        stroke={palette.white}
        strokeWidth={4.5}
        strokeLinejoin="round"
      />
      <G fill={palette.white}>
        <Ellipse cx={90} cy={166} rx={7} ry={5.5} />
        <Ellipse cx={110} cy={162} rx={7} ry={5.5} />
      </G>
    </>
  );
}

export function GlassesOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <G fill="none" stroke={palette.blue600} strokeWidth={5} strokeLinecap="round">
        <Circle cx={72} cy={84} r={25} />
        <Circle cx={128} cy={84} r={25} />
        <Path d="M47 80l-16-5M153 80l16-5M96 80q4-3 8 0" />
      </G>
      <Path
        d="M100 135l-20-10v20zM100 135l20-10v20z"
        fill={palette.blue600}
        stroke={palette.blue600}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={100} cy={135} r={6} fill={palette.blue400} />
    </>
  );
}

const BLOSSOMS = [
  { x: 53, y: 46, scale: 0.75, colorName: 'violet300' },
  { x: 147, y: 46, scale: 0.75, colorName: 'violet300' },
  { x: 75, y: 37, scale: 0.85, colorName: 'orange200' },
  { x: 125, y: 37, scale: 0.85, colorName: 'orange200' },
  { x: 100, y: 32, scale: 1.1, colorName: 'pink400' },
  { x: 73, y: 133, scale: 0.6, colorName: 'violet300' },
  { x: 127, y: 133, scale: 0.6, colorName: 'violet300' },
  { x: 100, y: 139, scale: 0.75, colorName: 'pink400' },
] as const;

export function FlowersOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path
        d="M44 52q56-36 112 0M42 116q58 44 116 0"
        fill="none"
        stroke={palette.green500}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M48 50q-16-6-22 8 14 6 22-8zM152 50q16-6 22 8-14 6-22-8zM88 32q0-16-13-18-2 14 13 18zM112 32q0-16 13-18 2 14-13 18z"
        fill={palette.green500}
      />
      {BLOSSOMS.map(({ colorName, ...placement }, index) => (
        <Blossom
          key={index}
          {...placement}
          color={palette[colorName]}
          centerColor={palette.white}
        />
      ))}
    </>
  );
}

export function AthleteOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path d="M44 46q56-20 112 0l8 14q-64-20-128 0z" fill={palette.green500} />
      <Path d="M40 53q60-20 120 0" fill="none" stroke={palette.white} strokeWidth={3.5} />
      <Shirt color={palette.green500} />
      <Path
        d="M78 125l22 27 22-27"
        fill="none"
        stroke={palette.white}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle cx={100} cy={159} r={14} fill={palette.yellow400} />
      <StarShape x={100} y={159} scale={0.75} color={palette.yellow50} />
    </>
  );
}

export function ExplorerOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path d="M62 40c0-24 16-36 38-36s38 12 38 36z" fill={palette.sand300} />
      <Path d="M63.5 29h73l1.5 12H62z" fill={palette.green700} />
      <Path d="M124 33q-2-24 20-31 4 22-20 31z" fill={palette.lime500} />
      <Rect x={42} y={37} width={116} height={12} rx={6} fill={palette.sand400} />
      <Path
        d="M62 119l22 24M138 119l-22 24M92 146h16"
        stroke={palette.brown700}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M82 135h13l3 22H76zM105 135h13l6 22h-22z" fill={palette.navy700} />
      <G fill={palette.cyan200} stroke={palette.navy700} strokeWidth={4.5}>
        <Circle cx={87} cy={158} r={9} />
        <Circle cx={113} cy={158} r={9} />
      </G>
    </>
  );
}

export function PainterOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <G transform="rotate(-10 100 30)">
        <Rect x={96} y={0} width={8} height={14} rx={4} fill={palette.plum600} />
        <Ellipse cx={100} cy={27} rx={48} ry={18} fill={palette.plum500} />
        <Rect x={68} y={36} width={64} height={10} rx={5} fill={palette.plum600} />
      </G>
      <Path
        d="M78 128c22 0 36 10 34 22-1 8-12 4-13 11s-6 12-21 12c-20 0-34-10-34-23s14-22 34-22z"
        fill={palette.white}
      />
      <Circle cx={62} cy={146} r={6} fill={palette.coral500} />
      <Circle cx={79} cy={139} r={6} fill={palette.yellow400} />
      <Circle cx={96} cy={144} r={6} fill={palette.blue400} />
      <Circle cx={74} cy={161} r={6} fill={palette.green500} />
      <Path d="M120 170l12-30" stroke={palette.plum600} strokeWidth={5} strokeLinecap="round" />
      <Path d="M127 139q0-11 12-16 3 13-3 20z" fill={palette.blue400} />
    </>
  );
}
