import type { ReactElement } from 'react';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { layOutRows, layOutRowsToFit, STANDARD_HEIGHT, STANDARD_WIDTH } from '../canvas/layout';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { Banknote } from './Banknote';
import { Coin } from './Coin';
import { DENOMINATIONS } from './denominations';

const COMPACT_ROW_WIDTH = 215;
const COMPACT_MAGNIFICATION = 1.5;

export function Money({ figure: { cents } }: FigureProps<'money'>): ReactElement {
  const { isCompact, selection } = useFigureOptions();
  const padding = selection ? 13 : 7;
  const minSize = selection ? STANDARD_WIDTH / 4 : 0;
  const items = cents.map((value) => {
    const design = DENOMINATIONS[value];
    return {
      design,
      width: Math.max(minSize, design.width + padding),
      height: Math.max(minSize, design.height + padding),
    };
  });
  const narrowLayout = layOutRows(items, isCompact ? COMPACT_ROW_WIDTH : STANDARD_WIDTH, 0);
  const isTooTall = !selection && narrowLayout.height > STANDARD_HEIGHT;
  const { cells, ...size } = isTooTall ? layOutRowsToFit(items, 0) : narrowLayout;
  const regions = cells.map(({ item: { design }, box }) => ({
    box,
    label: `${design.amount}-${design.unit}-${design.kind === 'coin' ? 'Münze' : 'Schein'}`,
  }));

  return (
    <FigureCanvas
      {...size}
      label={`Geld: ${regions.map(({ label }) => label).join(', ')}.`}
      regions={regions}
      magnification={isCompact ? COMPACT_MAGNIFICATION : 1}
    >
      {cells.map(({ item: { design }, box }, index) =>
        design.kind === 'coin' ? (
          <Coin key={index} design={design} box={box} />
        ) : (
          <Banknote key={index} design={design} box={box} />
        ),
      )}
    </FigureCanvas>
  );
}
