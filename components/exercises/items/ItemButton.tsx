import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useExerciseAudio } from '@/hooks/useExerciseAudio';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { useIsDense, useIsExtraDense } from '../DensityContext';
import { AnswerButton, type AnswerButtonProps } from './AnswerButton';
import { ROW_PADDING, SPEAKER_WIDTH, TILE_PADDING } from './cardLayout';
import { ItemContent, type ItemContentProps } from './ItemContent';
import { useItemAudio } from './useItemAudio';
import { useItemLabel } from './useItemLabel';

export interface ItemButtonProps
  extends ItemContentProps, Omit<AnswerButtonProps, 'onPress' | 'children'> {
  onPress?: () => void;
  /** Precedes the content. */
  leading?: ReactNode;
}

/** Shows `item` and plays its sound when pressed. */
export function ItemButton({
  item,
  itemIndex,
  layout,
  leading,
  onPress,
  style,
  ...buttonProps
}: ItemButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { canPlayCues } = useExerciseAudio();
  const { playItem } = useItemAudio();
  const getItemLabel = useItemLabel();
  const isDense = useIsDense();
  const isExtraDense = useIsExtraDense();
  const tileSpeakerStyle = !layout.hasFreeCorners && [
    styles.belowSpeaker,
    isDense && styles.denseBelowSpeaker,
    isExtraDense && layout.isWide && styles.extraDenseBelowSpeaker,
  ];
  const speakerStyle = layout.orientation === 'row' ? styles.besideSpeaker : tileSpeakerStyle;

  function handlePress(): void {
    playItem(item);
    onPress?.();
  }

  return (
    <AnswerButton
      aria-label={getItemLabel(item, itemIndex)}
      onPress={handlePress}
      style={[
        styles[layout.orientation],
        !isDense && styles.regular,
        isExtraDense && styles.extraDense,
        canPlayCues([item.audioFile]) && speakerStyle,
        style,
      ]}
      {...buttonProps}
    >
      {leading}
      <ItemContent item={item} itemIndex={itemIndex} layout={layout} />
    </AnswerButton>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    tile: { flexGrow: 1, paddingHorizontal: TILE_PADDING * scale, paddingVertical: 8 * scale },
    row: {
      flexGrow: 1,
      flexDirection: 'row',
      justifyContent: 'flex-start',
      gap: ROW_PADDING * scale,
      paddingHorizontal: ROW_PADDING * scale,
      paddingVertical: 6 * scale,
    },
    regular: { minHeight: 64 * scale },
    extraDense: { paddingVertical: 3 * scale },
    besideSpeaker: { paddingRight: (ROW_PADDING + SPEAKER_WIDTH) * scale },
    belowSpeaker: {
      paddingTop: (SIZES.touchTarget - 12) * scale,
      minHeight: (SIZES.touchTarget + SIZES.control) * scale,
    },
    denseBelowSpeaker: { minHeight: 92 * scale },
    extraDenseBelowSpeaker: { minHeight: 68 * scale, paddingTop: 32 * scale },
  });
