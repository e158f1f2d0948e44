import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDense } from '@/components/exercises/DensityContext';
import { RichText } from '@/components/exercises/RichText';
import { describeMarkup } from '@/components/exercises/richTextSpans';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { describeCell } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import { RegionCheckbox } from '../regions/RegionCheckbox';

interface WordCardProps {
  word: string;
  regionIndex: number;
  /** Defaults to the width of `word`. */
  width?: number;
}

export function describeWord(word: string): string {
  return describeCell(describeMarkup(word));
}

export function WordCard({ word, regionIndex, width }: WordCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isCompact, selection } = useFigureOptions();
  const isDenseSentence = useIsDense() && word.includes(' ');
  const card = (
    <View
      style={[
        styles.card,
        isCompact && styles.compactCard,
        selection && styles.tappableCard,
        selection?.isRegionSelected(regionIndex) && styles.selectedCard,
        width !== undefined && { width, minWidth: width, paddingHorizontal: 0 },
      ]}
    >
      <RichText
        markup={word}
        align="center"
        style={!isCompact && !isDenseSentence && styles.text}
      />
    </View>
  );
  if (!selection) return card;

  return (
    <RegionCheckbox
      regionIndex={regionIndex}
      label={describeWord(word)}
      selection={selection}
      variant="framed"
      style={styles.target}
    >
      {card}
    </RegionCheckbox>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    card: {
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: 12 * scale,
      paddingVertical: 6 * scale,
      borderRadius: 12,
      borderWidth: 1.5,
      borderColor: FIGURE_COLORS.gridLine,
      backgroundColor: FIGURE_COLORS.panel,
    },
    compactCard: { paddingHorizontal: 5 * scale, paddingVertical: 0, borderRadius: 8 },
    target: { maxWidth: '100%' },
    tappableCard: {
      minWidth: SIZES.control * scale,
      minHeight: SIZES.control * scale,
      borderBottomWidth: 3,
      borderColor: FIGURE_COLORS.outline,
      backgroundColor: FIGURE_COLORS.white,
    },
    selectedCard: { backgroundColor: FIGURE_COLORS.accentTint },
    text: { fontSize: 22 * scale, lineHeight: 32 * scale },
  });
