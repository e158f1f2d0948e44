import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { Icon } from '@/components/common/Icon';
import { ScrollPaneContext } from '@/context/ScrollPaneContext';
import type { Item } from '@/domain/content/exercise';
import { useCooldown } from '@/hooks/useCooldown';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { ROW_PADDING } from '../items/cardLayout';
import { createGridLayout } from '../items/gridLayout';
import { ItemButton } from '../items/ItemButton';
import { ItemFrame } from '../items/ItemFrame';
import { useItemAudio } from '../items/useItemAudio';
import { isSoundCard, useItemLabel } from '../items/useItemLabel';
import { useLayoutOptions } from '../items/useLayoutOptions';
import type { WidgetProps } from '../types';
import { ARROW_SIZE, DirectionArrow } from './DirectionArrow';
import { DragGrip, GRIP_WIDTH } from './DragGrip';
import { useDragActivationDelay } from './useDragActivationDelay';

const COLUMN_GAP = 6;
const ROW_GAP = 10;
const MIN_TILE_HEIGHT = 104;
const LIFT_DURATION_MS = 150;

/** The release that ends a drag can also be reported as a press. */
const PRESS_AFTER_DRAG_MS = 100;

/** A card is dragged to its position, or two cards are tapped to swap them. */
export function DragOrder({
  exercise: { items },
  response,
  onChange,
  width,
  accent,
}: WidgetProps<'dragOrder'>): ReactElement {
  const { t } = useTranslation('player');
  const { isMotionEnabled, scale } = useTheme();
  const styles = useStyles(createStyles);
  const { scrollRef } = useContext(ScrollPaneContext);
  const { playItem } = useItemAudio();
  const isDense = useIsDense();
  const getItemLabel = useItemLabel();
  const activationDelay = useDragActivationDelay();
  const { isCoolingDown, startCooldown } = useCooldown(PRESS_AFTER_DRAG_MS);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // The grid does not stretch the cards of a row, so each takes the height of the tallest.
  const [tileHeight, setTileHeight] = useState(MIN_TILE_HEIGHT * scale);
  const { fontScale, controlWidth } = useLayoutOptions(items);
  const layout = createGridLayout(items, [items.length], {
    width,
    fontScale,
    gap: COLUMN_GAP,
    maxPictureSize: isDense ? 44 : 72,
    controlWidth: controlWidth + ARROW_SIZE + ROW_GAP + GRIP_WIDTH + ROW_PADDING,
  });
  const isHorizontal = layout.orientation === 'tile';

  function selectOrSwap(itemIndex: number): void {
    setSelectedIndex(selectedIndex === null ? itemIndex : null);
    if (selectedIndex === null) return;
    const swaps = { [selectedIndex]: itemIndex, [itemIndex]: selectedIndex };
    onChange(response.map((index) => swaps[index] ?? index));
  }

  function handleDragEnd({
    data,
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<number>): void {
    startCooldown();
    // A slow tap starts a drag that ends where it began.
    if (fromIndex === toIndex) return selectOrSwap(Number(key));
    setSelectedIndex(null);
    onChange(data);
  }

  function storeTileHeight({ nativeEvent }: LayoutChangeEvent): void {
    const height = Math.floor(nativeEvent.layout.height);
    setTileHeight((maxHeight) => Math.max(maxHeight, height));
  }

  function renderCard({ item: itemIndex }: { item: number }): ReactElement {
    const item = items[itemIndex] as Item;
    const hasUnmarkedSound = item.listenAudioFile !== undefined && !isSoundCard(item);
    return (
      <ItemFrame item={item} itemIndex={itemIndex} layout={layout}>
        <Sortable.Handle>
          <ItemButton
            testID={`card-${item.value}`}
            item={item}
            itemIndex={itemIndex}
            layout={layout}
            role="checkbox"
            aria-label={t('order.card', {
              label: getItemLabel(item, itemIndex),
              number: response.indexOf(itemIndex) + 1,
              total: items.length,
            })}
            aria-checked={itemIndex === selectedIndex}
            isSelected={itemIndex === selectedIndex}
            onPress={isCoolingDown ? undefined : () => selectOrSwap(itemIndex)}
            leading={
              <View style={[styles.marks, isHorizontal && styles.horizontalMarks]}>
                {hasUnmarkedSound && (
                  <Icon name="ear-outline" size={(GRIP_WIDTH + 4) * scale} color={accent.color} />
                )}
                <DragGrip />
              </View>
            }
            onLayout={isHorizontal ? storeTileHeight : undefined}
            style={isHorizontal && [styles.tile, { minHeight: tileHeight }]}
          />
        </Sortable.Handle>
      </ItemFrame>
    );
  }

  return (
    <View style={isHorizontal ? styles.horizontal : styles.vertical}>
      {/* The grid has no option to stop its cards from sliding. */}
      {!isMotionEnabled && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      <DirectionArrow isHorizontal={isHorizontal} color={accent.color} />
      <View style={!isHorizontal && styles.column}>
        <Sortable.Grid
          customHandle
          data={response}
          keyExtractor={String}
          renderItem={renderCard}
          columns={layout.columnCount}
          columnGap={COLUMN_GAP * scale}
          rowGap={(isDense ? COLUMN_GAP : ROW_GAP) * scale}
          scrollableRef={scrollRef}
          dragActivationDelay={activationDelay}
          dragActivationFailOffset={activationDelay === 0 ? width : 10}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          activeItemScale={isMotionEnabled ? 1.05 : 1}
          activationAnimationDuration={LIFT_DURATION_MS}
          dropAnimationDuration={LIFT_DURATION_MS}
          onDragStart={({ key }) => playItem(items[Number(key)] as Item)}
          onDragEnd={handleDragEnd}
        />
      </View>
    </View>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    horizontal: { gap: COLUMN_GAP * scale },
    vertical: { flexDirection: 'row', gap: ROW_GAP * scale },
    marks: { alignItems: 'center', gap: 4 },
    horizontalMarks: { flexDirection: 'row' },
    column: { flex: 1 },
    tile: { flexDirection: 'column-reverse', gap: 8 * scale },
  });
