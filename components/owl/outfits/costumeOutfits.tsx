import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { StarShape } from '@/components/pictures/shapes';

import type { OwlPartProps } from '../types';
import { Shirt } from './Shirt';

export function ChefOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <G
        fill={palette.white}
        stroke={palette.grey300}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Path d="M69 34V22C46 18 52-12 77-5c8-17 38-17 46 0 25-7 31 23 8 27v12zM88 16v12M112 16v12" />
        <Rect x={66} y={31} width={68} height={15} rx={5} />
      </G>
      <Shirt color={palette.grey100} />
      <Path
        d="M56 119q44 14 88 0-14 17-44 18t-44-18zM100 133l-15 16 11 3zM100 133l15 16-11 3z"
        fill={palette.coral500}
      />
      <G fill={palette.navy700}>
        <Circle cx={78} cy={154} r={3.5} />
        <Circle cx={122} cy={154} r={3.5} />
        <Circle cx={80} cy={168} r={3.5} />
        <Circle cx={120} cy={168} r={3.5} />
      </G>
    </>
  );
}

export function SailorOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path
        d="M66 38C38 18 70 4 100 4s62 14 34 34z"
        fill={palette.white}
        stroke={palette.grey300}
        strokeWidth={2.5}
      />
      <Rect x={62} y={34} width={76} height={13} rx={5} fill={palette.blue600} />
      <Path
        d="M100 11v17M95 16h10M91 22q9 13 18 0"
        fill="none"
        stroke={palette.blue600}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Shirt color={palette.grey100} stripeColor={palette.blue600} />
      <Path d="M68 122q32 9 64 0l-26 19 7 14-13-7-13 7 7-14z" fill={palette.yellow400} />
    </>
  );
}

export function PirateOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path
        d="M36 42c4-14 14-16 24-14C68 6 84-2 100-2s32 8 40 30c10-2 20 0 24 14-20 10-42 6-64 6s-44 4-64-6z"
        fill={palette.ink}
        stroke={palette.yellow400}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path
        d="M86 27l28 12M114 27L86 39"
        stroke={palette.white}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M94 25a10 10 0 1 1 12 0v4H94z" fill={palette.white} />
      <G fill={palette.ink}>
        <Circle cx={96} cy={18} r={2.5} />
        <Circle cx={104} cy={18} r={2.5} />
      </G>
      <Shirt color={palette.grey100} stripeColor={palette.coral500} />
      <Path d="M53 121l20 2 76 41-11 10z" fill={palette.brown700} />
      <Rect
        x={93}
        y={138}
        width={16}
        height={16}
        rx={3}
        transform="rotate(30 101 146)"
        fill="none"
        stroke={palette.yellow400}
        strokeWidth={4}
      />
    </>
  );
}

export function WizardOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path
        d="M64 42C78 16 88-14 110-18c12-2 22 6 26 16-8-4-14-4-17 0 2 14 9 30 17 44z"
        fill={palette.violet500}
      />
      <Rect x={46} y={36} width={108} height={12} rx={6} fill={palette.violet600} />
      <StarShape x={102} y={19} scale={0.95} color={palette.yellow300} />
      <Circle cx={137} cy={0} r={5} fill={palette.yellow300} />
      <Shirt color={palette.violet500} />
      <StarShape x={100} y={147} color={palette.yellow300} />
      <StarShape x={68} y={144} scale={0.5} color={palette.yellow200} />
      <StarShape x={82} y={167} scale={0.45} color={palette.yellow200} />
      <StarShape x={128} y={160} scale={0.6} color={palette.yellow200} />
    </>
  );
}

export function AstronautOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Shirt color={palette.grey100} />
      <Path d="M100 4V-9" stroke={palette.grey500} strokeWidth={4} />
      <Circle cx={100} cy={-12} r={6} fill={palette.orange500} />
      <Rect
        x={14}
        y={6}
        width={172}
        height={122}
        rx={52}
        fill={palette.cyan200}
        fillOpacity={0.08}
        stroke={palette.grey300}
        strokeWidth={7}
      />
      <Path
        d="M128 18q22 0 34 14M172 50l2 8"
        fill="none"
        stroke={palette.white}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={52} y={123} width={96} height={12} rx={6} fill={palette.orange500} />
      <Rect x={76} y={144} width={48} height={26} rx={7} fill={palette.navy700} />
      <Circle cx={87} cy={157} r={4.5} fill={palette.yellow300} />
      <Circle cx={100} cy={157} r={4.5} fill={palette.green300} />
      <Circle cx={113} cy={157} r={4.5} fill={palette.cyan200} />
    </>
  );
}

export function GraduateOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path d="M68 22h64v20q-32 12-64 0z" fill={palette.ink} />
      <Path
        d="M100 0l54 17-54 17-54-17z"
        fill={palette.navy600}
        stroke={palette.navy600}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M100 16l44 5v17"
        fill="none"
        stroke={palette.yellow400}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M141 36h6l4 16h-14z" fill={palette.yellow400} />
      <Shirt color={palette.navy600} />
      <Path d="M80 124q20 8 40 0l-20 26z" fill={palette.white} />
      <Path d="M68 123l12 1 20 26 20-26 12-1-32 42z" fill={palette.yellow400} />
    </>
  );
}

export function CrownOutfit({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Path
        d="M68 40l-5-28 20 12 17-20 17 20 20-12-5 28z"
        fill={palette.yellow400}
        stroke={palette.yellow400}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <G fill={palette.yellow300}>
        <Circle cx={62} cy={9} r={5.5} />
        <Circle cx={100} cy={1} r={6} />
        <Circle cx={138} cy={9} r={5.5} />
      </G>
      <Rect x={64} y={37} width={72} height={8} rx={4} fill={palette.orange400} />
      <Ellipse cx={100} cy={26} rx={5} ry={6.5} fill={palette.teal500} />
      <Path
        d="M27 116l71 18q-20 18-26 46-40-14-45-64zM173 116l-71 18q20 18 26 46 40-14 45-64z"
        fill={palette.plum500}
      />
      <Path
        d="M35 116q28 17 65 17t65-17"
        fill="none"
        stroke={palette.white}
        strokeWidth={13}
        strokeLinecap="round"
      />
      <Path
        d="M58 124v3M77 130v3M123 130v3M142 124v3"
        stroke={palette.ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle
        cx={100}
        cy={134}
        r={7}
        fill={palette.teal500}
        stroke={palette.yellow400}
        strokeWidth={4}
      />
    </>
  );
}
