import { memo, type ReactElement } from 'react';

import type { Figure } from '@/domain/figures/figure';

import { FigurePaper } from './FigurePaper';
import type { FigureSize } from './types';

interface FigureViewProps {
  figure: Figure;
  /** `compact` fits an option card that is about 130 wide. */
  size?: FigureSize;
}

/** Centres `figure` in the width of its parent. Memoised, as a figure has up to 200 shapes. */
export const FigureView = memo(function FigureView({
  figure,
  size = 'regular',
}: FigureViewProps): ReactElement {
  return <FigurePaper figure={figure} isCompact={size === 'compact'} selection={null} />;
});
