import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { DensityContext } from '@/components/exercises/DensityContext';
import { HeightReductionContext } from '@/components/figures/HeightReductionContext';

interface PaneFitProviderProps {
  /** The first call makes the layout dense. Each later one shrinks figures by `overflowHeight`. */
  children: (shrinkContent: (overflowHeight: number) => void) => ReactNode;
}

/** Shrinks content until it fits its pane. A new window height or font scale starts over. */
export function PaneFitProvider({ children }: PaneFitProviderProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const fullSize = { windowHeight: height, fontScale, isDense: false, heightReduction: 0 };
  const [fit, setFit] = useState(fullSize);
  if (fit.windowHeight !== height || fit.fontScale !== fontScale) setFit(fullSize);

  function shrinkContent(overflowHeight: number): void {
    setFit(
      fit.isDense
        ? { ...fit, heightReduction: fit.heightReduction + overflowHeight }
        : { ...fit, isDense: true },
    );
  }

  return (
    <DensityContext value={fit.isDense}>
      <HeightReductionContext value={fit.heightReduction}>
        {children(shrinkContent)}
      </HeightReductionContext>
    </DensityContext>
  );
}
