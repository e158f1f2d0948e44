/**
 * Inline markup of exercise text:
 * `**bold**`, `<<English>>`, `((shown|spoken))` and `_` for a gap.
 */
export interface TextSpan {
  shownText: string;
  spokenText: string;
  isBold: boolean;
  language: 'de' | 'en';
}

export const GAP_MARKER = '_';

const TOKEN_PATTERN = /(\*\*|<<|>>|\(\([^()|]*\|[^()|]*\)\))/;
const OVERRIDE_PATTERN = /^\(\((.*)\|(.*)\)\)$/s;

export function parseMarkup(markup: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let isBold = false;
  let language: TextSpan['language'] = 'de';
  for (const token of markup.split(TOKEN_PATTERN)) {
    if (token === '**') isBold = !isBold;
    else if (token === '<<') language = 'en';
    else if (token === '>>') language = 'de';
    else if (token !== '') {
      const [, shownText = token, spokenText = token] = OVERRIDE_PATTERN.exec(token) ?? [];
      spans.push({ shownText, spokenText, isBold, language });
    }
  }
  return spans;
}

/** Returns the text that `markup` shows on screen. */
export function stripMarkup(markup: string): string {
  return parseMarkup(markup)
    .map((span) => span.shownText)
    .join('');
}
