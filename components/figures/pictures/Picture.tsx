import type { ReactElement } from 'react';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';

const SIZE = { width: 104, height: 104 };
const FULL_SIZE_MAGNIFICATION = 1.4;

export function Picture({ figure }: FigureProps<'picture'>): ReactElement {
  const { isCompact } = useFigureOptions();
  return (
    <FigureCanvas
      {...SIZE}
      magnification={isCompact ? 1 : FULL_SIZE_MAGNIFICATION}
      label={figure.label}
      pictures={[{ id: figure.picture, box: { x: 0, y: 0, ...SIZE } }]}
    />
  );
}
