import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Item } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { createCardLayout, getMinTileWidth } from '../items/cardLayout';
import { createGridLayout } from '../items/gridLayout';
import { listItemCues, useItemAudio } from '../items/useItemAudio';
import { getLetterOffset, useItemLabel } from '../items/useItemLabel';
import { SpeakerButton } from '../SpeakerButton';
import type { WidgetProps } from '../types';
import { Basket, BASKET_GAP } from './Basket';
import { CardStack } from './CardStack';
import { SortedCards } from './SortedCards';

const MIN_STACK_WIDTH = 168;

/** Baskets stay side by side while their labels need to shrink by no more than this factor. */
const MIN_LABEL_SCALE = 0.84;

/** Shows one card at a time. Tapping a basket or dropping the card on it sorts the card. */
export function Sorting({
  exercise,
  response,
  onChange,
  width,
  accent,
}: WidgetProps<'sorting'>): ReactElement {
  const { items, categories } = exercise;
  const { t } = useTranslation('player');
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const getItemLabel = useItemLabel();
  const { announceCues } = useItemAudio();
  const isDense = useIsDense();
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
  const { cardWidth, orientation } = createGridLayout(
    categories.map((category) => ({ ...category, figure: undefined })),
    [categories.length],
    { width, fontScale, textScale: MIN_LABEL_SCALE, gap: BASKET_GAP, maxPictureSize: 44 },
  );
  const basketLayout = createCardLayout(categories, orientation, {
    width: cardWidth,
    fontScale,
    controlWidth: SIZES.touchTarget,
    maxPictureSize: 44,
  });

  function sortTopCard(categoryIndex: number): void {
    if (topIndex === undefined) return;
    onChange([...response, [topIndex, categoryIndex]]);
    const nextCard = items.find(
      (_, index) => index !== topIndex && unsortedIndexes.includes(index),
    );
    announceCues(nextCard ? listItemCues(nextCard) : [{ text: t('sorting.complete') }]);
  }

  function returnCard(itemIndex: number): void {
    setReturnedIndex(itemIndex);
    announceCues(listItemCues(items[itemIndex] as Item));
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

  function renderBasket(category: Item, categoryIndex: number): ReactElement {
    const itemIndex = getLetterOffset(items) + categoryIndex;
    return (
      <View
        key={categoryIndex}
        ref={(view) => void (basketViews.current[categoryIndex] = view)}
        collapsable={false}
        style={[{ width: cardWidth * scale }, orientation === 'row' && styles.basketRow]}
      >
        <Basket
          item={category}
          itemIndex={itemIndex}
          layout={basketLayout}
          accent={accent}
          onPress={() => sortTopCard(categoryIndex)}
        />
        <SpeakerButton
          cues={[category.audioFile, category.listenAudioFile]}
          label={t('audio.text', { text: getItemLabel(category, itemIndex) })}
          style={styles.speaker}
        />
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
              maxPictureSize: isDense ? 52 : 72,
            })}
            cardCount={unsortedIndexes.length}
            width={stackWidth * scale}
            onDrop={dropTopCard}
          />
        )}
      </View>
      <View style={[styles.baskets, orientation === 'row' && styles.stackedBaskets]}>
        {categories.map(renderBasket)}
      </View>
      <SortedCards
        exercise={exercise}
        pairs={response}
        width={width}
        basketWidth={cardWidth}
        onReturnCard={returnCard}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    widget: { gap: spacing.gap },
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
    baskets: { flexDirection: 'row', gap: BASKET_GAP * scale },
    stackedBaskets: { flexDirection: 'column' },
    basketRow: { flexDirection: 'row' },
    speaker: { alignSelf: 'center', marginBottom: -spacing.md },
  });
