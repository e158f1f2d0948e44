import { clamp } from 'es-toolkit/math/clamp';
import { type ReactElement, useState } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { getMaxFontScale, type TextVariant } from '@/theme/typography';

import { AppText, type AppTextProps } from './AppText';

/** The mean width of a bold letter in both typefaces, rounded up, as a part of the font size. */
const LETTER_WIDTH_RATIO = 0.58;

interface WholeWordTextProps extends Omit<AppTextProps, 'style'> {
  variant: TextVariant;
  children: string;
}

/** Text that is sized down until its longest word fits on one line, for German compounds. */
export function WholeWordText({
  variant,
  children,
  ...textProps
}: WholeWordTextProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { fontSize } = useTheme().typography[variant];
  const maxLetterCount = Math.max(...children.split(/[\s-]/).map((word) => word.length));
  const fittingScale =
    width > 0 ? width / (maxLetterCount * fontSize * LETTER_WIDTH_RATIO) : Infinity;

  return (
    <AppText
      {...textProps}
      variant={variant}
      maxFontSizeMultiplier={clamp(fittingScale, 1, getMaxFontScale(variant))}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ alignSelf: 'stretch', fontSize: fontSize * Math.min(fittingScale, 1) }}
    >
      {children}
    </AppText>
  );
}
