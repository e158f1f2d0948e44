import { GAP_MARKER, parseMarkup, stripMarkup, type TextSpan } from '@/domain/content/markup';

const NO_BREAK_SPACE = '\u00A0';
const UNITS = '€|ct|Euro|Cent|mm|cm|dm|km|m|kg|g|t|ml|l|min|h|s|Uhr|°C|%';
const PLACE_VALUES = 'HT|ZT|T|H|Z|E';
const UNIT = `(?:${UNITS}|${PLACE_VALUES})(?![A-Za-zÄÖÜäöüß])`;
const QUANTITY = `(?:\\d+(?: \\d{3}(?!\\d))*(?:,\\d+)?|[_?])(?: ${UNIT})?`;
const QUANTITY_PATTERN = new RegExp(QUANTITY, 'g');
const EQUATION_PATTERN = new RegExp(`${QUANTITY}(?: [-+−–·:=<>≈] ${QUANTITY})+`, 'g');

/** Elsewhere, the full stop after a number may end a sentence. */
const ORDINAL_PATTERN = /(^|\(|\b(?:de[rmn]|die|das|am|im|zur) )(\d{1,2}\.) /gim;

/** Characters that fit the narrowest text column at a font scale of 1. */
const MAX_EQUATION_LENGTH = 18;

/** Andika's underscores join into one line. */
const GAP_LINE = '___';

function joinWords(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

function preventLineBreaks(text: string, fontScale: number): string {
  return text
    .replace(EQUATION_PATTERN, (equation) =>
      equation.length * fontScale <= MAX_EQUATION_LENGTH ? joinWords(equation) : equation,
    )
    .replace(QUANTITY_PATTERN, joinWords)
    .replace(ORDINAL_PATTERN, `$1$2${NO_BREAK_SPACE}`);
}

/** Parses `markup`, with gaps as lines and no-break spaces in quantities and short equations. */
export function createRichTextSpans(markup: string, fontScale: number): TextSpan[] {
  // An equation can cross spans. The replacement keeps the length, so the offsets stay valid.
  const text = preventLineBreaks(stripMarkup(markup), fontScale);
  let offset = 0;
  return parseMarkup(markup).map((span) => {
    const shownText = text.slice(offset, offset + span.shownText.length);
    offset += shownText.length;
    return { ...span, shownText: shownText.replaceAll(GAP_MARKER, GAP_LINE) };
  });
}

/** Returns the characters that `RichText` displays for `markup`. */
export function getDisplayedText(markup: string, fontScale: number): string {
  return createRichTextSpans(markup, fontScale)
    .map((span) => span.shownText)
    .join('');
}

/** Returns the text of `markup` for screen readers, which skip or spell out underscores. */
export function describeMarkup(markup: string): string {
  return stripMarkup(markup).replaceAll(GAP_MARKER, ' Lücke ').replace(/ +/g, ' ').trim();
}
