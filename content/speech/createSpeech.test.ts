import { createSpeech } from './createSpeech';

const createGerman = (text: string) => ({ language: 'de', text });

describe('createSpeech', () => {
  test.each([
    ['3 · 4', 'drei mal vier'],
    ['1 · 4', 'ein mal vier'],
    ['12 : 3 = 4', 'zwölf geteilt durch drei gleich vier'],
    ['Rechne: 9 − 2 + 1', 'Rechne: neun minus zwei plus eins'],
    ['38 + 7 = ?', 'achtunddreißig plus sieben gleich wie viel?'],
    ['3 < 5', 'drei kleiner als fünf'],
    ['>', 'größer als'],
    ['?', 'Fragezeichen'],
    ['**12** : **3**', 'zwölf geteilt durch drei'],
    ['120 000', 'einhundertzwanzigtausend'],
    ['1 000 000', 'eine Million'],
    ['2,50 €', 'zwei Euro fünfzig'],
    ['1,00 €', 'ein Euro'],
    ['0,05 €', 'fünf Cent'],
    ['5 ct = 0,05 €', 'fünf Cent gleich null Komma null fünf Euro'],
    ['2,10 € = 210 ct', 'zwei Komma eins null Euro gleich zweihundertzehn Cent'],
    ['1,25 m', 'eins Komma zwei fünf Meter'],
    ['1 h 20 min', 'eine Stunde zwanzig Minuten'],
    ['2 h 1 min', 'zwei Stunden eine Minute'],
    ['Wie viele cm sind das?', 'Wie viele Zentimeter sind das?'],
    ['−3 °C', 'minus drei Grad Celsius'],
    ['2 H 1 Z 4 E', 'zwei Hunderter ein Zehner vier Einer'],
    ['3 T-Shirts', 'drei T-Shirts'],
    ['14:30 Uhr', 'vierzehn Uhr dreißig'],
    ['1:00 Uhr', 'ein Uhr'],
    ['Maßstab 1 : 100', 'Maßstab eins zu einhundert'],
    ['Es steht 2:1.', 'Es steht zwei zu eins.'],
    ['am 3. Oktober', 'am dritten Oktober'],
    ['der 1. Fall', 'der erste Fall'],
    ['in der 3. Klasse', 'in der dritten Klasse'],
    ['im 1. und 2. Fall', 'im ersten und zweiten Fall'],
    ['Präteritum (1. Vergangenheit)', 'Präteritum (erste Vergangenheit)'],
    ['3.10.1990', 'dritter Oktober neunzehnhundertneunzig'],
    ['1200 + 300', 'eintausendzweihundert plus dreihundert'],
    ['Zerlege die 7. Rechne dann.', 'Zerlege die sieben. Rechne dann.'],
    ['Es sind 12. Stelle sie dir vor.', 'Es sind zwölf. Stelle sie dir vor.'],
    ['3/4 l', 'drei Viertel Liter'],
    ['½ h', 'eine halbe Stunde'],
    ['1/2 kg', 'ein halbes Kilogramm'],
    ['1 ½ h', 'eineinhalb Stunden'],
    ['1¼ l', 'eineinviertel Liter'],
    ['2¾ l', 'zweidreiviertel Liter'],
    ['¼ h', 'eine Viertel Stunde'],
    ['mit ¼ l Saft', 'mit einem Viertel Liter Saft'],
    ['Dafür brauchst du ½ l.', 'Dafür brauchst du einen halben Liter.'],
    ['Es ist 1 cm lang.', 'Es ist einen Zentimeter lang.'],
    ['1 Katze und 1 Hund', 'eine Katze und ein Hund'],
    ['Mia kauft 1 Apfel mit 1 Münze.', 'Mia kauft einen Apfel mit einer Münze.'],
    ['1 rote Kugel', 'eine rote Kugel'],
    ['um 1 größer', 'um eins größer'],
    ['Klatsche 3-mal.', 'Klatsche dreimal.'],
    ['Der Notruf ist 112.', 'Der Notruf ist eins eins zwei.'],
    ['((M|mmm)) wie Maus', 'mmm wie Maus'],
  ])('speaks "%s" as "%s"', (markup, expected) => {
    expect(createSpeech(markup)).toEqual([createGerman(expected)]);
  });

  test('pauses at a gap', () => {
    expect(createSpeech('3 + _ = 5')).toEqual([
      createGerman('drei plus'),
      { pauseMs: 500 },
      createGerman('gleich fünf'),
    ]);
  });

  test('names the unit after a gap', () => {
    expect(createSpeech('_ m')).toEqual([createGerman('Meter')]);
  });

  test('pauses briefly between syllables', () => {
    expect(createSpeech('Hun-de')).toEqual([
      createGerman('Hun'),
      { pauseMs: 200 },
      createGerman('de'),
    ]);
  });

  test('gives English text the English voice', () => {
    expect(createSpeech('Was heißt <<twenty-one>>?')).toEqual([
      createGerman('Was heißt'),
      { language: 'en', text: 'twenty-one' },
    ]);
  });

  test('says nothing for text that is only shown', () => {
    expect(createSpeech('((Hund|))')).toEqual([]);
  });
});
