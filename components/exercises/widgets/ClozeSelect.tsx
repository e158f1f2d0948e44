import { maxBy } from 'es-toolkit/array/maxBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { estimateTextWidth } from '@/components/figures/canvas/textMetrics';
import { stripMarkup } from '@/domain/content/markup';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { GAP_INSET, getGapFontSize } from '../gaps/gapFontSize';
import { GapText } from '../gaps/GapText';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { OptionGrid } from '../items/OptionGrid';
import { useItemLabel } from '../items/useItemLabel';
import type { WidgetProps } from '../types';

const CARD_PADDING = 14;

export function ClozeSelect({
  exercise,
  response,
  onChange,
  width,
}: WidgetProps<'clozeSelect'>): ReactElement {
  const { t } = useTranslation('player');
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const getItemLabel = useItemLabel();
  const isDense = useIsDense();
  const [activeGapIndex, setActiveGapIndex] = useState(Math.max(0, response.indexOf(null)));
  // Each gap is as wide as its longest option, so its width gives nothing away.
  const gapTexts = exercise.gapOptions.map(
    (options) =>
      maxBy(
        options.map(({ text = '' }) => stripMarkup(text)),
        (text) => estimateTextWidth(text, 1),
      ) ?? '',
  );
  const fontSize = getGapFontSize(exercise.text, {
    width: width - 2 * CARD_PADDING,
    fontScale,
    gapTexts,
    isDense,
  });

  function fillActiveGap(optionIndex: number): void {
    const nextResponse = response.map((value, gapIndex) =>
      gapIndex === activeGapIndex ? optionIndex : value,
    );
    onChange(nextResponse);
    if (nextResponse.includes(null)) setActiveGapIndex(nextResponse.indexOf(null));
  }

  function renderGap(gapIndex: number, textStyle: TextStyle): ReactElement {
    const optionIndex = response[gapIndex] ?? -1;
    const option = exercise.gapOptions[gapIndex]?.[optionIndex];
    const number = gapIndex + 1;
    const textWidth = estimateTextWidth(gapTexts[gapIndex] ?? '', fontSize);
    return (
      <Touchable
        testID={`gap-${gapIndex}`}
        aria-label={
          option
            ? t('cloze.filledGap', { number, value: getItemLabel(option, optionIndex) })
            : t('cloze.emptyGap', { number })
        }
        aria-expanded={gapIndex === activeGapIndex}
        onPress={() => setActiveGapIndex(gapIndex)}
        style={[
          styles.gap,
          { minWidth: Math.max(SIZES.control, textWidth + GAP_INSET) * scale },
          isDense && styles.denseGap,
          option && styles.filledGap,
          gapIndex === activeGapIndex && styles.activeGap,
        ]}
      >
        {option && option.text === undefined ? (
          <ItemThumbnail item={option} itemIndex={optionIndex} />
        ) : (
          <AppText variant="prompt" color="primaryDark" align="center" style={textStyle}>
            {stripMarkup(option?.text ?? '\u00A0')}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.widget}>
      <Card style={[styles.card, isDense && styles.denseCard]}>
        <GapText markup={exercise.text} fontSize={fontSize} renderGap={renderGap} />
      </Card>
      <OptionGrid
        options={exercise.gapOptions[activeGapIndex] ?? []}
        role="radio"
        selectedIndexes={[response[activeGapIndex] ?? null]}
        onPressOption={fillActiveGap}
        width={width}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    widget: { gap: spacing.gap },
    card: { padding: CARD_PADDING * scale },
    gap: {
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZES.control * scale,
      paddingHorizontal: 8 * scale,
      borderRadius: radii.md,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.borderStrong,
    },
    denseCard: { paddingVertical: 6 * scale },
    denseGap: { minHeight: SIZES.touchTarget * scale },
    filledGap: { borderStyle: 'solid' },
    activeGap: {
      borderStyle: 'solid',
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
  });
