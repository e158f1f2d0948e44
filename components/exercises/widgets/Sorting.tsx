import { chunk, clamp, range } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Item } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { createCardLayout, createGridLayout, getMinTileWidth } from '../items/cardLayout';
import { ItemButton } from '../items/ItemButton';
import { useItemLabel } from '../items/useItemLabel';
import { SpeakerButton } from '../SpeakerButton';
import type { WidgetProps } from '../types';
import { Basket } from './Basket';
import { CardStack } from './CardStack';

const BASKET_GAP = 10;
const MIN_STACK_WIDTH = 168;

/** Baskets stay side by side while their labels need to shrink by no more than this factor. */
const MIN_LABEL_SCALE = 0.75;

/** Shows one card at a time. Tapping a basket or dropping the card on it sorts the card. */
export function Sorting({
  exercise: { items, categories },
  response,
  onChange,
  width,
  accent,
}: WidgetProps<'sorting'>): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const getItemLabel = useItemLabel();
  const basketViews = useRef<(View | null)[]>([]);
  const [returnedIndex, setReturnedIndex] = useState<number | null>(null);
  // The stack never shrinks, so that the baskets stay under the finger.
  const [stackHeight, setStackHeight] = useState(0);

  const unsortedIndexes = range(items.length).filter(
    (index) => !response.some(([itemIndex]) => itemIndex === index),
  );
  const topIndex = unsortedIndexes.find((index) => index === returnedIndex) ?? unsortedIndexes[0];
  const stackWidth = clamp(
    getMinTileWidth(items, fontScale) * 1.4,
    MIN_STACK_WIDTH,
    width - BASKET_GAP,
  );
  const { columnCount, cardWidth, orientation } = createGridLayout(
    categories.map((category) => ({ ...category, figure: undefined })),
    [categories.length],
    { width, fontScale: fontScale * MIN_LABEL_SCALE, gap: BASKET_GAP, maxPictureSize: 44 },
  );
  const columnOptions = { width: cardWidth, fontScale, maxPictureSize: 44 };
  const basketLayout = createCardLayout(categories, orientation, columnOptions);
  const sortedCardLayout = createCardLayout(items, orientation, columnOptions);

  function sortTopCard(categoryIndex: number): void {
    if (topIndex !== undefined) onChange([...response, [topIndex, categoryIndex]]);
  }

  function returnCard(itemIndex: number): void {
    setReturnedIndex(itemIndex);
    onChange(response.filter(([index]) => index !== itemIndex));
  }

  function dropTopCard(dropX: number, dropY: number): void {
    basketViews.current.forEach((view, categoryIndex) =>
      view?.measure((_x, _y, basketWidth, basketHeight, pageX, pageY) => {
        const isInside =
          dropX >= pageX &&
          dropX <= pageX + basketWidth &&
          dropY >= pageY &&
          dropY <= pageY + basketHeight;
        if (isInside) sortTopCard(categoryIndex);
      }),
    );
  }

  function getCategoryLabel(categoryIndex: number): string {
    return getItemLabel(categories[categoryIndex] as Item, items.length + categoryIndex);
  }

  function renderBasket(categoryIndex: number): ReactElement {
    const category = categories[categoryIndex] as Item;
    return (
      <View
        key={categoryIndex}
        ref={(view) => void (basketViews.current[categoryIndex] = view)}
        collapsable={false}
        style={styles.column}
      >
        <Basket
          item={category}
          itemIndex={items.length + categoryIndex}
          layout={basketLayout}
          accent={accent}
          onPress={() => sortTopCard(categoryIndex)}
        />
        <SpeakerButton
          cues={[category.audioFile, category.listenAudioFile]}
          label={t('audio.text', { text: getCategoryLabel(categoryIndex) })}
          style={styles.speaker}
        />
      </View>
    );
  }

  function renderSortedCards(categoryIndex: number): ReactElement {
    return (
      <View key={categoryIndex} style={[styles.column, styles.sortedCards]}>
        {response
          .filter(([, index]) => index === categoryIndex)
          .map(([itemIndex]) => {
            const item = items[itemIndex] as Item;
            return (
              <ItemButton
                key={itemIndex}
                testID="sorted-card"
                item={{ ...item, audioFile: undefined }}
                itemIndex={itemIndex}
                layout={sortedCardLayout}
                aria-label={t('sorting.remove', {
                  label: getItemLabel(item, itemIndex),
                  basket: getCategoryLabel(categoryIndex),
                })}
                onPress={() => returnCard(itemIndex)}
                style={styles.sortedCard}
              />
            );
          })}
      </View>
    );
  }

  return (
    <View style={styles.widget}>
      <View
        style={[styles.stack, { minHeight: stackHeight }]}
        onLayout={(event) => setStackHeight(Math.floor(event.nativeEvent.layout.height))}
      >
        {topIndex === undefined ? (
          <View style={styles.emptyStack}>
            <AppText variant="exerciseBold" align="center">
              {t('sorting.complete')}
            </AppText>
            <AppText variant="childDetail" color="textSecondary" align="center">
              {t('sorting.changeHint')}
            </AppText>
          </View>
        ) : (
          <CardStack
            item={items[topIndex] as Item}
            itemIndex={topIndex}
            layout={createCardLayout(items, 'tile', {
              width: stackWidth,
              fontScale,
              maxPictureSize: 72,
            })}
            cardCount={unsortedIndexes.length}
            width={stackWidth}
            onDrop={dropTopCard}
          />
        )}
      </View>
      {chunk(range(categories.length), columnCount).map((categoryIndexes) => (
        <View key={categoryIndexes.join()} style={styles.sortedCards}>
          <View style={styles.row}>{categoryIndexes.map(renderBasket)}</View>
          <View style={styles.row}>{categoryIndexes.map(renderSortedCards)}</View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    widget: { gap: spacing.md },
    stack: { zIndex: 1 },
    emptyStack: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.gap,
      borderRadius: radii.lg,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.border,
    },
    row: { flexDirection: 'row', gap: BASKET_GAP },
    column: { flex: 1 },
    speaker: { alignSelf: 'center', marginBottom: -spacing.sm },
    sortedCards: { gap: spacing.sm },
    sortedCard: { flexGrow: 0, paddingVertical: 4 },
  });
