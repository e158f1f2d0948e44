import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { FigureView } from '@/components/figures/FigureView';
import { PackPicture } from '@/components/figures/PackPicture';
import type { Item } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { getMinLineHeight, type Theme } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { RichText } from '../RichText';
import { type CardLayout, ROW_PADDING } from './cardLayout';
import { getSoundLetter, isSoundCard } from './useItemLabel';

export interface ItemContentProps {
  item: Item;
  /** Selects the letter that identifies a sound card. */
  itemIndex: number;
  layout: CardLayout;
}

const MAX_SOUND_SYMBOL_SIZE = 52;
const PAPER_PADDING = 3;

export function ItemContent({ item, itemIndex, layout }: ItemContentProps): ReactElement {
  const { colors, isDark, scale } = useTheme();
  const styles = useStyles(createStyles);
  const fontSize = layout.fontSize * scale;
  const pictureSize = layout.pictureSize * scale;
  const isRow = layout.orientation === 'row' && item.figure === undefined;
  const symbolSize = Math.min(pictureSize, MAX_SOUND_SYMBOL_SIZE * scale);

  return (
    <View
      style={
        isRow
          ? [styles.row, layout.isPictureAboveText && styles.stackedRow]
          : [styles.tile, item.figure && styles.figureTile]
      }
    >
      {item.picture !== undefined && (
        <View style={isDark && styles.paper}>
          <PackPicture id={item.picture} size={pictureSize - (isDark ? 2 * PAPER_PADDING : 0)} />
        </View>
      )}
      {item.figure && <FigureView figure={item.figure} size="compact" />}
      {isSoundCard(item) && (
        <>
          <View style={[styles.soundSymbol, { width: symbolSize, height: symbolSize }]}>
            <Icon name="ear-outline" size={symbolSize * 0.62} color={colors.onPrimary} />
          </View>
          <AppText variant="exerciseBold">{getSoundLetter(itemIndex)}</AppText>
        </>
      )}
      {item.text !== undefined && (
        <RichText
          markup={item.text}
          variant={layout.textVariant}
          align={isRow ? 'left' : 'center'}
          style={[styles.text, { fontSize, lineHeight: getMinLineHeight(fontSize) }]}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, scale }: Theme) =>
  StyleSheet.create({
    row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: ROW_PADDING * scale },
    stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
    tile: { flexShrink: 1, maxWidth: '100%', alignItems: 'center', gap: 4 },
    figureTile: { width: '100%' },
    text: { flexShrink: 1, maxWidth: '100%' },
    // Pictures are drawn for a light ground; black paint or a dark animal would vanish.
    paper: { padding: PAPER_PADDING, borderRadius: radii.sm, backgroundColor: FIGURE_COLORS.paper },
    soundSymbol: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  });
