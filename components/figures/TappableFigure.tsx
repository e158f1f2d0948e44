import type { ReactElement } from 'react';

import type { Figure } from '@/domain/figures/figure';
import { listFigureRegions } from '@/domain/figures/regions';

import { FigurePaper } from './FigurePaper';

interface TappableFigureProps {
  figure: Figure;
  selectedRegionIds: readonly string[];
  onToggleRegion: (regionId: string) => void;
  isDisabled?: boolean;
}

/** A figure with one checkbox for each region of `listFigureRegions`. */
export function TappableFigure({
  figure,
  selectedRegionIds,
  onToggleRegion,
  isDisabled = false,
}: TappableFigureProps): ReactElement {
  const regionIds = listFigureRegions(figure).map(({ id }) => id);

  function isRegionSelected(regionIndex: number): boolean {
    return selectedRegionIds.some((id) => id === regionIds[regionIndex]);
  }

  function toggleRegion(regionIndex: number): void {
    const regionId = regionIds[regionIndex];
    if (regionId !== undefined) onToggleRegion(regionId);
  }

  return (
    <FigurePaper
      figure={figure}
      isCompact={false}
      selection={{ regionIds, isDisabled, isRegionSelected, toggleRegion }}
    />
  );
}
