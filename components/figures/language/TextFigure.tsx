import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RichText } from '@/components/exercises/RichText';
import { getDisplayedText } from '@/components/exercises/richTextSpans';

import { splitWords } from '../canvas/textMetrics';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { IllustratedText } from './IllustratedText';
import { useFittedFontSize } from './useFittedFontSize';

const READING_TEXT_FORMAT = { fontSize: 18, compactFontSize: 15, align: 'left' } as const;

/** A word or equation, then a sentence or a few short lines. */
const SHORT_TEXT_FORMATS = [
  { maxLength: 18, fontSize: 36, compactFontSize: 24, align: 'center' },
  { maxLength: 60, fontSize: 24, compactFontSize: 18, align: 'center' },
] as const;

/** Verses and equations up to this length shrink rather than wrap. */
const MAX_UNBROKEN_LINE_LENGTH = 24;

export function TextFigure({
  figure: { title, text, picture },
}: FigureProps<'text'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const { fontScale } = useWindowDimensions();
  const displayedText = getDisplayedText(text, fontScale);
  const { fontSize, compactFontSize, align } =
    SHORT_TEXT_FORMATS.find(({ maxLength }) => displayedText.length <= maxLength) ??
    READING_TEXT_FORMAT;
  const unbrokenParts = displayedText
    .split('\n')
    .flatMap((line) =>
      !isCompact && line.length * fontScale <= MAX_UNBROKEN_LINE_LENGTH ? line : splitWords(line),
    );
  const { textStyle, onLayout } = useFittedFontSize(
    unbrokenParts,
    isCompact ? compactFontSize : fontSize,
  );

  return (
    <IllustratedText picture={picture}>
      {title ? (
        <RichText markup={title} variant="exerciseBold" color="primaryDark" align={align} />
      ) : null}
      <View onLayout={onLayout}>
        <RichText markup={text} align={align} style={textStyle} />
      </View>
    </IllustratedText>
  );
}
