import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/exercises/RichText';
import { describeMarkup } from '@/components/exercises/richTextSpans';
import { SIZES } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { describeCell } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import { RegionCheckbox } from '../regions/RegionCheckbox';
import type { FigureProps } from '../types';
import { IllustratedText } from './IllustratedText';

/** Cards with up to this many letters in all shrink to share one row, so that they read as a word. */
const MAX_LETTER_COUNT = 9;

export function WordCards({ figure: { words, picture } }: FigureProps<'wordCards'>): ReactElement {
  const { isCompact, selection } = useFigureOptions();
  const describeWord = (word: string): string => describeCell(describeMarkup(word));
  const isSpelledWord =
    !isCompact &&
    words.join('').length <= MAX_LETTER_COUNT &&
    words.every((word) => word.length <= 2);

  return (
    <IllustratedText
      picture={picture}
      label={selection ? undefined : `Karten: ${words.map(describeWord).join(', ')}`}
    >
      <View
        style={[
          styles.cards,
          isCompact && styles.compactCards,
          isSpelledWord && styles.letterCards,
        ]}
      >
        {words.map((word, index) => {
          const text = <RichText markup={word} align="center" style={!isCompact && styles.text} />;
          return selection ? (
            <RegionCheckbox
              key={index}
              regionIndex={index}
              label={describeWord(word)}
              selection={selection}
              variant="framed"
              style={[styles.target, isSpelledWord && styles.letterTarget]}
            >
              <View
                style={[
                  styles.card,
                  styles.tappableCard,
                  isSpelledWord && styles.letterCard,
                  selection.isRegionSelected(index) && styles.selectedCard,
                ]}
              >
                {text}
              </View>
            </RegionCheckbox>
          ) : (
            <View
              key={index}
              style={[
                styles.card,
                isCompact && styles.compactCard,
                isSpelledWord && [styles.letterCard, styles.letterTarget],
              ]}
            >
              {text}
            </View>
          );
        })}
      </View>
    </IllustratedText>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  compactCards: { gap: 4 },
  letterCards: { flexWrap: 'nowrap', gap: 3 },
  card: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: FIGURE_COLORS.gridLine,
    backgroundColor: FIGURE_COLORS.panel,
  },
  compactCard: { paddingHorizontal: 5, paddingVertical: 0, borderRadius: 8 },
  letterCard: { paddingHorizontal: 0 },
  target: { minWidth: SIZES.control, maxWidth: '100%' },
  letterTarget: { width: SIZES.control, minWidth: 0, flexShrink: 1 },
  tappableCard: {
    alignSelf: 'stretch',
    minHeight: SIZES.control,
    borderBottomWidth: 3,
    borderColor: FIGURE_COLORS.outline,
    backgroundColor: FIGURE_COLORS.white,
  },
  selectedCard: { backgroundColor: FIGURE_COLORS.accentTint },
  text: { fontSize: 22, lineHeight: 32 },
});
