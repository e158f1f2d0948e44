import type { ComponentType, ReactElement } from 'react';

import type { FigureOf, FigureType } from '@/domain/figures/figure';

import { ColorWheel } from './arts/ColorWheel';
import { Swatches } from './arts/Swatches';
import { ToneShapes } from './arts/ToneShapes';
import { Staff } from './arts/staff/Staff';
import { Compass } from './geometry/Compass';
import { CubeBuilding } from './geometry/CubeBuilding';
import { Grid } from './geometry/Grid';
import { Shapes } from './geometry/Shapes';
import { SyllableArcs } from './language/SyllableArcs';
import { TextFigure } from './language/TextFigure';
import { WordCards } from './language/WordCards';
import { BarChart } from './measures/BarChart';
import { Clock } from './measures/Clock';
import { Fraction } from './measures/Fraction';
import { MeasuringJug } from './measures/MeasuringJug';
import { Money } from './measures/Money';
import { Ruler } from './measures/Ruler';
import { Spinner } from './measures/Spinner';
import { Table } from './measures/Table';
import { TallyChart } from './measures/TallyChart';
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
import { Diagram } from './pictures/Diagram';
import { Drawing } from './pictures/Drawing';
import { Picture } from './pictures/Picture';
import { Scene } from './pictures/Scene';
import type { FigureProps } from './types';

const FIGURE_COMPONENTS: { [Type in FigureType]: ComponentType<FigureProps<Type>> } = {
  barChart: BarChart,
  baseTenBlocks: BaseTenBlocks,
  clock: Clock,
  colorWheel: ColorWheel,
  columnArithmetic: ColumnArithmetic,
  compass: Compass,
  cubeBuilding: CubeBuilding,
  diagram: Diagram,
  dice: Dice,
  dotArray: DotArray,
  drawing: Drawing,
  fraction: Fraction,
  grid: Grid,
  hundredChart: HundredChart,
  measuringJug: MeasuringJug,
  money: Money,
  numberHouse: NumberHouse,
  numberLine: NumberLine,
  numberWall: NumberWall,
  picture: Picture,
  pictureGroups: PictureGroups,
  placeValueTable: PlaceValueTable,
  ruler: Ruler,
  scene: Scene,
  shapes: Shapes,
  spinner: Spinner,
  staff: Staff,
  swatches: Swatches,
  syllableArcs: SyllableArcs,
  table: Table,
  tallyChart: TallyChart,
  tenFrame: TenFrame,
  text: TextFigure,
  toneShapes: ToneShapes,
  wordCards: WordCards,
};

/** `type` is passed separately so that TypeScript can pair the component with `figure`. */
export function renderFigure<Type extends FigureType>(
  type: Type,
  figure: FigureOf<Type>,
): ReactElement {
  const Component: ComponentType<FigureProps<Type>> = FIGURE_COMPONENTS[type];
  return <Component figure={figure} />;
}
