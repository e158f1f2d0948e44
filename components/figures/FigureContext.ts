import { createContext, useContext } from 'react';

/** Regions are addressed by their index in `listFigureRegions`. */
export interface RegionSelection {
  regionIds: readonly string[];
  isDisabled: boolean;
  isRegionSelected: (regionIndex: number) => boolean;
  toggleRegion: (regionIndex: number) => void;
}

export interface FigureOptions {
  isCompact: boolean;
  /** Null unless the figure is tappable. */
  selection: RegionSelection | null;
}

export const FigureContext = createContext<FigureOptions>({ isCompact: false, selection: null });

export function useFigureOptions(): FigureOptions {
  return useContext(FigureContext);
}
