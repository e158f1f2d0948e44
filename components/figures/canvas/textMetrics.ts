import { sumBy } from 'es-toolkit';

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

/** Breaks `text` at spaces, but not inside a number. A long word may exceed `maxWidth`. */
export function wrapText(text: string, maxWidth: number, fontSize: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(/\d+(?: \d{3})+\S*|\S+/g) ?? []) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateTextWidth(extendedLine, fontSize) <= maxWidth)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}
