import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/common/AppText';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { CARD_BORDER_WIDTH } from '../items/cardLayout';
import { ItemButton } from '../items/ItemButton';
import type { ItemContentProps } from '../items/ItemContent';
import { ItemFrame } from '../items/ItemFrame';
import { useDragActivationDelay } from './useDragActivationDelay';

interface CardStackProps extends ItemContentProps {
  /** Includes the top card, `item`. */
  cardCount: number;
  width: number;
  /** Receives the position of the finger in the window. */
  onDrop: (x: number, y: number) => void;
}

const LOWER_CARD_ROTATIONS = ['4deg', '-5deg'];

/** The cards that are left to sort. The top one can be dragged. */
export function CardStack({
  cardCount,
  width,
  onDrop,
  ...contentProps
}: CardStackProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const isDense = useIsDense();
  const offset = useSharedValue({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: isDragging.get() ? 0.85 : 1,
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  const pan = Gesture.Pan()
    .activateAfterLongPress(useDragActivationDelay())
    .onStart(() => {
      'worklet';
      isDragging.set(true);
    })
    .onUpdate((event) => {
      'worklet';
      offset.set({ x: event.translationX, y: event.translationY });
    })
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted) scheduleOnRN(onDrop, event.absoluteX, event.absoluteY);
    })
    .onFinalize(() => {
      'worklet';
      isDragging.set(false);
      offset.set({ x: 0, y: 0 });
    });

  return (
    <View style={styles.stack}>
      <AppText variant="childDetail" color="textSecondary" aria-live="polite">
        {t('sorting.remaining', { count: cardCount })}
      </AppText>
      <View style={[styles.cards, { width }]}>
        {LOWER_CARD_ROTATIONS.slice(0, cardCount - 1).map((rotate) => (
          <View
            key={rotate}
            style={[StyleSheet.absoluteFill, styles.lowerCard, { transform: [{ rotate }] }]}
          />
        ))}
        <Animated.View style={[styles.cards, dragStyle]}>
          <ItemFrame {...contentProps}>
            <GestureDetector gesture={pan}>
              <View collapsable={false} style={styles.cards}>
                <ItemButton
                  testID={`card-${contentProps.item.value}`}
                  style={[styles.topCard, !isDense && styles.tallTopCard]}
                  {...contentProps}
                />
              </View>
            </GestureDetector>
          </ItemFrame>
        </Animated.View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    stack: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
    cards: { flexGrow: 1 },
    topCard: {
      minHeight: 68 * scale,
      borderColor: colors.primary,
      boxShadow: `0 3px 0 ${colors.primary}`,
    },
    tallTopCard: { minHeight: 112 * scale },
    lowerCard: {
      borderRadius: radii.lg,
      borderWidth: CARD_BORDER_WIDTH,
      borderColor: colors.borderStrong,
      opacity: 0.5,
      backgroundColor: colors.card,
    },
  });
