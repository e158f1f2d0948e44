import { capitalize, memoize, range } from 'es-toolkit';
import { type Hunspell, loadModule } from 'hunspell-asm';

import type { TextSpan } from '@/domain/content/markup';

type Language = TextSpan['language'];

export type SpellChecker = (word: string, language: Language) => boolean;

export interface Dictionary {
  aff: Uint8Array;
  dic: Uint8Array;
}

const MIN_COMPOUND_PART_LENGTH = 3;

/** The dictionary composes only stems that are marked for it, which misses "Zehnerfeld" or "Reimwort". */
function isGermanCompound(word: string, german: Hunspell): boolean {
  return range(MIN_COMPOUND_PART_LENGTH, word.length - MIN_COMPOUND_PART_LENGTH + 1).some((index) => {
    const modifier = capitalize(word.slice(0, index));
    const modifierForms = [modifier, modifier.replace(/s$/, ''), `${modifier}en`, `${modifier}n`];
    const head = word.slice(index);
    // A short lower-case head would accept endings such as "-ten" on any word.
    const isHeadKnown = german.spell(capitalize(head)) && (head.length > MIN_COMPOUND_PART_LENGTH || !german.spell(head));
    return isHeadKnown && modifierForms.some((form) => german.spell(form));
  });
}

export async function createSpellChecker(dictionaries: Record<Language, Dictionary>): Promise<SpellChecker> {
  const factory = await loadModule();
  const loadDictionary = (language: Language): Hunspell =>
    factory.create(
      factory.mountBuffer(dictionaries[language].aff, `${language}.aff`),
      factory.mountBuffer(dictionaries[language].dic, `${language}.dic`),
    );
  const german = loadDictionary('de');
  const english = loadDictionary('en');
  const isGermanWord = memoize((word: string) => german.spell(word) || isGermanCompound(word, german));
  return (word, language) => (language === 'de' ? isGermanWord(word) : english.spell(word));
}
