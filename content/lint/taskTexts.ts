import { parseMarkup } from '@/domain/content/markup';

import { parseItemShorthand } from '../build/itemShorthand';
import { getPlainText } from '../build/text';
import type { TaskSource } from '../source/exerciseSource';
import type { YamlPath } from '../source/problem';
import { joinDigitGroups } from '../speech/quantities';

export interface TaskText {
  path: YamlPath;
  markup: string;
}

/** Fields whose strings are identifiers or drawing data. */
const TECHNICAL_FIELDS = new Set(
  'answer axis backdrop color display format hex instrument notes outline picture sectors shape svg timeSignature type'.split(
    ' ',
  ),
);
const FIGURES_WITH_CODED_ROWS: unknown[] = ['grid', 'columnArithmetic'];

function collectTexts(value: unknown, path: YamlPath): TaskText[] {
  if (typeof value === 'string') return [{ path, markup: parseItemShorthand(value).label }];
  if (Array.isArray(value))
    return value.flatMap((entry, index) => collectTexts(entry, [...path, index]));
  if (typeof value !== 'object' || value === null) return [];
  const hasCodedRows = 'type' in value && FIGURES_WITH_CODED_ROWS.includes(value.type);
  return Object.entries(value)
    .filter(([field]) => !TECHNICAL_FIELDS.has(field) && !(hasCodedRows && field === 'rows'))
    .flatMap(([field, entry]) => collectTexts(entry, [...path, field]));
}

/** Lists every text of `task` that a child sees or hears. */
export function listTaskTexts(task: TaskSource): TaskText[] {
  return collectTexts(task, []);
}

/** Returns the shown text of `markup` in `language`, with a space in place of the other language. */
export function getTextInLanguage(markup: string, language: 'de' | 'en'): string {
  return parseMarkup(markup)
    .map((span) => (span.language === language ? span.shownText : ' '))
    .join('');
}

export function splitSentences(markup: string): string[] {
  return getPlainText(markup).split(/(?<=[.!?]) /);
}

/** Numbers count as words; operators and gaps do not. */
export function countWords(markup: string): number {
  return joinDigitGroups(getPlainText(markup))
    .split(' ')
    .filter((token) => /[\p{L}\d]/u.test(token)).length;
}
