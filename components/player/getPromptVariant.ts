import { getMaxTextWidth } from '@/components/exercises/items/cardLayout';
import type { TextVariant } from '@/theme/typography';

interface PromptOptions {
  width: number;
  maxLineCount: number;
  fontScale: number;
}

const EQUATION_VARIANTS = ['numeralLarge', 'numeral'] as const;

/** More letters in a row than a unit such as "cm" has. */
const WORD_PATTERN = /[a-zäöüß]{3}/i;

/** An equation fills one line of `width`. A sentence shrinks when it exceeds `maxLineCount`. */
export function getPromptVariant(
  text: string,
  { width, maxLineCount, fontScale }: PromptOptions,
): TextVariant {
  const equationVariant = WORD_PATTERN.test(text)
    ? undefined
    : EQUATION_VARIANTS.find((variant) => getMaxTextWidth([text], variant, fontScale) <= width);
  const isLong = getMaxTextWidth([text], 'prompt', 1) > width * maxLineCount;
  return equationVariant ?? (isLong ? 'exerciseBold' : 'prompt');
}
