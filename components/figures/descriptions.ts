import type { ColorName } from '@/domain/figures/fields';
import { groupDigits } from '@/domain/groupDigits';

/** The content of the field that a task asks for. */
export const ASKED_VALUE = '?';

export type CellValue = string | number;

export const COLOR_LABELS: Record<ColorName, string> = {
  red: 'rot',
  blue: 'blau',
  yellow: 'gelb',
  green: 'grün',
  orange: 'orange',
  violet: 'violett',
  pink: 'rosa',
  brown: 'braun',
  black: 'schwarz',
  white: 'weiß',
  gray: 'grau',
};

export function describeCell(value: CellValue): string {
  if (value === ASKED_VALUE) return 'Fragezeichen';
  return value === '' ? 'leer' : formatCell(value).replace(/(\d)\s(?=\d{3})/g, '$1');
}

/** Lists `count` as fives and ones, so that the listener still does the counting. */
export function describeCount(count: number): string {
  if (count === 0) return 'nichts';
  const fives = repeatPhrase('ein Fünfer', Math.floor(count / 5));
  return [...fives, ...repeatPhrase('eins', count % 5)].join(', ');
}

function repeatPhrase(phrase: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => (index === 0 ? phrase : `noch ${phrase}`));
}

export function describeQuantity(count: number, singular: string, plural: string): string {
  return `${formatCell(Number(count.toFixed(2)))} ${count === 1 ? singular : plural}`;
}

/** Returns one sentence per row, for example "Zeile 1: 3, leer". */
export function describeRows(rowName: string, rows: readonly (readonly CellValue[])[]): string[] {
  return rows.map((row, index) => `${rowName} ${index + 1}: ${row.map(describeCell).join(', ')}`);
}

/** Ends each sentence with a full stop, and skips absent ones. */
export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences
    .flatMap((sentence) => (sentence ? sentence.replace(/([^.!?])$/, '$1.') : []))
    .join(' ');
}

/** Formats a number with a decimal comma and, from five digits on, in groups of three. */
export function formatCell(value: CellValue): string {
  if (typeof value === 'string') return value;
  return groupDigits(String(value).replace('.', ','), ' ');
}
