import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, useWindowDimensions } from 'react-native';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { GAP_MARKER, type TextSpan } from '@/domain/content/markup';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES, type Theme } from '@/theme';

import { createRichTextSpans, describeMarkup } from './richTextSpans';

interface RichTextProps extends Omit<AppTextProps, 'children'> {
  markup: string;
}

/** Exercise text with the inline markup of `parseMarkup`. */
export function RichText({
  markup,
  variant = 'exercise',
  ...textProps
}: RichTextProps): ReactElement {
  const styles = useStyles(createStyles);
  const { typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const spans = createRichTextSpans(markup, fontScale);
  const isBoldVariant = typography[variant].fontFamily === FONT_FAMILIES.andika.bold;
  const hasGermanWords = spans.some(
    ({ language, shownText }) => language === 'de' && /[a-z]/i.test(shownText),
  );

  function listSpanStyles({ isBold, language }: TextSpan): TextStyle[] {
    if (language === 'en' && hasGermanWords)
      return isBold ? [styles.english, styles.highlightedEnglish] : [styles.english];
    if (!isBold) return [];
    return [isBoldVariant ? styles.highlighted : styles.bold];
  }

  return (
    <AppText
      variant={variant}
      accessibilityLanguage={spans.every((span) => span.language === 'en') ? 'en' : 'de'}
      accessibilityLabel={markup.includes(GAP_MARKER) ? describeMarkup(markup) : undefined}
      {...textProps}
    >
      {spans.map((span, index) =>
        span.isBold || span.language === 'en' ? (
          <Text key={index} accessibilityLanguage={span.language} style={listSpanStyles(span)}>
            {span.shownText}
          </Text>
        ) : (
          span.shownText
        ),
      )}
    </AppText>
  );
}

const createStyles = ({ colors, subjectColors }: Theme) =>
  StyleSheet.create({
    bold: { fontFamily: FONT_FAMILIES.andika.bold },
    // The violet of music differs from the teal of emphasis, which the colour of English does not.
    english: { fontFamily: FONT_FAMILIES.andika.bold, color: subjectColors.music.color },
    highlightedEnglish: { backgroundColor: subjectColors.music.tint },
    highlighted: { color: colors.primaryDark, backgroundColor: colors.primaryTint },
  });
