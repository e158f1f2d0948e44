import { stripMarkup } from '@/domain/content/markup';
import { groupDigits } from '@/domain/groupDigits';

const NO_BREAK_SPACE = '\u00A0';

/** Returns `value` in German notation: a decimal comma, and digit groups from 10 000. */
export function formatNumber(value: number): string {
  return groupDigits(String(value).replace('.', ','), ' ').replace('-', '−');
}

/** Returns the markup for the screen, in which "120 000" and "2 €" do not break across lines. */
export function compileMarkup(source: string | number): string {
  const markup = typeof source === 'number' ? formatNumber(source) : source.normalize('NFC').trim();
  return markup.replace(/(?<=\d)[ \u2009\u202F](?=\d{3}(?!\d)|€)/g, NO_BREAK_SPACE);
}

/** Returns the shown text without markup, with single ordinary spaces. */
export function getPlainText(source: string | number): string {
  return stripMarkup(compileMarkup(source)).replace(/\s+/g, ' ').trim();
}
