import { capitalize, lowerFirst, memoize, range } from 'es-toolkit';

import type { TextSpan } from '@/domain/content/markup';

type Language = TextSpan['language'];

export type SpellChecker = (word: string, language: Language) => boolean;

export interface Dictionary {
  /** Case-sensitive. */
  has(word: string): boolean;
}

const MIN_COMPOUND_PART_LENGTH = 3;
const VERB_PARTICLE_PATTERN =
  /^((da|dar|her|hin)(auf|aus|ein|über|um|unter|zu)|hoch|los|mit|nach|weg|weiter|zurück|zusammen)(?=.{4})/;

/** The dictionary lists common compounds only, which misses "Zehnerfeld" or "Reimwort". */
function isGermanCompound(word: string, german: Dictionary): boolean {
  if (word === lowerFirst(word)) return german.has(word.replace(VERB_PARTICLE_PATTERN, ''));
  return range(MIN_COMPOUND_PART_LENGTH, word.length - MIN_COMPOUND_PART_LENGTH + 1).some(
    (index) => {
      const modifier = capitalize(word.slice(0, index));
      const modifierForms = [modifier, modifier.replace(/s$/, ''), `${modifier}en`, `${modifier}n`];
      const head = word.slice(index);
      // A short lower-case head would accept endings such as "-ten" on any word.
      const isHeadKnown =
        german.has(capitalize(head)) &&
        (head.length > MIN_COMPOUND_PART_LENGTH || !german.has(head));
      return (
        isHeadKnown &&
        modifierForms.some((form) => german.has(form) || german.has(form.toLowerCase()))
      );
    },
  );
}

/** Also accepts a word in capitals or at the start of a sentence, but no noun in lower case. */
export function createSpellChecker(dictionaries: Record<Language, Dictionary>): SpellChecker {
  const listForms = (word: string): string[] =>
    word === word.toUpperCase()
      ? [word, capitalize(word), word.toLowerCase()]
      : [word, lowerFirst(word)];
  const isGermanWord = memoize(
    (word: string) =>
      listForms(word).some((form) => dictionaries.de.has(form)) ||
      isGermanCompound(word, dictionaries.de),
  );
  return (word, language) =>
    language === 'de'
      ? isGermanWord(word)
      : listForms(word).some((form) => dictionaries.en.has(form));
}
