import type { ComponentType, ReactElement } from 'react';

import type { FigureOf, FigureType } from '@/domain/figures/figure';

import { BaseTenBlocks } from './numbers/BaseTenBlocks';
import { ColumnArithmetic } from './numbers/ColumnArithmetic';
import { Dice } from './numbers/Dice';
import { DotArray } from './numbers/DotArray';
import { HundredChart } from './numbers/HundredChart';
import { NumberHouse } from './numbers/NumberHouse';
import { NumberLine } from './numbers/NumberLine';
import { NumberWall } from './numbers/NumberWall';
import { PictureGroups } from './numbers/PictureGroups';
import { PlaceValueTable } from './numbers/PlaceValueTable';
import { TenFrame } from './numbers/TenFrame';
import { Picture } from './pictures/Picture';
import type { FigureProps } from './types';

const FIGURE_COMPONENTS: { [Type in FigureType]?: ComponentType<FigureProps<Type>> } = {
  baseTenBlocks: BaseTenBlocks,
  columnArithmetic: ColumnArithmetic,
  dice: Dice,
  dotArray: DotArray,
  hundredChart: HundredChart,
  numberHouse: NumberHouse,
  numberLine: NumberLine,
  numberWall: NumberWall,
  picture: Picture,
  pictureGroups: PictureGroups,
  placeValueTable: PlaceValueTable,
  tenFrame: TenFrame,
};

/** `type` is passed separately so that TypeScript can pair the component with `figure`. */
export function renderFigure<Type extends FigureType>(
  type: Type,
  figure: FigureOf<Type>,
): ReactElement | undefined {
  const Component: ComponentType<FigureProps<Type>> | undefined = FIGURE_COMPONENTS[type];
  return Component && <Component figure={figure} />;
}
