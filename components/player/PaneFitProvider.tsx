import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { DensityContext } from '@/components/exercises/DensityContext';
import { HeightReductionContext } from '@/components/figures/HeightReductionContext';

interface PaneFitProviderProps {
  /** The first call makes the layout dense. Each later one shrinks figures by `overflowHeight`. */
  children: (shrinkContent: (overflowHeight: number) => void) => ReactNode;
}

/** Shrinks content until it fits its pane. A new window size or font scale starts over. */
export function PaneFitProvider({ children }: PaneFitProviderProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const windowKey = `${width}-${height}-${fontScale}`;
  const fullSize = { windowKey, isDense: false, heightReduction: 0 };
  const [fit, setFit] = useState(fullSize);
  if (fit.windowKey !== windowKey) setFit(fullSize);

  function shrinkContent(overflowHeight: number): void {
    const nextFit = fit.isDense
      ? { ...fit, heightReduction: fit.heightReduction + overflowHeight }
      : { ...fit, isDense: true };
    // `overflowHeight` was measured for `fit`, so it does not apply to a newer state.
    setFit((currentFit) => (currentFit === fit ? nextFit : currentFit));
  }

  return (
    <DensityContext value={fit.isDense}>
      <HeightReductionContext value={fit.heightReduction}>
        {children(shrinkContent)}
      </HeightReductionContext>
    </DensityContext>
  );
}
