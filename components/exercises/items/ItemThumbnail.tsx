import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import type { CardLayout } from './cardLayout';
import { ItemContent, type ItemContentProps } from './ItemContent';

const THUMBNAIL_LAYOUT: Omit<CardLayout, 'isPictureAboveText'> = {
  orientation: 'row',
  hasFreeCorners: false,
  isWide: false,
  textVariant: 'exerciseBold',
  fontSize: 18,
  pictureSize: 38,
};

/** A small rendering of an item that is as wide as its content. */
export function ItemThumbnail({ item, itemIndex }: Omit<ItemContentProps, 'layout'>): ReactElement {
  const styles = useStyles(createStyles);
  const isPictureAboveText = useIsTextLarge();
  return (
    <View style={[styles.thumbnail, item.figure && styles.figure]}>
      <ItemContent
        item={item}
        itemIndex={itemIndex}
        layout={{ ...THUMBNAIL_LAYOUT, isPictureAboveText }}
      />
    </View>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    thumbnail: { flexShrink: 1, maxWidth: '100%' },
    figure: { width: 96 * scale },
  });
