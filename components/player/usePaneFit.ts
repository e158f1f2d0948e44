import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

interface PaneFit {
  isDense: boolean;
  figureHeightReduction: number;
  /** The first call makes the layout dense. Each later one shrinks figures by `overflowHeight`. */
  shrinkContent: (overflowHeight: number) => void;
}

/** Shrinks content until it fits its pane. A change of the window height restores the full size. */
export function usePaneFit(): PaneFit {
  const { height } = useWindowDimensions();
  const fullSize = { windowHeight: height, isDense: false, figureHeightReduction: 0 };
  const [fit, setFit] = useState(fullSize);
  if (fit.windowHeight !== height) setFit(fullSize);
  const { isDense, figureHeightReduction } = fit;

  function shrinkContent(overflowHeight: number): void {
    setFit(
      isDense
        ? { ...fit, figureHeightReduction: figureHeightReduction + overflowHeight }
        : { ...fit, isDense: true },
    );
  }

  return { isDense, figureHeightReduction, shrinkContent };
}
