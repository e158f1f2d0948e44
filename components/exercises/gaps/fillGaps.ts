import { GAP_MARKER, stripMarkup } from '@/domain/content/markup';

/** Returns the markup of the text with `values` in its gaps. Only the values are bold. */
export function fillGaps(markup: string, values: string[]): string {
  return stripMarkup(markup)
    .split(GAP_MARKER)
    .map((text, index) => (index === 0 ? text : `**${values[index - 1]}**${text}`))
    .join('');
}
