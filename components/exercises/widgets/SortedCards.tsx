import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IndexPair } from '@/domain/answers/response';
import type { ExerciseOf, Item } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { createCardLayout } from '../items/cardLayout';
import { ItemButton } from '../items/ItemButton';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { getLetterOffset, useItemLabel } from '../items/useItemLabel';
import { BASKET_GAP } from './Basket';

interface SortedCardsProps {
  exercise: ExerciseOf<'sorting'>;
  pairs: IndexPair[];
  width: number;
  basketWidth: number;
  onReturnCard: (itemIndex: number) => void;
}

const MIN_COLUMN_FONT_SIZE = 15;

/** Lists the cards below their baskets, or in labelled groups where columns are too narrow. */
export function SortedCards({
  exercise: { items, categories },
  pairs,
  width,
  basketWidth,
  onReturnCard,
}: SortedCardsProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const getItemLabel = useItemLabel();
  const options = { width: basketWidth, fontScale, maxPictureSize: 44 };
  const rowLayout = createCardLayout(items, 'row', options);
  const columnLayout = rowLayout.isPictureAboveText
    ? createCardLayout(items, 'tile', options)
    : rowLayout;
  const hasColumns = basketWidth < width / 2 && columnLayout.fontSize >= MIN_COLUMN_FONT_SIZE;
  const layout = hasColumns ? columnLayout : createCardLayout(items, 'row', { ...options, width });

  function renderCard(itemIndex: number, basketLabel: string): ReactElement {
    const item = items[itemIndex] as Item;
    return (
      <ItemButton
        key={itemIndex}
        testID="sorted-card"
        item={{ ...item, audioFile: undefined }}
        itemIndex={itemIndex}
        layout={layout}
        aria-label={t('sorting.remove', {
          label: getItemLabel(item, itemIndex),
          basket: basketLabel,
        })}
        onPress={() => onReturnCard(itemIndex)}
        style={styles.card}
      />
    );
  }

  return (
    <View style={[styles.groups, hasColumns && styles.columns]}>
      {categories.map((category, categoryIndex) => {
        const basketIndex = getLetterOffset(items) + categoryIndex;
        const ownPairs = pairs.filter(([, index]) => index === categoryIndex);
        return (
          <View key={categoryIndex} style={[styles.group, hasColumns && styles.column]}>
            {!hasColumns && ownPairs.length > 0 && (
              <ItemThumbnail item={category} itemIndex={basketIndex} />
            )}
            {ownPairs.map(([itemIndex]) =>
              renderCard(itemIndex, getItemLabel(category, basketIndex)),
            )}
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    groups: { gap: BASKET_GAP * scale },
    columns: { flexDirection: 'row' },
    group: { gap: 8 * scale },
    column: { flex: 1 },
    card: {
      flexGrow: 0,
      justifyContent: 'center',
      minHeight: SIZES.touchTarget * scale,
      paddingVertical: 4,
    },
  });
