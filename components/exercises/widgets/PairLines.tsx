import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { IndexPair } from '@/domain/answers/response';
import { useTheme } from '@/hooks/useTheme';

interface PairLinesProps {
  pairs: IndexPair[];
  /** The vertical centre of each measured row, by row index. */
  rowCenters: Record<number, number>;
  startX: number;
  endX: number;
  getPairColor: (pair: IndexPair) => string;
}

const DOT_RADII = { free: 5, connected: 7 };

/** An overlay with a connection point at each card and a line for each pair. */
export function PairLines({
  pairs,
  rowCenters,
  startX,
  endX,
  getPairColor,
}: PairLinesProps): ReactElement {
  const { colors, scale } = useTheme();
  const middleX = (startX + endX) / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {Object.values(rowCenters).map((y, rowIndex) => (
          <G key={rowIndex} fill={colors.card} stroke={colors.borderStrong} strokeWidth={2}>
            <Circle cx={startX} cy={y} r={DOT_RADII.free * scale} />
            <Circle cx={endX} cy={y} r={DOT_RADII.free * scale} />
          </G>
        ))}
        {pairs.map((pair) => {
          const [startY = 0, endY = 0] = pair.map((rowIndex) => rowCenters[rowIndex]);
          const color = getPairColor(pair);
          return (
            <G key={pair.join()} testID="pair-line" fill={color}>
              <Path
                d={`M${startX} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${endX} ${endY}`}
                fill="none"
                stroke={color}
                strokeWidth={4 * scale}
              />
              <Circle cx={startX} cy={startY} r={DOT_RADII.connected * scale} />
              <Circle cx={endX} cy={endY} r={DOT_RADII.connected * scale} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
