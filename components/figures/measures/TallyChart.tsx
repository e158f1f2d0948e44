import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureTextBlock } from '../canvas/FigureTextBlock';
import { createCenteredBox, getCenter, insetBox, type Point } from '../canvas/geometry';
import { layOutGrid, STANDARD_WIDTH } from '../canvas/layout';
import { Panel } from '../canvas/Panel';
import { estimateTextWidth } from '../canvas/textMetrics';
import { describeCount, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';

const FONT_SIZE = 17;
const PADDING = 16;
const BUNDLE_WIDTH = 42;
const BUNDLE_HEIGHT = 32;
const STROKE_HEIGHT = 24;

/** Every fifth stroke crosses the four before it. */
function createTallyPath(count: number, origin: Point, bundlesPerLine: number): string {
  return range(count)
    .map((index) => {
      const bundleIndex = Math.floor(index / 5);
      const x = origin.x + (bundleIndex % bundlesPerLine) * BUNDLE_WIDTH;
      const y = origin.y + Math.floor(bundleIndex / bundlesPerLine) * BUNDLE_HEIGHT;
      return index % 5 === 4
        ? `M${x - 4} ${y + 20}l29 -16`
        : `M${x + (index % 5) * 7} ${y}v${STROKE_HEIGHT}`;
    })
    .join('');
}

export function TallyChart({ figure }: FigureProps<'tallyChart'>): ReactElement {
  const { isCompact, selection } = useFigureOptions();
  const captionWidths = figure.rows.map(({ label, picture }) =>
    picture ? 0 : estimateTextWidth(label, FONT_SIZE),
  );
  const captionWidth = clamp(Math.max(...captionWidths) + PADDING, 58, 136);
  const bundleCount = Math.max(1, ...figure.rows.map(({ value }) => Math.ceil(value / 5)));
  const bundlesPerLine = clamp(
    bundleCount,
    isCompact ? 2 : 3,
    Math.floor((STANDARD_WIDTH - captionWidth - PADDING) / BUNDLE_WIDTH),
  );
  const tallyHeight = STROKE_HEIGHT + (Math.ceil(bundleCount / bundlesPerLine) - 1) * BUNDLE_HEIGHT;
  const { cells, ...size } = layOutGrid(figure.rows, 1, {
    width: captionWidth + PADDING + bundlesPerLine * BUNDLE_WIDTH,
    height: Math.max(selection ? 58 : 0, tallyHeight + 22),
  });
  const rows = cells.map(({ item, box }) => ({
    ...item,
    box,
    isFramed: true,
    captionBox: insetBox({ ...box, width: captionWidth }, 4),
  }));
  const pictures = rows.flatMap(({ picture, captionBox }) =>
    picture ? { id: picture, box: createCenteredBox(getCenter(captionBox), 36) } : [],
  );
  const label = joinSentences(
    'Strichliste',
    ...rows.map((row) => `${row.label}: ${describeCount(row.value)}`),
  );

  return (
    <FigureCanvas
      {...size}
      label={label}
      regions={rows}
      pictures={pictures}
      isTall={bundleCount > bundlesPerLine}
    >
      <Panel {...size} />
      <Path
        d={`M${captionWidth} 1V${size.height - 1}`}
        stroke={FIGURE_COLORS.gridLine}
        strokeWidth={1.5}
      />
      {rows.map(({ box, ...row }, index) => (
        <G key={index}>
          {index > 0 && (
            <Path
              d={`M1 ${box.y}H${size.width - 1}`}
              stroke={FIGURE_COLORS.gridLine}
              strokeWidth={1.5}
            />
          )}
          {!row.picture && (
            <FigureTextBlock text={row.label} box={row.captionBox} maxFontSize={FONT_SIZE} />
          )}
          {row.value > 0 && (
            <Path
              d={createTallyPath(
                row.value,
                { x: captionWidth + PADDING, y: getCenter(box).y - tallyHeight / 2 },
                bundlesPerLine,
              )}
              stroke={FIGURE_COLORS.ink}
              strokeWidth={2.4}
              strokeLinecap="round"
            />
          )}
        </G>
      ))}
    </FigureCanvas>
  );
}
