import { createSpellChecker } from './spellChecker';

const isSpelledCorrectly = createSpellChecker({
  de: new Set(['Zehner', 'Feld', 'tauschen', 'Aufgabe', 'pusten']),
  en: new Set(['colour']),
});

describe('createSpellChecker', () => {
  test.each(['Feld', 'FELD', 'Pusten', 'Zehnerfeld', 'Tauschaufgabe', 'wegpusten'])(
    'accepts "%s" as German',
    (word) => {
      expect(isSpelledCorrectly(word, 'de')).toBe(true);
    },
  );

  test.each(['feld', 'Zehnerfelt', 'zehnerfeld', 'colour'])('rejects "%s" as German', (word) => {
    expect(isSpelledCorrectly(word, 'de')).toBe(false);
  });

  test('looks English words up in the English dictionary', () => {
    expect(isSpelledCorrectly('Colour', 'en')).toBe(true);
  });
});
