import type { Item } from '@/domain/content/exercise';

import {
  createGridLayout,
  createLowCardLayout,
  type GridLayout,
  type LayoutOptions,
  listBalancedColumnCounts,
  listDenseColumnCounts,
  ROW_PADDING,
} from './cardLayout';

interface OptionsLayoutOptions extends Omit<LayoutOptions, 'maxPictureSize'> {
  windowHeight: number;
  gap: number;
  isDense: boolean;
  hasCheckboxes: boolean;
}

export const INDICATOR_SIZE = 26;

const PICTURE_SHARES_OF_HEIGHT = {
  withText: { regular: 0.11, dense: 0.085 },
  alone: { regular: 0.17, dense: 0.11 },
};

/** Pictures without text grow into the free room. A dense layout uses as few rows as it can. */
export function createOptionsLayout(
  options: Item[],
  { windowHeight, isDense, hasCheckboxes, controlWidth = 0, ...gridOptions }: OptionsLayoutOptions,
): GridLayout {
  const hasOnlyPictures = options.every(({ picture, text }) => picture && text === undefined);
  const shares = PICTURE_SHARES_OF_HEIGHT[hasOnlyPictures ? 'alone' : 'withText'];
  const maxPictureSize = Math.round(windowHeight * (isDense ? shares.dense : shares.regular));
  const regularColumnCounts =
    hasOnlyPictures && options.length <= 4 ? [2] : listBalancedColumnCounts(options);
  const widthWithIndicator = controlWidth + INDICATOR_SIZE + ROW_PADDING;
  const layout = createGridLayout(
    options,
    isDense ? listDenseColumnCounts(options) : regularColumnCounts,
    {
      ...gridOptions,
      maxPictureSize,
      controlWidth: widthWithIndicator,
    },
  );
  if (!isDense || layout.columnCount === 1) return layout;

  const cardLayout = createLowCardLayout(options, {
    ...gridOptions,
    maxPictureSize,
    width: layout.cardWidth,
    controlWidth: hasCheckboxes ? widthWithIndicator : controlWidth,
  });
  return { ...layout, ...cardLayout };
}
