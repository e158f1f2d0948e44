import { deburr } from 'es-toolkit';

import { hashText } from './hash';

const MAX_SLUG_LENGTH = 100;

/** Symbols become words, so that "3+4" and "3·4" keep distinct slugs. */
const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  '+': '-plus-',
  '−': '-minus-',
  '·': '-mal-',
  '*': '-mal-',
  ':': '-durch-',
  '=': '-gleich-',
  '<': '-kleiner-',
  '>': '-groesser-',
  _: '-x-',
  '?': '-x-',
};

export function createSlug(text: string): string {
  const characters = [...text.normalize('NFC').toLowerCase()];
  const slug = deburr(
    characters.map((character) => TRANSLITERATIONS[character] ?? character).join(''),
  )
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
  if (slug.length > 0 && slug.length <= MAX_SLUG_LENGTH) return slug;
  const hash = hashText(text);
  return slug.slice(0, MAX_SLUG_LENGTH - hash.length) + hash;
}
