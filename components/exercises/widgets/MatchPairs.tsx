import { clamp } from 'es-toolkit/math/clamp';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { IndexPair } from '@/domain/answers/response';
import type { Item } from '@/domain/content/exercise';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { ROW_PADDING, TILE_PADDING } from '../items/cardLayout';
import { ItemCard } from '../items/ItemCard';
import { getLetterOffset, useItemLabel } from '../items/useItemLabel';
import { useLayoutOptions } from '../items/useLayoutOptions';
import type { WidgetProps } from '../types';
import { PairLines } from './PairLines';
import { CONNECTOR_CLEARANCE, createPairsLayout } from './pairsLayout';

/** A column is also an index into an `IndexPair`. */
const LEFT = 0;
const RIGHT = 1;
type Column = typeof LEFT | typeof RIGHT;

/** Subjects whose colours are easy to tell apart and are neither red nor a "correct" green. */
const LINE_TONES = ['mathematics', 'religionEthics', 'music', 'english'] as const;

const PICTURES_SHARE_OF_WINDOW = 0.27;

/** Tapping one card of each column connects them and replaces their earlier connections. */
export function MatchPairs({
  exercise: { leftItems, rightItems },
  response,
  onChange,
  width,
}: WidgetProps<'matchPairs'>): ReactElement {
  const { t } = useTranslation('player');
  const { scale, subjectColors } = useTheme();
  const styles = useStyles(createStyles);
  const getItemLabel = useItemLabel();
  const [selection, setSelection] = useState<{ column: Column; rowIndex: number } | null>(null);
  const [rowCenters, setRowCenters] = useState<Record<number, number>>({});
  const columns = [leftItems, rightItems] as const;
  const isDense = useIsDense();
  const lineWidth = useIsNarrow() ? 32 : 52;
  const layoutOptions = useLayoutOptions(columns.flat());
  const pictureHeight = layoutOptions.windowLength * PICTURES_SHARE_OF_WINDOW;
  const layouts = createPairsLayout(leftItems, rightItems, {
    ...layoutOptions,
    width: width - lineWidth,
    maxPictureSize: isDense ? 44 : clamp(Math.round(pictureHeight / leftItems.length), 48, 84),
  });

  function getPairColor([leftIndex]: IndexPair): string {
    return subjectColors[LINE_TONES[leftIndex] ?? LINE_TONES[0]].color;
  }

  function getItemIndex(column: Column, rowIndex: number): number {
    return column * getLetterOffset(leftItems) + rowIndex;
  }

  function getCardLabel(column: Column, rowIndex: number): string {
    return getItemLabel(columns[column][rowIndex] as Item, getItemIndex(column, rowIndex));
  }

  function selectOrConnect(column: Column, rowIndex: number): void {
    if (selection === null || selection.column === column)
      return setSelection({ column, rowIndex });
    const pair: IndexPair =
      column === RIGHT ? [selection.rowIndex, rowIndex] : [rowIndex, selection.rowIndex];
    onChange([
      ...response.filter(([left, right]) => left !== pair[LEFT] && right !== pair[RIGHT]),
      pair,
    ]);
    setSelection(null);
  }

  function renderCard(column: Column, rowIndex: number): ReactElement {
    const itemIndex = getItemIndex(column, rowIndex);
    const item = columns[column][rowIndex] as Item;
    const pair = response.find((indexes) => indexes[column] === rowIndex);
    const otherColumn = column === LEFT ? RIGHT : LEFT;
    const label = getCardLabel(column, rowIndex);
    const isSelected = selection?.column === column && selection.rowIndex === rowIndex;
    const layout = layouts[column];
    return (
      <View style={{ width: layout.cardWidth * scale }}>
        <ItemCard
          testID={`${column === LEFT ? 'left' : 'right'}-${item.value}`}
          item={item}
          itemIndex={itemIndex}
          layout={layout}
          role="radio"
          aria-label={
            pair
              ? t('pairs.connected', {
                  label,
                  partner: getCardLabel(otherColumn, pair[otherColumn]),
                })
              : label
          }
          aria-checked={isSelected}
          isSelected={isSelected}
          outlineColor={pair && getPairColor(pair)}
          onPress={() => selectOrConnect(column, rowIndex)}
          style={layout.orientation === 'row' ? styles.rowCard : styles.tileCard}
        />
      </View>
    );
  }

  function storeRowCenter(rowIndex: number, { y, height }: LayoutRectangle): void {
    setRowCenters((centers) => ({ ...centers, [rowIndex]: y + height / 2 }));
  }

  return (
    <View style={isDense ? styles.denseRows : styles.rows}>
      {leftItems.map((_, rowIndex) => (
        <View
          key={rowIndex}
          style={styles.row}
          onLayout={(event) => storeRowCenter(rowIndex, event.nativeEvent.layout)}
        >
          {renderCard(LEFT, rowIndex)}
          {renderCard(RIGHT, rowIndex)}
        </View>
      ))}
      <PairLines
        pairs={response}
        rowCenters={rowCenters}
        startX={layouts[LEFT].cardWidth * scale}
        endX={(layouts[LEFT].cardWidth + lineWidth) * scale}
        getPairColor={getPairColor}
      />
    </View>
  );
}

const createStyles = ({ scale, spacing }: Theme) =>
  StyleSheet.create({
    rows: { gap: spacing.gap },
    denseRows: { gap: spacing.sm },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    rowCard: { justifyContent: 'center', paddingLeft: (ROW_PADDING + CONNECTOR_CLEARANCE) * scale },
    tileCard: { paddingHorizontal: (TILE_PADDING + CONNECTOR_CLEARANCE) * scale },
  });
