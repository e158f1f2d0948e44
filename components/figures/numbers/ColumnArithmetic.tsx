import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { FigureText } from '../canvas/FigureText';
import { createCenteredBox } from '../canvas/geometry';
import { GridLines } from '../canvas/GridLines';
import { ASKED_VALUE, describeCell, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const SQUARE_SIZE = 32;
const MARGIN = 12;
const SYMBOL_LABELS: Record<string, string> = {
  ' ': 'leer',
  '+': 'plus',
  '−': 'minus',
  '-': 'minus',
  '·': 'mal',
  ':': 'geteilt durch',
  '=': 'gleich',
  ',': 'Komma',
};

type Row = FigureOf<'columnArithmetic'>['rows'][number];

function describeRow({ text, isCarry, hasRuleBelow }: Row): string {
  const characters = [...text.trimStart()].map(
    (character) => SYMBOL_LABELS[character] ?? describeCell(character),
  );
  return `${isCarry ? 'Kleine Ziffern' : 'Zeile'}: ${characters.join(', ') || 'leer'}${hasRuleBelow ? '. Strich' : ''}`;
}

export function ColumnArithmetic({
  figure: { rows },
}: FigureProps<'columnArithmetic'>): ReactElement {
  const columnCount = Math.max(...rows.map(({ text }) => text.length));
  const size = {
    width: columnCount * SQUARE_SIZE + 2 * MARGIN,
    height: rows.length * SQUARE_SIZE + 2 * MARGIN,
  };
  // One more square on each side is cut off by the canvas, like a piece of an exercise book.
  const paperBox = createCenteredBox(
    { x: size.width / 2, y: size.height / 2 },
    (columnCount + 2) * SQUARE_SIZE,
    (rows.length + 2) * SQUARE_SIZE,
  );

  return (
    <FigureCanvas
      {...size}
      label={joinSentences('Schriftliche Rechnung, rechtsbündig', ...rows.map(describeRow))}
      isTall={rows.length > 8}
    >
      <Rect {...size} rx={8} fill={FIGURE_COLORS.white} />
      <GridLines box={paperBox} columnCount={columnCount + 2} rowCount={rows.length + 2} />
      {rows.map(({ text, isCarry, hasRuleBelow }, rowIndex) => {
        const bottom = MARGIN + (rowIndex + 1) * SQUARE_SIZE;
        return (
          <G key={rowIndex}>
            {[...text.padStart(columnCount)].map((character, columnIndex) => {
              const center = {
                x: MARGIN + (columnIndex + 0.5) * SQUARE_SIZE,
                y: bottom - SQUARE_SIZE / 2,
              };
              const textProps = { value: character.trim(), fontSize: isCarry ? 17 : 25 };
              return character === ASKED_VALUE ? (
                <FigureCell
                  key={columnIndex}
                  {...textProps}
                  box={createCenteredBox(center, isCarry ? 22 : 27)}
                />
              ) : (
                <FigureText
                  key={columnIndex}
                  {...textProps}
                  {...center}
                  color={isCarry ? FIGURE_COLORS.blueDark : FIGURE_COLORS.ink}
                />
              );
            })}
            {hasRuleBelow && (
              <Line
                x1={MARGIN}
                x2={size.width - MARGIN}
                y1={bottom}
                y2={bottom}
                stroke={FIGURE_COLORS.ink}
                strokeWidth={2}
                strokeLinecap="round"
              />
            )}
          </G>
        );
      })}
    </FigureCanvas>
  );
}
