import type { ViewStyle } from 'react-native';

import type { Box, Size } from './geometry';

/** Positions a view over `box`. Percentages keep it aligned with the drawing at any scale. */
export function createBoxStyle(box: Box, canvasSize: Size): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * box.x) / canvasSize.width}%`,
    top: `${(100 * box.y) / canvasSize.height}%`,
    width: `${(100 * box.width) / canvasSize.width}%`,
    height: `${(100 * box.height) / canvasSize.height}%`,
  };
}
