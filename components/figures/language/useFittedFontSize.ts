import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getMinLineHeight } from '@/theme';

import { STANDARD_WIDTH } from '../canvas/layout';
import { fitFontSize } from '../canvas/textMetrics';

interface FittedFont {
  textStyle: { fontSize: number; lineHeight: number };
  /** For the view whose width limits the text. */
  onLayout: (event: LayoutChangeEvent) => void;
}

const MIN_FONT_SIZE = 15;
/** After scaling. Text that is large already gains nothing from doubling. */
const MAX_SCALED_FONT_SIZE = 44;

/** Reduces `maxFontSize` until each of `words` fits one line at the system's font scale. */
export function useFittedFontSize(words: readonly string[], maxFontSize: number): FittedFont {
  const { fontScale } = useWindowDimensions();
  const { scale } = useTheme();
  const [width, setWidth] = useState(STANDARD_WIDTH);
  const upperLimit = Math.min(maxFontSize, MAX_SCALED_FONT_SIZE / fontScale);
  const unscaledSize = Math.max(
    MIN_FONT_SIZE,
    Math.floor(fitFontSize(words, width / fontScale, upperLimit)),
  );
  const fontSize = unscaledSize * scale;
  return {
    textStyle: { fontSize, lineHeight: Math.max(fontSize + 8 * scale, getMinLineHeight(fontSize)) },
    onLayout: (event) => setWidth(event.nativeEvent.layout.width / scale),
  };
}
