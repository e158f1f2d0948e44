import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { StarShape } from '@/components/pictures/shapes';
import { useTheme } from '@/hooks/useTheme';

export function StarIcon({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <StarShape x={12} y={12} color={colors.star} />
    </Svg>
  );
}
