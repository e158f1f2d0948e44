import { sumBy } from 'es-toolkit/math/sumBy';

import type { Size } from './geometry';

/** In em. */
export const LINE_HEIGHT = 1.15;

/** Advance widths of Andika Bold in em, rounded up by class. SVG text cannot be measured. */
const WIDTH_CLASSES = [
  { pattern: /\s/, width: 0.28 },
  { pattern: /[ijl.,:;']/, width: 0.35 },
  { pattern: /[ft!·()-]/, width: 0.44 },
  { pattern: /[crszIJ]/, width: 0.52 },
  { pattern: /[ekvyL?/]/, width: 0.56 },
  { pattern: /[mM]/, width: 0.92 },
  { pattern: /W/, width: 1.06 },
  { pattern: /[wßA-DGHKNOQRU-YÄÖÜ%]/, width: 0.76 },
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

function getCharacterWidth(character: string): number {
  return (
    WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.width ?? DEFAULT_CHARACTER_WIDTH
  );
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
