import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { GAP_MARKER } from '@/domain/content/markup';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES, type Theme } from '@/theme';

import { createRichTextSpans, describeMarkup } from './richTextSpans';

export interface RichTextProps extends Omit<AppTextProps, 'children'> {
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
  const emphasisStyle = isBoldVariant ? styles.highlighted : styles.bold;

  return (
    <AppText
      variant={variant}
      accessibilityLanguage={spans.every((span) => span.language === 'en') ? 'en' : 'de'}
      accessibilityLabel={markup.includes(GAP_MARKER) ? describeMarkup(markup) : undefined}
      {...textProps}
    >
      {spans.map(({ shownText, isBold, language }, index) =>
        isBold || language === 'en' ? (
          <Text key={index} accessibilityLanguage={language} style={isBold && emphasisStyle}>
            {shownText}
          </Text>
        ) : (
          shownText
        ),
      )}
    </AppText>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bold: { fontFamily: FONT_FAMILIES.andika.bold },
    highlighted: { color: colors.primaryDark, backgroundColor: colors.primaryTint },
  });
