import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { IconButton } from '@/components/common/IconButton';
import { useExerciseAudio } from '@/hooks/useExerciseAudio';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { createLowGridLayout } from '../items/gridLayout';
import { ItemCard } from '../items/ItemCard';
import { useLayoutOptions } from '../items/useLayoutOptions';
import type { WidgetProps } from '../types';
import { SequenceSlots } from './SequenceSlots';

const CARD_PADDING = 6;

export function SequenceRhythm({
  exercise: { pads, answer },
  response,
  onChange,
  width,
  accent,
}: WidgetProps<'sequenceRhythm'>): ReactElement {
  const { t } = useTranslation('player');
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const { playCues } = useExerciseAudio();
  const isDense = useIsDense();
  const layout = createLowGridLayout(pads, {
    ...useLayoutOptions(pads),
    width,
    maxPictureSize: isDense ? 44 : 56,
  });
  const isEmpty = response.length === 0;

  function appendPad(padIndex: number): void {
    if (response.length < answer.length) onChange([...response, padIndex]);
  }

  return (
    <View style={isDense ? styles.denseWidget : styles.widget}>
      <Card style={styles.card}>
        <SequenceSlots
          pads={pads}
          padIndexes={response}
          slotCount={answer.length}
          width={width - 2 * (CARD_PADDING + 1)}
        />
      </Card>
      <Grid columnCount={layout.columnCount}>
        {pads.map((pad, padIndex) => (
          <ItemCard
            key={padIndex}
            testID={`pad-${pad.value}`}
            item={pad}
            itemIndex={padIndex}
            layout={layout}
            outlineColor={accent.color}
            onPress={() => appendPad(padIndex)}
            style={styles.pad}
          />
        ))}
      </Grid>
      <View style={styles.actions}>
        <IconButton
          icon="play"
          size={SIZES.touchTarget * scale}
          label={t('sequence.play')}
          isDisabled={isEmpty}
          onPress={() => playCues(response.map((padIndex) => pads[padIndex]?.listenAudioFile))}
        />
        <Button
          label={t('sequence.undo')}
          icon="arrow-undo"
          variant="outline"
          size="compact"
          isDisabled={isEmpty}
          onPress={() => onChange(response.slice(0, -1))}
          style={styles.undo}
        />
      </View>
    </View>
  );
}

const createStyles = ({ scale, spacing }: Theme) =>
  StyleSheet.create({
    widget: { gap: spacing.gap },
    denseWidget: { gap: spacing.sm },
    card: { padding: CARD_PADDING * scale },
    actions: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    undo: { flexShrink: 1, minHeight: SIZES.touchTarget * scale },
    pad: { justifyContent: 'center' },
  });
