import type { ReactElement } from 'react';

import { FigureCanvas } from '../canvas/FigureCanvas';
import type { FigureProps } from '../types';

const SIZE = { width: 104, height: 104 };

export function Picture({ figure }: FigureProps<'picture'>): ReactElement {
  return (
    <FigureCanvas
      {...SIZE}
      label={figure.label}
      pictures={[{ id: figure.picture, box: { x: 0, y: 0, ...SIZE } }]}
    />
  );
}
