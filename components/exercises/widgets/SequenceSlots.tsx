import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { CARD_BORDER_WIDTH, hasVisual, TILE_PADDING } from '../items/cardLayout';
import { createGridLayout } from '../items/gridLayout';
import { ItemContent } from '../items/ItemContent';
import { useItemLabel } from '../items/useItemLabel';
import { useLayoutOptions } from '../items/useLayoutOptions';

interface SequenceSlotsProps {
  pads: Item[];
  padIndexes: number[];
  slotCount: number;
  width: number;
}

const SLOT_GAP = 4;

export function SequenceSlots({
  pads,
  padIndexes,
  slotCount,
  width,
}: SequenceSlotsProps): ReactElement {
  const { t } = useTranslation('player');
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale, textScale } = useLayoutOptions(pads);
  const isDense = useIsDense();
  const getItemLabel = useItemLabel();
  // A picture or figure identifies its pad, so the slot omits the caption and scales the figure.
  const symbols = pads.map((pad) =>
    pad.picture || pad.figure ? { ...pad, text: undefined } : pad,
  );
  const layout = createGridLayout(
    symbols.map((symbol) => ({ ...symbol, figure: undefined })),
    [1, 2, 3, 4].map((rowCount) => Math.ceil(slotCount / rowCount)),
    {
      width,
      fontScale,
      textScale,
      gap: SLOT_GAP,
      maxPictureSize: SIZES.touchTarget - 2 * (TILE_PADDING + CARD_BORDER_WIDTH),
    },
  );

  return (
    <View style={styles.slots}>
      {range(slotCount).map((slotIndex) => {
        const padIndex = padIndexes[slotIndex] ?? -1;
        const symbol = symbols[padIndex];
        const number = slotIndex + 1;
        return (
          <View
            key={slotIndex}
            accessible
            role="img"
            aria-label={
              symbol
                ? t('sequence.filledSlot', { number, label: getItemLabel(symbol, padIndex) })
                : t('sequence.emptySlot', { number })
            }
            style={[
              styles.slot,
              { width: Math.floor(layout.cardWidth * scale) },
              isDense && !pads.some(hasVisual) && styles.denseTextSlot,
              symbol && styles.filledSlot,
              slotIndex === padIndexes.length && styles.nextSlot,
            ]}
          >
            {symbol && <ItemContent item={symbol} itemIndex={padIndex} layout={layout} />}
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, scale }: Theme) =>
  StyleSheet.create({
    slots: { flexDirection: 'row', flexWrap: 'wrap', gap: SLOT_GAP * scale },
    slot: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZES.touchTarget * scale,
      padding: TILE_PADDING * scale,
      borderRadius: radii.md,
      borderWidth: CARD_BORDER_WIDTH,
      borderStyle: 'dashed',
      borderColor: colors.borderStrong,
    },
    denseTextSlot: { minHeight: 40 * scale, paddingVertical: 0 },
    filledSlot: {
      borderStyle: 'solid',
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    nextSlot: {
      borderStyle: 'solid',
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
  });
