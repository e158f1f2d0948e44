import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { stripMarkup } from '@/domain/content/markup';
import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas, type PlacedPicture } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { FigureTextBlock } from '../canvas/FigureTextBlock';
import { createCenteredBox, getCenter, insetBox, type Box } from '../canvas/geometry';
import { STANDARD_WIDTH } from '../canvas/layout';
import { ASKED_VALUE, describeRows, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { BACKDROPS, type BackdropFrame, type BackdropName } from './backdrops';
import { findGroundRowIndex } from './findGroundRowIndex';

type SceneCell = NonNullable<FigureOf<'scene'>['rows'][number][number]>;

const MAX_PICTURE_SIZE = 76;
/** For up to two rows without a backdrop, where the pictures are compared with each other. */
const MAX_LARGE_PICTURE_SIZE = 120;
const CAPTION_HEIGHT = 28;
const MIN_TEXT_CELL_HEIGHT = 44;

interface PlacedCell {
  label: string;
  box: Box;
  picture?: PlacedPicture;
  text: string;
  textBox: Box;
}

function placeCell(
  { label, picture, text = '' }: SceneCell,
  box: Box,
  pictureSize: number,
): PlacedCell {
  const cell = { label: stripMarkup(label), text: stripMarkup(text), box };
  const center = getCenter(box);
  if (!picture)
    return {
      ...cell,
      textBox: createCenteredBox(center, box.width * 0.88, Math.min(52, box.height - 10)),
    };
  return {
    ...cell,
    picture: {
      id: picture,
      box: createCenteredBox({ x: center.x, y: box.y + pictureSize / 2 }, pictureSize * 0.84),
    },
    textBox: {
      x: box.x + 3,
      y: box.y + pictureSize - 4,
      width: box.width - 6,
      height: CAPTION_HEIGHT,
    },
  };
}

function Backdrop({ name, frame }: { name: BackdropName; frame: BackdropFrame }): ReactElement {
  const clipId = useId();
  const { background, listLayers } = BACKDROPS[name];
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={frame.width} height={frame.height} rx={14} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={frame.width} height={frame.height} fill={background} />
        {listLayers(frame).map(([fill, path], index) => (
          <Path key={index} d={path} fill={fill} />
        ))}
      </G>
    </>
  );
}

function CellText({ text, textBox, picture }: PlacedCell): ReactElement | null {
  if (text === '') return null;
  if (text === ASKED_VALUE) return <FigureCell box={textBox} value={text} />;
  return (
    <>
      <Rect
        {...textBox}
        rx={9}
        fill={FIGURE_COLORS.white}
        stroke={picture ? 'none' : FIGURE_COLORS.gridLine}
        strokeWidth={1.5}
        opacity={picture ? 0.9 : 1}
      />
      <FigureTextBlock
        text={text}
        box={insetBox(textBox, picture ? 0 : 2)}
        maxFontSize={picture ? 16 : 26}
      />
    </>
  );
}

export function Scene({ figure: { backdrop, rows } }: FigureProps<'scene'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const padding = backdrop === 'plain' ? { x: 0, y: 0 } : { x: 8, y: 18 };
  const columnCount = Math.max(...rows.map((row) => row.length));
  const width = isCompact
    ? Math.min(STANDARD_WIDTH, columnCount * MAX_PICTURE_SIZE + 2 * padding.x)
    : STANDARD_WIDTH;
  const cellWidth = Math.min(STANDARD_WIDTH / 2, (width - 2 * padding.x) / columnCount);
  const hasLargePictures = !isCompact && backdrop === 'plain' && rows.length <= 2;
  const pictureSize = Math.min(
    hasLargePictures ? MAX_LARGE_PICTURE_SIZE : MAX_PICTURE_SIZE,
    cellWidth,
  );
  const hasCaptions = rows.flat().some((cell) => cell?.picture && cell.text);
  const cellHeight = Math.max(
    MIN_TEXT_CELL_HEIGHT,
    pictureSize + (hasCaptions ? CAPTION_HEIGHT : 0),
  );
  const height = rows.length * cellHeight + 2 * padding.y;
  const cells = rows.flatMap((row, rowIndex) =>
    row.flatMap((cell, columnIndex) => {
      const x = (width - row.length * cellWidth) / 2 + columnIndex * cellWidth;
      return cell
        ? placeCell(
            cell,
            { x, y: padding.y + rowIndex * cellHeight, width: cellWidth, height: cellHeight },
            pictureSize,
          )
        : [];
    }),
  );
  const frame = {
    width,
    height,
    horizonY: padding.y + findGroundRowIndex(rows) * cellHeight + pictureSize * 0.62,
    rowBottoms: rows.map((_, rowIndex) => padding.y + rowIndex * cellHeight + pictureSize),
  };
  const rowLabels = rows.map((row) => row.map((cell) => stripMarkup(cell?.label ?? '')));

  return (
    <FigureCanvas
      width={width}
      height={height}
      label={joinSentences(
        `${BACKDROPS[backdrop].label}, von links oben nach rechts unten`,
        ...describeRows('Reihe', rowLabels),
      )}
      regions={cells}
      pictures={cells.flatMap(({ picture }) => picture ?? [])}
      isTall={hasCaptions}
    >
      <Backdrop name={backdrop} frame={frame} />
      {cells.map((cell, index) => (
        <CellText key={index} {...cell} />
      ))}
    </FigureCanvas>
  );
}
