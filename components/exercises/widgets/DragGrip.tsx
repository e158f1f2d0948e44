import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

export const GRIP_WIDTH = 16;
const GRIP_HEIGHT = 10;

/** Dots, because the usual two lines read as an equals sign beside a number. */
export function DragGrip(): ReactElement {
  const { colors, scale } = useTheme();
  return (
    <Svg
      width={GRIP_WIDTH * scale}
      height={GRIP_HEIGHT * scale}
      viewBox={`0 0 ${GRIP_WIDTH} ${GRIP_HEIGHT}`}
      fill={colors.borderStrong}
      opacity={0.7}
    >
      {[2, 8, 14].flatMap((x) =>
        [2, 8].map((y) => <Circle key={`${x}-${y}`} cx={x} cy={y} r={1.5} />),
      )}
    </Svg>
  );
}
