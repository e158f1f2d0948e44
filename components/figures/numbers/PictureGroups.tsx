import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';

import type { FigureOf } from '@/domain/figures/figure';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { insetBox, type Box, type Point } from '../canvas/geometry';
import { layOutRowsToFit } from '../canvas/layout';
import { Panel } from '../canvas/Panel';
import { StrikeThrough } from '../canvas/StrikeThrough';
import { describeCount, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const PITCH = 46;
const PADDING = 7;
const TEN_GAP = 10;
const GROUP_GAP = 12;
const MIN_LEGIBLE_SCALE = 0.55;

type Group = FigureOf<'pictureGroups'>['groups'][number];

/** Rows hold five pictures. Three or more small groups have shorter rows, to stand side by side. */
function getColumnCount(groups: readonly Group[]): number {
  const maxCount = Math.max(...groups.map(({ count }) => count));
  if (groups.length < 3 || maxCount > 9) return 5;
  return maxCount > 6 ? 3 : 2;
}

function getPictureBox(origin: Point, index: number, columnCount: number): Box {
  return {
    x: origin.x + PADDING + (index % columnCount) * PITCH,
    y:
      origin.y +
      PADDING +
      Math.floor(index / columnCount) * PITCH +
      Math.floor(index / 10) * TEN_GAP,
    width: PITCH,
    height: PITCH,
  };
}

function describeGroup({ count, crossedOutCount }: Group, index: number): string {
  const crossedOut = crossedOutCount
    ? `. Davon durchgestrichen: ${describeCount(crossedOutCount)}`
    : '';
  return `Gruppe ${index + 1}: ${describeCount(count)}${crossedOut}`;
}

export function PictureGroups({ figure }: FigureProps<'pictureGroups'>): ReactElement {
  const columnCount = getColumnCount(figure.groups);
  const panels = figure.groups.map((group) => ({
    ...group,
    width: clamp(group.count, 1, columnCount) * PITCH + 2 * PADDING,
    height:
      getPictureBox({ x: 0, y: 0 }, Math.max(0, group.count - 1), columnCount).y + PITCH + PADDING,
  }));
  const { cells, ...size } = layOutRowsToFit(panels, GROUP_GAP);
  const pictures = cells.flatMap(({ item: { picture, count, crossedOutCount = 0 }, box }) =>
    range(count).map((index) => ({
      id: picture,
      box: insetBox(getPictureBox(box, index, columnCount), 2),
      isCrossedOut: index >= count - crossedOutCount,
    })),
  );

  return (
    <FigureCanvas
      {...size}
      label={joinSentences(figure.label, ...figure.groups.map(describeGroup))}
      pictures={pictures}
      minLegibleScale={MIN_LEGIBLE_SCALE}
      overlay={pictures.map(
        ({ box, isCrossedOut }, index) =>
          isCrossedOut && <StrikeThrough key={index} box={insetBox(box, 3)} />,
      )}
    >
      {cells.map(({ box }, index) => (
        <Panel key={index} {...box} />
      ))}
    </FigureCanvas>
  );
}
