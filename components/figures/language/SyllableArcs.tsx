import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RichText } from '@/components/exercises/RichText';
import { describeMarkup } from '@/components/exercises/richTextSpans';
import { stripMarkup } from '@/domain/content/markup';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { describeCell } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { IllustratedText } from './IllustratedText';
import { useFittedFontSize } from './useFittedFontSize';

/** Stands in for an empty syllable when the width of the word is estimated. */
const EMPTY_SYLLABLE_SAMPLE = 'ma';

export function SyllableArcs({
  figure: { syllables, picture },
}: FigureProps<'syllableArcs'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const word = syllables
    .map((syllable) => stripMarkup(syllable) || EMPTY_SYLLABLE_SAMPLE)
    .join(' ');
  const { textStyle, onLayout } = useFittedFontSize([word], isCompact ? 24 : 36);
  const fontSize = textStyle.fontSize * useWindowDimensions().fontScale;
  const arcLabels = syllables.map((syllable) =>
    syllable ? `Bogen mit ${describeCell(describeMarkup(syllable))}` : 'Bogen',
  );

  return (
    <IllustratedText picture={picture} label={`Silbenbögen: ${arcLabels.join(', ')}.`}>
      <View style={styles.word} onLayout={onLayout}>
        {syllables.map((syllable, index) => {
          const color = index % 2 === 0 ? FIGURE_COLORS.blueDark : FIGURE_COLORS.orangeDark;
          return (
            <View key={index} style={{ minWidth: fontSize * (syllable ? 0.8 : 1.5) }}>
              {syllable !== '' && (
                <RichText markup={syllable} align="center" style={[textStyle, { color }]} />
              )}
              <View style={{ height: fontSize * 0.45 }}>
                {/* A filled crescent keeps its thickness when it is stretched; a stroke would not. */}
                <Svg
                  width="100%"
                  height="100%"
                  viewBox="0 0 100 16"
                  preserveAspectRatio="none"
                  style={StyleSheet.absoluteFill}
                >
                  <Path d="M1 2C16 20 84 20 99 2L95 1C80 15 20 15 5 1z" fill={color} />
                </Svg>
              </View>
            </View>
          );
        })}
      </View>
    </IllustratedText>
  );
}

const styles = StyleSheet.create({
  word: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'flex-end',
    gap: 2,
  },
});
