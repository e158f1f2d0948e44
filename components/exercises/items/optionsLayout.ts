import type { Item } from '@/domain/content/exercise';

import { ROW_PADDING } from './cardLayout';
import {
  createGridLayout,
  createLowGridLayout,
  type GridLayout,
  type GridOptions,
  listBalancedColumnCounts,
} from './gridLayout';

interface OptionsLayoutOptions extends Omit<GridOptions, 'maxPictureSize'> {
  windowLength: number;
  isDense: boolean;
  hasCheckboxes: boolean;
}

export const INDICATOR_SIZE = 26;

const PICTURE_SHARES_OF_WINDOW = {
  withText: { regular: 0.11, dense: 0.085 },
  alone: { regular: 0.14, dense: 0.11 },
};

/** Pictures without text grow into the free room. A dense layout uses as few rows as it can. */
export function createOptionsLayout(
  options: Item[],
  { windowLength, isDense, hasCheckboxes, controlWidth = 0, ...gridOptions }: OptionsLayoutOptions,
): GridLayout {
  const hasOnlyPictures = options.every(({ picture, text }) => picture && text === undefined);
  const shares = PICTURE_SHARES_OF_WINDOW[hasOnlyPictures ? 'alone' : 'withText'];
  const maxPictureSize = Math.round(windowLength * (isDense ? shares.dense : shares.regular));
  const widthWithIndicator = controlWidth + INDICATOR_SIZE + ROW_PADDING;
  const layoutOptions = { ...gridOptions, maxPictureSize, controlWidth: widthWithIndicator };
  if (isDense) {
    return createLowGridLayout(
      options,
      layoutOptions,
      hasCheckboxes ? widthWithIndicator : controlWidth,
    );
  }
  const columnCounts =
    hasOnlyPictures && options.length <= 4 ? [2] : listBalancedColumnCounts(options);
  return createGridLayout(options, columnCounts, layoutOptions);
}
