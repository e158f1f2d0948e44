import { chunk } from 'es-toolkit/array/chunk';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { STANDARD_WIDTH } from '../canvas/layout';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { IllustratedText } from './IllustratedText';
import { layOutLetterCards, LETTER_GAP } from './letterCardsLayout';
import { describeWord, WordCard } from './WordCard';

/** Cards with up to this many letters in all stand close together, so that they read as a word. */
const MAX_LETTER_COUNT = 9;

function LetterCards({ letters }: { letters: string[] }): ReactElement {
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const isTappable = useFigureOptions().selection !== null;
  const [width, setWidth] = useState(STANDARD_WIDTH);
  const { columnCount, cardWidth } = layOutLetterCards(letters.length, { width, isTappable });
  const cards = letters.map((letter, index) => (
    <WordCard key={index} word={letter} regionIndex={index} width={cardWidth * scale} />
  ));

  return (
    <View
      style={styles.letterRows}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width / scale)}
    >
      {chunk(cards, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.letterRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function WordCards({ figure: { words, picture } }: FigureProps<'wordCards'>): ReactElement {
  const styles = useStyles(createStyles);
  const { isCompact, selection } = useFigureOptions();
  const isSpelledWord =
    !isCompact &&
    words.join('').length <= MAX_LETTER_COUNT &&
    words.every((word) => word.length <= 2);

  return (
    <IllustratedText
      picture={picture}
      label={selection ? undefined : `Karten: ${words.map(describeWord).join(', ')}`}
    >
      {isSpelledWord ? (
        <LetterCards letters={words} />
      ) : (
        <View style={[styles.cards, isCompact && styles.compactCards]}>
          {words.map((word, index) => (
            <WordCard key={index} word={word} regionIndex={index} />
          ))}
        </View>
      )}
    </IllustratedText>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 * scale },
    compactCards: { gap: 4 * scale },
    letterRows: { gap: 8 * scale },
    letterRow: { flexDirection: 'row', justifyContent: 'center', gap: LETTER_GAP * scale },
  });
