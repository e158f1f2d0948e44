import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { useStyles } from '@/hooks/useStyles';
import { type Accent, SIZES, type Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { CARD_BORDER_WIDTH, TILE_PADDING } from '../items/cardLayout';
import { ItemContent, type ItemContentProps } from '../items/ItemContent';
import { useItemLabel } from '../items/useItemLabel';

interface BasketProps extends ItemContentProps {
  accent: Accent;
  onPress: () => void;
}

export const BASKET_GAP = 10;

/** For each row of the woven base. */
const STRAND_COUNTS = { regular: [4, 3], dense: [3] };

/** A category of a sorting task, drawn as a basket with a handle and a woven base. */
export function Basket({ item, itemIndex, layout, accent, onPress }: BasketProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const getItemLabel = useItemLabel();
  const isDense = useIsDense();

  return (
    <Touchable
      testID={`basket-${item.value}`}
      aria-label={t('sorting.basket', { label: getItemLabel(item, itemIndex) })}
      onPress={onPress}
      style={styles.basket}
    >
      <View style={[styles.handle, isDense && styles.denseHandle, { borderColor: accent.color }]} />
      <View style={[styles.rim, { backgroundColor: accent.color }]} />
      <View style={[styles.body, { borderColor: accent.color, backgroundColor: accent.tint }]}>
        <View style={styles.label}>
          <ItemContent item={item} itemIndex={itemIndex} layout={layout} />
        </View>
        {STRAND_COUNTS[isDense ? 'dense' : 'regular'].map((strandCount) => (
          <View key={strandCount} style={styles.weave}>
            {range(strandCount).map((index) => (
              <View key={index} style={[styles.strand, { backgroundColor: accent.color }]} />
            ))}
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const createStyles = ({ radii, scale }: Theme) =>
  StyleSheet.create({
    basket: { flexGrow: 1, flexShrink: 1 },
    handle: {
      alignSelf: 'center',
      width: 60 * scale,
      height: 20 * scale,
      borderWidth: 4 * scale,
      borderBottomWidth: 0,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
    },
    denseHandle: { height: 13 * scale },
    rim: { height: 9 * scale, marginHorizontal: -2, borderRadius: radii.round },
    body: {
      flexGrow: 1,
      gap: 3 * scale,
      padding: TILE_PADDING * scale,
      borderWidth: CARD_BORDER_WIDTH,
      borderTopWidth: 0,
      borderBottomLeftRadius: radii.xl,
      borderBottomRightRadius: radii.xl,
    },
    label: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZES.touchTarget * scale,
    },
    weave: { flexDirection: 'row', justifyContent: 'center', gap: 4 * scale },
    strand: { width: '17%', height: 5 * scale, borderRadius: radii.round, opacity: 0.3 },
  });
