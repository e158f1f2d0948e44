import type { FigureOf, FigureType } from '@/domain/figures/figure';

export type FigureSize = 'regular' | 'compact';

export interface FigureProps<Type extends FigureType> {
  figure: FigureOf<Type>;
}
