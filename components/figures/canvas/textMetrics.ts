import { sumBy } from 'es-toolkit';

import type { Size } from './geometry';

/** In em. */
export const LINE_HEIGHT = 1.15;

/** Advance widths of Andika Bold in em, rounded up by class. SVG text cannot be measured. */
function getCharacterWidth(character: string): number {
  if (/[\s.,:;!'ijl·]/.test(character)) return 0.33;
  if (/[frt()-]/.test(character)) return 0.46;
  if (/[mwMW]/.test(character)) return 0.92;
  return /[A-ZÄÖÜ]/.test(character) ? 0.72 : 0.6;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return fontSize * sumBy([...text], getCharacterWidth);
}

/** Returns the largest font size up to `maxFontSize` at which each of `texts` fits `maxWidth`. */
export function fitFontSize(
  texts: readonly string[],
  maxWidth: number,
  maxFontSize: number,
): number {
  return Math.min(maxFontSize, ...texts.map((text) => maxWidth / estimateTextWidth(text, 1)));
}

/** Splits `text` where a line may break: not at a no-break space, and not inside a number. */
export function splitWords(text: string): string[] {
  return text.match(/\d+(?: \d{3})+[^ \n]*|[^ \n]+/g) ?? [];
}

function wrapText(text: string, maxWidth: number, fontSize: number): string[] {
  const lines: string[] = [];
  for (const word of splitWords(text)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateTextWidth(extendedLine, fontSize) <= maxWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Wraps `text` at the largest font size up to `maxFontSize` at which it fits `size`. */
export function fitTextBlock(
  text: string,
  size: Size,
  maxFontSize: number,
): { lines: string[]; fontSize: number } {
  const fontSize = fitFontSize(splitWords(text), size.width, maxFontSize);
  const lines = wrapText(text, size.width, fontSize);
  const isFitting = lines.length <= 1 || lines.length * fontSize * LINE_HEIGHT <= size.height;
  return isFitting ? { lines, fontSize } : fitTextBlock(text, size, fontSize * 0.95);
}
