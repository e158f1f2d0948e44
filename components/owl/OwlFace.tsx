import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { OwlPartProps, PosedOwlPartProps } from './types';

function Pupil({ palette, x, y }: OwlPartProps & { x: number; y: number }): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={13} fill={palette.ink} />
      <Circle cx={x + 4.5} cy={y - 5} r={4.5} fill={palette.white} />
      <Circle cx={x - 4} cy={y + 5} r={2} fill={palette.white} />
    </>
  );
}

function OwlEyes({ palette, pose }: PosedOwlPartProps): ReactElement {
  if (pose === 'happy' || pose === 'sleeping') {
    const curvature = pose === 'happy' ? -17 : 12;
    return (
      <Path
        d={`M58 86q14 ${curvature} 28 0M114 86q14 ${curvature} 28 0`}
        fill="none"
        stroke={palette.ink}
        strokeWidth={6}
        strokeLinecap="round"
      />
    );
  }
  const gazeOffset = pose === 'thinking' ? 4 : 0;
  return (
    <>
      <Circle cx={72} cy={84} r={20} fill={palette.white} />
      <Circle cx={128} cy={84} r={20} fill={palette.white} />
      <Pupil palette={palette} x={74 + gazeOffset} y={85 - gazeOffset} />
      <Pupil palette={palette} x={126 + 2 * gazeOffset} y={85 - gazeOffset} />
    </>
  );
}

export function OwlFace({ palette, pose }: PosedOwlPartProps): ReactElement {
  return (
    <>
      <G fill={palette.cream}>
        <Circle cx={71} cy={85} r={34} />
        <Circle cx={129} cy={85} r={34} />
      </G>
      <G fill={palette.coral200}>
        <Ellipse cx={55} cy={106} rx={8} ry={5} />
        <Ellipse cx={145} cy={106} rx={8} ry={5} />
      </G>
      <OwlEyes palette={palette} pose={pose} />
      {pose === 'happy' && (
        <Path
          d="M91 104c0 22 18 22 18 0z"
          fill={palette.brown700}
          stroke={palette.orange500}
          strokeWidth={3}
        />
      )}
      <Path
        d="M100 96c6 0 10 3 10 6 0 5-6 13-10 13s-10-8-10-13c0-3 4-6 10-6z"
        fill={palette.orange400}
      />
      <Ellipse cx={98} cy={100.5} rx={4} ry={2} fill={palette.yellow300} />
    </>
  );
}

/** Covers the open eyes for the duration of a blink. */
export function OwlEyelids({ palette }: OwlPartProps): ReactElement {
  return (
    <>
      <Circle cx={72} cy={84} r={21} fill={palette.cream} />
      <Circle cx={128} cy={84} r={21} fill={palette.cream} />
      <OwlEyes palette={palette} pose="sleeping" />
    </>
  );
}
